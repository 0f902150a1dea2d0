import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getErrorText } from '../../api/errors';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import { selectBilling } from '../../store/billing/slice';

/** Says how the last purchase or restore ended, unless it succeeded or was cancelled. */
export default function PurchaseNotice() {
  const { t } = useTranslation('billing');
  const { status, errorCode } = useSelector(selectBilling);
  const error = { code: errorCode };

  switch (status) {
    case 'pending':
      return (
        <Notice
          accessible
          role="alert"
          icon={Clock}
          title={t('pending.title')}
          message={t('pending.message')}
        />
      );
    case 'notFound':
      return (
        <Notice
          accessible
          role="alert"
          tone="neutral"
          message={t('notFound')}
        />
      );
    case 'unverified':
      return (
        <Notice
          accessible
          role="alert"
          tone="outside"
          icon={CircleAlert}
          title={t('unverified.title')}
          message={`${getErrorText(t, error)} ${t('unverified.message')}`}
        />
      );
    case 'failed':
      return <ErrorNotice error={error} />;
    default:
      return null;
  }
}
