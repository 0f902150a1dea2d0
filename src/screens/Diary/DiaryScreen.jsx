import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import TabScreen from '../../components/TabScreen';

export default function DiaryScreen() {
  const { t } = useTranslation('diary');

  return (
    <TabScreen title={t('common:tabs.diary')}>
      <EmptyState
        icon={NotebookPen}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    </TabScreen>
  );
}
