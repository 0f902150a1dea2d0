import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Text from './Text';

export default function Avatar({ name, size = 40 }) {
  const { tw } = useTheme();
  const [initial] = name.toUpperCase();

  return (
    <View
      aria-hidden
      style={tw.style(
        'items-center justify-center rounded-full bg-primaryTint',
        { width: size, height: size },
      )}
    >
      <Text
        variant={size < 40 ? 'captionStrong' : 'section'}
        color="primary"
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </View>
  );
}
