import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import { saveReminder } from '../../store/reminders/thunks';

export default function ReminderRow({ reminder, isDue }) {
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
