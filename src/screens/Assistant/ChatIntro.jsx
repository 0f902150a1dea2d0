import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import SuggestionChips from './SuggestionChips';

export default function ChatIntro() {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow px-4`}
    >
      <EmptyState
        icon={MessageCircle}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <SuggestionChips style={tw`flex-wrap justify-center`} />
        <Text variant="caption" color="muted" style={tw`mt-1 text-center`}>
          {t('common:disclaimer')}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}
