import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import GradientCard from '../../components/GradientCard';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import {
  FREE_REPORT_LIMIT,
  selectIsLifetime,
  selectRemainingReportCount,
} from '../../store/account';
import { paywallOpened } from '../../store/billing/slice';
import { restorePurchase } from '../../store/billing/thunks';

export default function PlanCard() {
  const { tw } = useTheme();
  const { t } = useTranslation('billing');
  const dispatch = useDispatch();
  const isLifetime = useSelector(selectIsLifetime);
  const remainingCount = useSelector(selectRemainingReportCount);

  const openPaywall = () => dispatch(paywallOpened('upgrade'));
  // The paywall shows the progress and the result.
  const startRestore = () => {
    openPaywall();
    dispatch(restorePurchase());
  };

  if (isLifetime) {
    return (
      <CardList>
        <ListRow
          icon={InfinityIcon}
          title={t('plan.lifetime')}
          subtitle={t('plan.unlimited')}
        />
      </CardList>
    );
  }
  return (
    <GradientCard style={tw`gap-1`}>
      <Text role="heading" variant="heading" color="onGradient">
        {t('plan.free')}
      </Text>
      <Text color="onGradientMuted">
        {t('remainingReports', { remainingCount, limit: FREE_REPORT_LIMIT })}
      </Text>
      <View style={tw`mt-2.5 flex-row flex-wrap gap-2.5`}>
        <Button
          variant="onGradient"
          label={t('unlock')}
          onPress={openPaywall}
          style={tw`max-w-full`}
        />
        <Button
          variant="onGradientSecondary"
          label={t('restore')}
          onPress={startRestore}
          style={tw`max-w-full`}
        />
      </View>
    </GradientCard>
  );
}
