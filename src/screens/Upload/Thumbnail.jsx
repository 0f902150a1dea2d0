import { Image } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

const PAGE_ASPECT_RATIO = 0.75;

export default function Thumbnail({ uri, width, style }) {
  const { tw } = useTheme();

  return (
    <Image
      aria-hidden
      source={{ uri }}
      // Android would otherwise decode every photo at full size.
      resizeMethod="resize"
      style={[
        tw`rounded-lg border border-line bg-paper`,
        { width, height: width / PAGE_ASPECT_RATIO },
        style,
      ]}
    />
  );
}
