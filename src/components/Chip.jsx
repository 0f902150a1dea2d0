import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A toggle when `isSelected` is a boolean, otherwise a small button. */
export default function Chip({
  label,
  icon,
  tone = 'primary',
  isSelected,
  style,
  ...pressableProps
}) {
  const { tw } = useTheme();
  const isToggle = isSelected !== undefined;
  const color = isToggle && !isSelected ? 'neutral' : tone;

  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      hitSlop={4}
      style={[
        tw`min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full bg-${color}Tint px-4 py-1.5`,
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="link" color={color} style={tw`shrink`}>
        {label}
      </Text>
    </Touchable>
  );
}
