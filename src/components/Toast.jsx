import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { SHADOWS } from '../theme/tokens';
import FadeIn from './FadeIn';
import Text from './Text';

// Clears the tab bar and a footer button.
const BOTTOM_OFFSET = 88;

export default function Toast({ message }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      pointerEvents="none"
      style={tw.style('absolute inset-x-4 items-center', {
        bottom: insets.bottom + BOTTOM_OFFSET,
      })}
    >
      <FadeIn
        style={tw.style('rounded-control bg-foreground px-4 py-3', {
          boxShadow: SHADOWS.floating,
        })}
      >
        <Text color="background">{message}</Text>
      </FadeIn>
    </View>
  );
}
