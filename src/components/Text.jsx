import { Text as NativeText } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TYPOGRAPHY } from '../theme/tokens';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of TYPOGRAPHY and `color` is a colour token. */
export default function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
