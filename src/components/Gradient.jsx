import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENTS } from '../theme/tokens';

/** Fills its parent with a diagonal gradient; `name` is a key of GRADIENTS. */
export default function Gradient({ name = 'brand' }) {
  const id = `gradient${useId().replace(/\W/g, '')}`;
  const [startColor, endColor] = GRADIENTS[name];

  // The viewBox stretches the drawing natively when the parent's size changes.
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
