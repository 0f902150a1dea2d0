import CircleCheck from 'lucide-react-native/icons/circle-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { FREE_REPORT_LIMIT } from '../../store/account';
import { selectBilling, selectIsPurchaseBusy } from '../../store/billing/slice';
import {
  buyLifetimeAccess,
  restorePurchase,
  retryVerification,
} from '../../store/billing/thunks';
import { selectIsOnline } from '../../store/device';
import PurchaseNotice from './PurchaseNotice';
import { usePrice } from './usePrice';

const BENEFITS = ['reports', 'messages', 'once'];

function PurchaseButtons() {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const dispatch = useDispatch();
  const price = usePrice();
  const { status } = useSelector(selectBilling);
  const isBusy = useSelector(selectIsPurchaseBusy);
  const isOnline = useSelector(selectIsOnline);

  if (status === 'unverified' || status === 'verifying') {
    return (
      <Button
        label={t(isBusy ? 'verifying' : 'common:retry')}
        isLoading={isBusy}
        onPress={() => dispatch(retryVerification())}
      />
    );
  }
  return (
    <>
      {!isOnline && <Notice tone="neutral" message={t('offline')} />}
      <Button
        label={price ? t('buyFor', { price }) : t('buy')}
        isLoading={status === 'purchasing'}
        isDisabled={isBusy || !isOnline}
        onPress={() => dispatch(buyLifetimeAccess())}
      />
      <Button
        variant="link"
        label={t('restore')}
        isLoading={status === 'restoring'}
        isDisabled={isBusy || !isOnline}
        onPress={() => dispatch(restorePurchase())}
        style={tw`-mt-1 self-center`}
      />
    </>
  );
}

export default function Offer() {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const { paywallReason } = useSelector(selectBilling);

  return (
    <>
      <View
        style={tw`h-13 w-13 items-center justify-center overflow-hidden rounded-2xl bg-brand`}
      >
        <Gradient />
        <View>
          <Icon icon={InfinityIcon} color="onGradient" size={28} />
        </View>
      </View>
      <Text role="heading" variant="title">
        {t('title')}
      </Text>
      <Text color="muted" style={tw`-mt-2`}>
        {t(`reasons.${paywallReason}`, { count: FREE_REPORT_LIMIT })}
      </Text>
      <View style={tw`mb-1.5 gap-3`}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={tw`flex-row items-center gap-2.5`}>
            <Icon icon={CircleCheck} color="primary" />
            <Text style={tw`flex-1`}>{t(`benefits.${benefit}`)}</Text>
          </View>
        ))}
      </View>
      <PurchaseNotice />
      <PurchaseButtons />
    </>
  );
}
