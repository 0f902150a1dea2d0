import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { countDaysBetween, shiftDate } from '../../utils/dates';
import { joinCaptionParts } from '../../utils/format';
import { formatDateRange } from '../Diary/dateRanges';

// The cycle length that fills the bar.
const BAR_DAY_COUNT = 40;

const toBarShare = dayCount => `${(100 * dayCount) / BAR_DAY_COUNT}%`;

function CycleBar({ cycle: { period, fertileWindow }, dayCount }) {
  const { tw } = useTheme();

  const getSegmentStyle = ({ startDate, endDate }) => ({
    left: toBarShare(countDaysBetween(period.startDate, startDate)),
    width: toBarShare(countDaysBetween(startDate, endDate) + 1),
  });

  return (
    <View style={tw`mt-1.5 h-2 overflow-hidden rounded-full`}>
      <View
        style={tw.style('h-2 max-w-full rounded-full bg-line', {
          width: toBarShare(dayCount),
        })}
      />
      {fertileWindow && (
        <View
          style={tw.style(
            'absolute h-2 rounded-full bg-primary opacity-50',
            getSegmentStyle(fertileWindow),
          )}
        />
      )}
      <View
        style={tw.style(
          'absolute h-2 rounded-full bg-cycle',
          getSegmentStyle(period),
        )}
      />
    </View>
  );
}

export default function CycleHistoryRow({ cycle }) {
  const { tw } = useTheme();
  const { t } = useTranslation('cycle');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { kind, period, lengthDays } = cycle;
  const endDate = lengthDays && shiftDate(period.startDate, lengthDays - 1);
  const details = [
    formatDateRange({ startDate: period.startDate, endDate }, t, formatDate),
    t('history.periodLength', {
      count: countDaysBetween(period.startDate, period.endDate) + 1,
    }),
  ];

  const logMissedPeriod = () =>
    navigation.navigate('LogPeriod', {
      initialDate: shiftDate(period.startDate, Math.floor(lengthDays / 2)),
    });

  return (
    <ListRow
      title={
        lengthDays
          ? t('diary:dayCount', { count: lengthDays })
          : t('history.current')
      }
      subtitle={joinCaptionParts(details)}
    >
      {kind === 'complete' && <CycleBar cycle={cycle} dayCount={lengthDays} />}
      {kind === 'interrupted' && (
        <Text variant="caption" color="muted">
          {t('history.interrupted')}
        </Text>
      )}
      {kind === 'gap' && (
        <Notice
          tone="cycle"
          message={t('history.gap')}
          actionLabel={t('logPeriod.title')}
          onAction={logMissedPeriod}
          style={tw`mt-1.5`}
        />
      )}
    </ListRow>
  );
}
