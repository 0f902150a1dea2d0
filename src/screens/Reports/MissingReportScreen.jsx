import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';

/** Replaces a report's screen when the report is deleted while it is open. */
export default function MissingReportScreen() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('missing.title')}
        message={t('missing.message')}
        actionLabel={t('missing.action')}
        onAction={() => navigation.popTo('Tabs', { screen: 'ReportsTab' })}
      />
    </Screen>
  );
}
