import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import { selectUnsentCount } from '../../store/unsent';

export default function UnsentDataWarning() {
  const { t } = useTranslation('offline');
  const unsentCount = useSelector(selectUnsentCount);

  if (unsentCount === 0) {
    return null;
  }
  return (
    <Notice
      accessible
      role="alert"
      tone="outside"
      icon={CircleAlert}
      message={t('signOutWarning', { count: unsentCount })}
    />
  );
}
