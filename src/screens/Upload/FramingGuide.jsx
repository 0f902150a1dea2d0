import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const CORNERS = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

export default function FramingGuide() {
  const { tw } = useTheme();

  return (
    <View style={tw.style('absolute inset-5', { pointerEvents: 'none' })}>
      {CORNERS.map(corner => (
        <View
          key={corner}
          style={tw`absolute h-10 w-10 border-onGradient ${corner}`}
        />
      ))}
    </View>
  );
}
