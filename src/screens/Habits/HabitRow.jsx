import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { selectDoneDates, toggleHabitDay } from '../../store/diary/habits';
import { WEEK_LENGTH } from '../../utils/calendar';
import { listDates, shiftDate } from '../../utils/dates';
import { countCurrentStreak } from '../../utils/streaks';

/** A habit with its last seven days. */
export default function HabitRow({ habit }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = useToday();
  const dates = listDates(shiftDate(today, 1 - WEEK_LENGTH), WEEK_LENGTH);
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
        testID="calendar-day"
        onPress={() => dispatch(toggleHabitDay(habit, date))}
        style={tw`h-11 flex-1 items-center justify-center`}
      >
        <View
          style={tw.style(
            'h-8 w-8 items-center justify-center rounded-full',
            isDone ? 'bg-inRangeTint' : 'bg-neutralTint',
            date === today && !isDone && 'border border-muted',
          )}
        >
          {isDone ? (
            <Icon icon={Check} color="inRange" size={16} />
          ) : (
            <Text variant="label" color="neutral" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          )}
        </View>
      </Touchable>
    );
  };

  return (
    <View style={tw`px-4 pb-2 pt-0.5`}>
      <Touchable
        aria-label={`${habit.name}, ${t('habits.streak')}: ${t('diary:dayCount', { count: streak })}`}
        onPress={() => navigation.navigate('Habit', { habitId: habit.id })}
        style={tw`min-h-11 flex-row items-center gap-2`}
      >
        <Text variant="bodyStrong" style={tw`flex-1`}>
          {habit.name}
        </Text>
        {streak > 1 && (
          <View style={tw`flex-row items-center gap-1`}>
            <Icon icon={Flame} color="outside" size={14} />
            <Text variant="caption" color="muted">
              {t('diary:dayCount', { count: streak })}
            </Text>
          </View>
        )}
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Touchable>
      <View style={tw`-mx-1.5 flex-row`}>{dates.map(renderDay)}</View>
    </View>
  );
}
