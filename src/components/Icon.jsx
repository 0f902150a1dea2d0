import { useTheme } from '../context/ThemeContext';

const NO_SHRINK = { flexShrink: 0 };

/** Draws a decorative Lucide `icon` in a colour token. */
export default function Icon({ icon: Glyph, color = 'foreground', size = 20 }) {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden color={colors[color]} size={size} style={NO_SHRINK} />
  );
}
