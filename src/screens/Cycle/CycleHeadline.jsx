import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { selectCycleAnalysis } from '../../store/diary/cycle';
import { useCycleStatus } from './useCycleStatus';

function describeNextPeriod(daysUntilNext, t) {
  if (daysUntilNext === 0) {
    return t('headline.today');
  }
  return t(daysUntilNext < 0 ? 'headline.overdue' : 'headline.next', {
    count: Math.abs(daysUntilNext),
  });
}

function describeStatus(status, hasCycles, t) {
  if (!status) {
    const key = hasCycles ? 'paused' : 'empty';
    return {
      title: t(`headline.${key}Title`),
      subtitle: t(`headline.${key}Subtitle`),
    };
  }
  if (status.state) {
    return {
      title: t(`states.${status.state}`),
      subtitle: t('headline.stateSubtitle'),
    };
  }
  const parts = [
    status.phase && t(`trends:phases.${status.phase}`),
    describeNextPeriod(status.daysUntilNext, t),
  ];
  return {
    title: t('diary:dayNumber', { day: status.dayNumber }),
    subtitle: parts.filter(Boolean).join(' · '),
  };
}

export default function CycleHeadline() {
  const { t } = useTranslation('cycle');
  const navigation = useNavigation();
  const { status, isWaitingForNetwork } = useCycleStatus();
  const { cycles } = useSelector(selectCycleAnalysis);
  const { title, subtitle } = describeStatus(status, cycles.length > 0, t);

  return (
    <>
      <View>
        <Text role="heading" variant={status?.dayNumber ? 'title' : 'heading'}>
          {title}
        </Text>
        <Text color="muted">{subtitle}</Text>
      </View>
      {isWaitingForNetwork && (
        <Notice icon={CloudOff} tone="neutral" message={t('offline')} />
      )}
      {(!status || status.daysUntilNext <= 0) && (
        <Button
          icon={Plus}
          variant="secondary"
          label={t('logPeriod.title')}
          onPress={() => navigation.navigate('LogPeriod')}
        />
      )}
    </>
  );
}
