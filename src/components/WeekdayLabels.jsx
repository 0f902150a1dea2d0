import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import Text from './Text';

/** The initials of the weekdays of `dates`, in equal columns. Each day's control has its own spoken label. */
export default function WeekdayLabels({ dates }) {
  const { tw } = useTheme();
  const { formatDate } = useFormat();

  return (
    <View aria-hidden style={tw`flex-row pb-0.5`}>
      {dates.map(date => (
        <Text
          key={date}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.3}
          style={tw`flex-1 text-center`}
        >
          {formatDate(date, 'weekdayNarrow')}
        </Text>
      ))}
    </View>
  );
}
