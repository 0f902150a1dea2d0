import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../api/errors';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('loadFailed')}
      message={getErrorText(t, error)}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  );
}
