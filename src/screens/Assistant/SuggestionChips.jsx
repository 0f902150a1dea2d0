import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Chip from '../../components/Chip';
import { useTheme } from '../../context/ThemeContext';
import { selectSuggestions } from '../../store/assistant/selectors';
import { useSendMessage } from './useSendMessage';

export default function SuggestionChips({ style }) {
  const { tw } = useTheme();
  const suggestions = useSelector(selectSuggestions);
  const { send, canSend } = useSendMessage();

  return (
    <View style={[tw`flex-row gap-2`, style]}>
      {suggestions.map(text => (
        <Chip
          key={text}
          label={text}
          isDisabled={!canSend}
          onPress={() => send({ text })}
        />
      ))}
    </View>
  );
}
