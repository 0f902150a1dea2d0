import { useTheme } from '../context/ThemeContext';
import CompactTouchable from './CompactTouchable';
import InlineIcon from './InlineIcon';
import Text from './Text';

/** A toggle when `isSelected` is a boolean, otherwise a small button. */
export default function Chip({
  label,
  icon,
  tone = 'primary',
  isSelected,
  ...pressableProps
}) {
  const { tw } = useTheme();
  const isToggle = isSelected !== undefined;
  const color = isToggle && !isSelected ? 'neutral' : tone;
  // The outline shows the selection without relying on hue, and a neutral chip on the background.
  const toggleBorder = isSelected ? tone : 'line';
  const border = isToggle ? toggleBorder : 'transparent';

  return (
    <CompactTouchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      surfaceStyle={tw`flex-row items-center gap-1.5 rounded-3xl border border-${border} bg-${color}Tint px-[15px] py-[5px]`}
      {...pressableProps}
    >
      {icon && <InlineIcon icon={icon} color={color} size={16} />}
      <Text variant="link" color={color} style={tw`shrink`}>
        {label}
      </Text>
    </CompactTouchable>
  );
}
