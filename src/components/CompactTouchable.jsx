import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Touchable from './Touchable';

/**
 * A Touchable that is drawn 36 pt high and accepts touches 4 pt above and below.
 * Unlike `hitSlop`, the margin is part of the bounds that screen readers and audits measure.
 */
export default function CompactTouchable({
  style,
  surfaceStyle,
  children,
  ...pressableProps
}) {
  const { tw } = useTheme();

  return (
    <Touchable style={[tw`-my-1 max-w-full py-1`, style]} {...pressableProps}>
      <View style={[tw`min-h-9`, surfaceStyle]}>{children}</View>
    </Touchable>
  );
}
