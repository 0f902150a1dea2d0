import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectHabits } from '../../store/diary/habits';
import HabitRow from './HabitRow';

/** Returns the "Habits" section of a CardSectionList. */
export function useHabitSection() {
  const { tw } = useTheme();
  const { t } = useTranslation('trackers');
  const navigation = useNavigation();
  const habits = useSelector(selectHabits);

  const renderHabit = habit => <HabitRow habit={habit} />;
  const renderHint = hint => (
    <Text variant="note" color="muted" style={tw`p-4`}>
      {hint}
    </Text>
  );

  return {
    key: 'habits',
    title: t('habits.title'),
    actionLabel: t('diary:add'),
    onAction: () => navigation.navigate('HabitForm'),
    data: habits.length > 0 ? habits : [t('habits.empty')],
    renderRow: habits.length > 0 ? renderHabit : renderHint,
  };
}
