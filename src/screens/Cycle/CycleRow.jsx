import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useCycleStatus } from './useCycleStatus';

function describeStatus(status, t, formatDate) {
  if (!status) {
    return t('row.empty');
  }
  if (status.state) {
    return t(`states.${status.state}`);
  }
  return t(status.daysUntilNext < 0 ? 'row.overdue' : 'row.next', {
    date: formatDate(status.nextStartDate, 'dayMonth'),
  });
}

/** The cycle's row on the Diary tab. */
export default function CycleRow() {
  const { t } = useTranslation('cycle');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { status, isWaitingForNetwork } = useCycleStatus();
  const dayNumber = !isWaitingForNetwork && status?.dayNumber;

  return (
    <ListRow
      icon={CalendarHeart}
      tone="cycle"
      title={dayNumber ? t('row.title', { day: dayNumber }) : t('title')}
      subtitle={
        isWaitingForNetwork
          ? t('offline')
          : describeStatus(status, t, formatDate)
      }
      onPress={() => navigation.navigate('Cycle')}
    />
  );
}
