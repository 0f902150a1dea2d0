import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import {
  selectChatMessages,
  selectRemainingMessageCount,
} from '../../store/assistant/selectors';
import { selectIsOnline } from '../../store/device';
import Composer from './Composer';
import SuggestionChips from './SuggestionChips';

const LOW_MESSAGE_COUNT = 5;

function describeAvailability(isOnline, remainingCount, t) {
  if (!isOnline) {
    return t('offline');
  }
  if (remainingCount === null || remainingCount > LOW_MESSAGE_COUNT) {
    return null;
  }
  return remainingCount === 0
    ? t('limitReached')
    : t('remaining', { count: remainingCount });
}

export default function ChatFooter() {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const isOnline = useSelector(selectIsOnline);
  const remainingCount = useSelector(selectRemainingMessageCount);
  const [lastMessage] = useSelector(selectChatMessages);
  const availability = describeAvailability(isOnline, remainingCount, t);

  return (
    <>
      {lastMessage && isOnline && remainingCount !== 0 && (
        <ScrollView
          key={lastMessage.id}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={tw`-mx-4 -my-1 grow-0`}
          contentContainerStyle={tw`px-4 py-1`}
        >
          <SuggestionChips />
        </ScrollView>
      )}
      {availability && (
        <Text
          aria-live="polite"
          variant="caption"
          color="muted"
          style={tw`text-center`}
        >
          {availability}
        </Text>
      )}
      <Composer />
    </>
  );
}
