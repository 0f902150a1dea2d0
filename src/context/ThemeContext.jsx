import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectThemePreference } from '../store/preferences';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }) {
  const preference = useSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

/** Returns `{ tw, colors, isDark }`; the caller re-renders when the scheme changes. */
export function useTheme() {
  return useContext(ThemeContext);
}
