import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import GradientCard from '../../components/GradientCard';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import MonthCalendar from '../../components/MonthCalendar';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StatRow from '../../components/StatRow';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { useGoBackWhenMissing } from '../../hooks/useGoBackWhenMissing';
import { useToday } from '../../hooks/useToday';
import {
  selectDoneDates,
  selectHabitsById,
  toggleHabitDay,
} from '../../store/diary/habits';
import { containsDate } from '../../utils/dates';
import { countCurrentStreak, countLongestStreak } from '../../utils/streaks';
import { getSpanRange, TRACKER_SPANS } from '../../utils/trackerStats';

const DONE_APPEARANCE = { circle: 'bg-inRangeTint', color: 'inRange' };

function HabitDetail({ habit }) {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = useToday();
  const doneDates = useSelector(state => selectDoneDates(state, habit.id));
  const longestStreak = useMemo(
    () => countLongestStreak(doneDates),
    [doneDates],
  );

  const spanStats = Object.entries(TRACKER_SPANS).map(
    ([span, { dayCount }]) => {
      const range = getSpanRange(span, 0, today);
      const doneCount = [...doneDates].filter(date =>
        containsDate(range, date),
      ).length;
      return { label: t(`span.${span}`), value: `${doneCount}/${dayCount}` };
    },
  );

  return (
    <Screen
      showsProfile
      title={habit.name}
      headerRight={
        <IconButton
          icon={Pencil}
          size={20}
          color="primary"
          label={t('habits.edit')}
          onPress={() =>
            navigation.navigate('HabitForm', { habitId: habit.id })
          }
        />
      }
    >
      <GradientCard style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="captionStrong" color="onGradientMuted">
            {t('habits.streak')}
          </Text>
          <Text variant="title" color="onGradient">
            {t('diary:dayCount', {
              count: countCurrentStreak(doneDates, today),
            })}
          </Text>
          <Text variant="note" color="onGradientMuted">
            {t('habits.longestStreak', { count: longestStreak })}
          </Text>
        </View>
        <View style={tw`rounded-full bg-onGradientTint p-3.5`}>
          <Icon icon={Flame} color="onGradient" size={28} />
        </View>
      </GradientCard>
      <Card style={tw`gap-2 px-3 pt-1.5`}>
        <MonthCalendar
          today={today}
          getAppearance={date =>
            doneDates.has(date)
              ? { ...DONE_APPEARANCE, description: t('habits.done') }
              : {}
          }
          onPressDay={date => dispatch(toggleHabitDay(habit, date))}
        />
        <Text variant="axis" color="muted" style={tw`px-1`}>
          {t('habits.calendarHint')}
        </Text>
      </Card>
      <Card style={tw`gap-3 pt-3`}>
        <SectionHeader title={t('habits.daysDone')} />
        <StatRow stats={spanStats} />
      </Card>
    </Screen>
  );
}

export default function HabitScreen({ route }) {
  const habit = useSelector(selectHabitsById)[route.params.habitId];
  useGoBackWhenMissing(habit);

  return habit ? <HabitDetail habit={habit} /> : <Screen />;
}
