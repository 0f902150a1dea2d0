import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

/** A 44 pt icon target. `label` is its accessible name. */
export default function IconButton({
  icon,
  label,
  color = 'foreground',
  size = 22,
  isFilled = false,
  style,
  ...pressableProps
}) {
  const { tw } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[tw`h-11 w-11 p-0.5`, style]}
      {...pressableProps}
    >
      <View
        style={tw.style(
          'flex-1 items-center justify-center rounded-full',
          isFilled && 'bg-primary',
        )}
      >
        <Icon icon={icon} color={isFilled ? 'onPrimary' : color} size={size} />
      </View>
    </Touchable>
  );
}
