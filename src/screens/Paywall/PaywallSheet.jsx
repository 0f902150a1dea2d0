import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Sheet from '../../components/Sheet';
import { selectIsLifetime } from '../../store/account';
import { paywallClosed, selectBilling } from '../../store/billing/slice';
import Offer from './Offer';

/** Mounted once, above every screen. `paywallOpened` shows it. */
export default function PaywallSheet() {
  const { t } = useTranslation('billing');
  const dispatch = useDispatch();
  const { isPaywallOpen, paywallOpenCount, paywallReason } =
    useSelector(selectBilling);
  const isLifetime = useSelector(selectIsLifetime);
  const closePaywall = () => dispatch(paywallClosed());

  // iOS drops a modal that opens while a picker is shown; with a new key the next request presents it again.
  return (
    <Sheet
      key={paywallOpenCount}
      isVisible={isPaywallOpen}
      onClose={closePaywall}
    >
      {isLifetime ? (
        <EmptyState
          icon={CircleCheck}
          tone="inRange"
          title={t('unlocked.title')}
          message={t(
            paywallReason === 'reports'
              ? 'unlocked.reportsResume'
              : 'unlocked.message',
          )}
          actionLabel={t('common:done')}
          onAction={closePaywall}
        />
      ) : (
        <Offer />
      )}
    </Sheet>
  );
}
