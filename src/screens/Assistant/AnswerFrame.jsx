import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

export default function AnswerFrame({ style, ...viewProps }) {
  const { tw } = useTheme();

  return (
    <View
      style={[
        tw`max-w-11/12 gap-2.5 self-start rounded-[20px] rounded-bl-md border border-line bg-card px-3.5 py-3`,
        style,
      ]}
      {...viewProps}
    />
  );
}
