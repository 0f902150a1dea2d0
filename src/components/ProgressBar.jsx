import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({ progress, label, style }) {
  const { tw } = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1 self-stretch rounded-full bg-neutralTint`, style]}
    >
      <View
        style={tw.style('h-1 rounded-full bg-primary', {
          width: `${percent}%`,
        })}
      />
    </View>
  );
}
