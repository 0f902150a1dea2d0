import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Text from './Text';

/** Figures side by side. `stats` are `{ label, value }`, with an optional `color` token for the value. */
export default function StatRow({ stats }) {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={tw`min-w-1/4 max-w-full grow rounded-xl bg-neutralTint px-3 py-2`}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="value" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
