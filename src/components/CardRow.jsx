import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** One row of a divided card. In a virtualised list, consecutive rows draw the card. */
export default function CardRow({ isFirst, isLast, children }) {
  const { tw } = useTheme();

  return (
    <View
      testID="list-row"
      style={tw.style(
        'overflow-hidden border-b border-l border-r border-line bg-card',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl',
      )}
    >
      {children}
    </View>
  );
}
