import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import { useFormat } from '../../hooks/useFormat';
import { selectOpenReminder } from '../../store/reminders/selectors';
import ReminderSheet from './ReminderSheet';

/** Sets or changes the retest reminder for the analyte of `result`. */
export default function ReminderButton({ result }) {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormat();
  const reminder = useSelector(state =>
    selectOpenReminder(state, result.analyteCode),
  );
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant={reminder ? 'secondary' : 'primary'}
        icon={reminder ? BellRing : Bell}
        label={
          reminder
            ? t('retestOn', { date: formatDate(reminder.dueDate) })
            : t('set')
        }
        onPress={() => setIsOpen(true)}
      />
      <ReminderSheet
        isVisible={isOpen}
        result={result}
        reminder={reminder}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
