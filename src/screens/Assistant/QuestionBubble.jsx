import { View } from 'react-native';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';

export default function QuestionBubble({ text }) {
  const { tw } = useTheme();

  return (
    <View
      style={tw`max-w-4/5 self-end rounded-[20px] rounded-br-md bg-primary px-3.5 py-2.5`}
    >
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
}
