import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../api/errors';
import Notice from './Notice';

/** Shows an API error inline; renders nothing without `error`. */
export default function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();

  if (!error) {
    return null;
  }
  return (
    <Notice
      accessible={!onRetry}
      role="alert"
      tone="outside"
      icon={CircleAlert}
      message={getErrorText(t, error)}
      actionLabel={onRetry && t('retry')}
      onAction={onRetry}
      style={style}
    />
  );
}
