import { Text as NativeText } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { TYPOGRAPHY } from '../theme/tokens';

const MAX_FONT_SCALE = 2;
// As on iOS and Android, titles grow less than body text: at 200% a large title is about this size.
const MAX_FONT_SIZE = 48;

/** `variant` is a key of TYPOGRAPHY and `color` is a colour token. */
export default function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const typeStyle = TYPOGRAPHY[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / typeStyle.fontSize,
      )}
      style={[typeStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
