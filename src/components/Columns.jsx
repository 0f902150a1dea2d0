import { Children } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';

/** Lays out its children in equal columns, or below each other when the text is large. */
export default function Columns({ children }) {
  const { tw } = useTheme();
  const isStacked = useIsLargeText();

  return (
    <View style={tw.style('gap-3', !isStacked && 'flex-row')}>
      {Children.map(children, child => (
        <View style={!isStacked && tw`flex-1`}>{child}</View>
      ))}
    </View>
  );
}
