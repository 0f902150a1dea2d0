import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import TabScreen from '../../components/TabScreen';

export default function AssistantScreen() {
  const { t } = useTranslation('assistant');

  return (
    <TabScreen title={t('common:tabs.assistant')}>
      <EmptyState
        icon={MessageCircle}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    </TabScreen>
  );
}
