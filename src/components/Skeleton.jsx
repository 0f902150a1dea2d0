import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import CardList from './CardList';

const PULSE_MS = 800;

/** A pulsing placeholder for a card of `rowCount` rows. */
export default function Skeleton({ rowCount = 4, style }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[pulseStyle, style]}
    >
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={tw`flex-row items-center gap-3 px-4 py-3`}>
            <View style={tw`h-10 w-10 rounded-xl bg-line`} />
            <View style={tw`flex-1 gap-2`}>
              <View style={tw`h-3.5 w-3/5 rounded-full bg-line`} />
              <View style={tw`h-3 w-2/5 rounded-full bg-line`} />
            </View>
          </View>
        ))}
      </CardList>
    </Animated.View>
  );
}
