import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Touchable from './Touchable';

export default function Card({ onPress, style, ...viewProps }) {
  const { tw } = useTheme();
  const cardStyle = [tw`rounded-2xl border border-line bg-card p-4`, style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}
