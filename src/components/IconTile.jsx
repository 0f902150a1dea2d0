import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { tw } = useTheme();

  return (
    <View
      style={tw.style(`items-center justify-center bg-${tone}Tint`, {
        width: size,
        height: size,
        borderRadius: size * 0.3,
      })}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
