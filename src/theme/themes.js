import { create } from 'twrnc';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

function createTheme(colors, isDark) {
  const tw = create({
    theme: {
      colors: { ...colors, transparent: 'transparent' },
      extend: { borderRadius: { control: '14px' } },
    },
  });
  return { tw, colors, isDark };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);
