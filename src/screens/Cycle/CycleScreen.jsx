import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StatRow from '../../components/StatRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { selectActiveProfileId } from '../../store/account';
import {
  selectCycleAnalysis,
  selectReproductiveStates,
} from '../../store/diary/cycle';
import { formatDateRange } from '../Diary/dateRanges';
import CycleCalendar from './CycleCalendar';
import CycleDayCard from './CycleDayCard';
import CycleHeadline from './CycleHeadline';
import CycleHistoryRow from './CycleHistoryRow';
import { STATE_ICONS } from './stateIcons';
import { useCycleStatus } from './useCycleStatus';

const RECENT_CYCLE_COUNT = 4;

function HistorySection() {
  const { tw } = useTheme();
  const { t } = useTranslation('cycle');
  const navigation = useNavigation();
  const { cycles, averageCycleDays, averagePeriodDays } =
    useSelector(selectCycleAnalysis);

  if (cycles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('history.title')}
        actionLabel={
          cycles.length > RECENT_CYCLE_COUNT ? t('history.all') : undefined
        }
        onAction={() => navigation.navigate('CycleHistory')}
      />
      {averageCycleDays ? (
        <Card style={tw`p-2`}>
          <StatRow
            stats={[
              {
                label: t('history.averageCycle'),
                value: t('diary:dayCount', { count: averageCycleDays }),
              },
              {
                label: t('history.averagePeriod'),
                value: t('diary:dayCount', { count: averagePeriodDays }),
              },
            ]}
          />
        </Card>
      ) : (
        <Text variant="note" color="muted">
          {t('history.noAverage')}
        </Text>
      )}
      <CardList>
        {cycles
          .slice(-RECENT_CYCLE_COUNT)
          .reverse()
          .map(cycle => (
            <CycleHistoryRow key={cycle.period.startDate} cycle={cycle} />
          ))}
      </CardList>
    </>
  );
}

function StatesSection() {
  const { t } = useTranslation('cycle');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const states = useSelector(selectReproductiveStates);

  return (
    <>
      <SectionHeader title={t('stateForm.section')} />
      <CardList>
        {states.map(entry => (
          <ListRow
            key={entry.id}
            icon={STATE_ICONS[entry.state]}
            tone="cycle"
            title={t(`states.${entry.state}`)}
            subtitle={formatDateRange(entry, t, formatDate)}
            onPress={() =>
              navigation.navigate('ReproductiveState', { stateId: entry.id })
            }
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('diary:add')}
          subtitle={t('stateForm.choices')}
          onPress={() => navigation.navigate('ReproductiveState')}
        />
      </CardList>
    </>
  );
}

export default function CycleScreen({ navigation }) {
  const { t } = useTranslation('cycle');
  const today = useToday();
  const profileId = useSelector(selectActiveProfileId);
  const [pressedDate, setPressedDate] = useState(null);
  const selectedDate = pressedDate ?? today;
  const { status, isWaitingForNetwork } = useCycleStatus();
  const isPeriodDue =
    !isWaitingForNetwork && (!status || status.daysUntilNext <= 0);
  const logPeriodProps = {
    label: t('logPeriod.title'),
    onPress: () => navigation.navigate('LogPeriod'),
  };

  return (
    <Screen
      showsProfile
      isRefreshable
      title={t('title')}
      headerRight={
        !isPeriodDue && (
          <IconButton icon={CalendarPlus} color="primary" {...logPeriodProps} />
        )
      }
      footer={isPeriodDue && <Button icon={Plus} {...logPeriodProps} />}
    >
      <CycleHeadline />
      <CycleCalendar
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setPressedDate}
      />
      <CycleDayCard
        key={`${profileId}/${selectedDate}`}
        profileId={profileId}
        date={selectedDate}
        isToday={selectedDate === today}
      />
      <HistorySection />
      <StatesSection />
    </Screen>
  );
}
