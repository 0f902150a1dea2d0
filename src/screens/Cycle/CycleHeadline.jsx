import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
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
  const { status, isWaitingForNetwork } = useCycleStatus();
  const { cycles } = useSelector(selectCycleAnalysis);
  // An unsent edit may have started a new cycle, so the last known day could be wrong.
  const { title, subtitle } = isWaitingForNetwork
    ? { title: t('headline.savedOffline'), subtitle: t('offline') }
    : describeStatus(status, cycles.length > 0, t);
  const isDayNumber = !isWaitingForNetwork && status?.dayNumber;

  return (
    <View>
      <Text role="heading" variant={isDayNumber ? 'title' : 'heading'}>
        {title}
      </Text>
      <Text color="muted">{subtitle}</Text>
    </View>
  );
}
