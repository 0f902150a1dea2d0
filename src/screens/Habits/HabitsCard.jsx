import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import WeekdayLabels from '../../components/WeekdayLabels';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import {
  selectDoneDates,
  selectHabits,
  toggleHabitDay,
} from '../../store/diary/habits';
import { WEEK_LENGTH } from '../../utils/calendar';
import { listDates, shiftDate } from '../../utils/dates';
import { countCurrentStreak } from '../../utils/streaks';

const GRID_STYLE = 'ml-auto w-56 max-w-full';

function HabitRow({ habit, dates, today }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const doneDates = useSelector(state => selectDoneDates(state, habit.id));
  const streak = countCurrentStreak(doneDates, today);

  const renderDay = date => {
    const isDone = doneDates.has(date);
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isDone}
        aria-label={`${habit.name}, ${formatDate(date, 'weekdayDate')}`}
        onPress={() => dispatch(toggleHabitDay(habit, date))}
        style={tw`h-11 flex-1 items-center justify-center`}
      >
        <View
          style={tw.style(
            'h-7 w-7 items-center justify-center rounded-full',
            isDone ? 'bg-inRangeTint' : 'bg-neutralTint',
            date === today && !isDone && 'border border-muted',
          )}
        >
          {isDone && <Icon icon={Check} color="inRange" size={14} />}
        </View>
      </Touchable>
    );
  };

  return (
    <View style={tw`flex-row flex-wrap items-center`}>
      <Touchable
        aria-label={`${habit.name}, ${t('habits.streak')}: ${t('diary:dayCount', { count: streak })}`}
        onPress={() => navigation.navigate('Habit', { habitId: habit.id })}
        style={tw`min-h-11 min-w-22 max-w-full grow justify-center pr-2`}
      >
        <Text>{habit.name}</Text>
        {streak > 1 && (
          <View style={tw`flex-row items-center gap-1`}>
            <Icon icon={Flame} color="outside" size={12} />
            <Text variant="axis" color="muted">
              {t('diary:dayCount', { count: streak })}
            </Text>
          </View>
        )}
      </Touchable>
      <View style={tw`flex-row ${GRID_STYLE}`}>{dates.map(renderDay)}</View>
    </View>
  );
}

/** Every habit with its last seven days. */
export default function HabitsCard() {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const navigation = useNavigation();
  const today = useToday();
  const habits = useSelector(selectHabits);
  const dates = listDates(shiftDate(today, 1 - WEEK_LENGTH), WEEK_LENGTH);

  return (
    <Card style={tw`gap-2 py-3`}>
      <SectionHeader
        title={t('habits.title')}
        actionLabel={t('diary:add')}
        onAction={() => navigation.navigate('HabitForm')}
      />
      {habits.length === 0 ? (
        <Text variant="note" color="muted">
          {t('habits.empty')}
        </Text>
      ) : (
        <View>
          <WeekdayLabels dates={dates} style={tw`${GRID_STYLE}`} />
          {habits.map(habit => (
            <HabitRow
              key={habit.id}
              habit={habit}
              dates={dates}
              today={today}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
