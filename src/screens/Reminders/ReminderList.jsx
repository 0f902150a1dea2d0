import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { selectOpenReminders } from '../../store/reminders/selectors';
import { saveReminder } from '../../store/reminders/thunks';
import PermissionNotice from './PermissionNotice';

function ReminderRow({ reminder, isDue }) {
  const { tw } = useTheme();
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { analyteCode, displayName: name } = reminder;

  const markDone = () => {
    dispatch(saveReminder({ ...reminder, done: true }));
    showToast(t('completed'));
  };

  return (
    <View style={tw`flex-row items-center`}>
      <ListRow
        icon={isDue ? BellRing : Bell}
        tone={isDue ? 'discuss' : 'neutral'}
        title={isDue ? t('due', { name }) : name}
        subtitle={t(isDue ? 'dueSince' : 'retestOn', {
          date: formatDate(reminder.dueDate, 'short'),
        })}
        trailing={isDue ? null : undefined}
        onPress={() => navigation.navigate('ValueDetail', { analyteCode })}
        style={tw`flex-1`}
      />
      {isDue && (
        <Button
          variant="link"
          label={t('common:done')}
          aria-label={t('markDone', { name })}
          onPress={markDone}
          style={tw`mr-4`}
        />
      )}
    </View>
  );
}

/** The active profile's open reminders, the earliest first. */
export default function ReminderList() {
  const { t } = useTranslation('reminders');
  const reminders = useSelector(selectOpenReminders);
  const today = useToday();

  if (reminders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('section')} />
      <CardList>
        {reminders.map(reminder => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            isDue={reminder.dueDate <= today}
          />
        ))}
      </CardList>
      {reminders.some(reminder => reminder.dueDate > today) && (
        <PermissionNotice />
      )}
    </>
  );
}
