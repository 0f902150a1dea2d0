import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 240;
const STAGGER_MS = 60;
const START_OFFSET = 8;

/** Fades in on mount; `index` staggers siblings. Reanimated skips it under reduced motion. */
export default function FadeIn({ index = 0, style, children }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })),
    );
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
