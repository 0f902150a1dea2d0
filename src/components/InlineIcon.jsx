import { useGraphicFontScale } from '../hooks/useGraphicFontScale';
import Icon from './Icon';

/** An Icon beside a label. It grows with the system's text size. */
export default function InlineIcon({ size = 20, ...iconProps }) {
  return <Icon size={size * useGraphicFontScale()} {...iconProps} />;
}
