import { nanoid } from '@reduxjs/toolkit';
import { addMonths } from 'date-fns/addMonths';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../hooks/useFormat';
import {
  deleteReminder,
  requestNotificationPermission,
  saveReminder,
} from '../../store/reminders/thunks';
import { toCalendarDate } from '../../utils/dates';
import IntervalPicker from './IntervalPicker';
import PermissionNotice from './PermissionNotice';

const DEFAULT_MONTH_COUNT = 3;

export default function ReminderSheet({
  isVisible,
  result,
  reminder,
  onClose,
}) {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormat();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const [isSavedWithoutPermission, setIsSavedWithoutPermission] =
    useState(false);
  const dueDate = toCalendarDate(addMonths(new Date(), monthCount));
  const savedMessage = t('saved', { date: formatDate(dueDate) });

  const saveAndRequestPermission = async () => {
    const { analyteCode, displayName } = result;
    dispatch(
      saveReminder({
        id: reminder?.id ?? nanoid(),
        analyteCode,
        displayName,
        dueDate,
        done: false,
      }),
    );
    if ((await dispatch(requestNotificationPermission())) === 'granted') {
      onClose();
      showToast(savedMessage);
    } else {
      setIsSavedWithoutPermission(true);
    }
  };

  const removeReminder = () => {
    dispatch(deleteReminder(reminder));
    onClose();
    showToast(t('removed'));
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('title', { name: result.displayName })}
      description={isSavedWithoutPermission ? savedMessage : t('hint')}
      onClose={onClose}
      onHidden={() => setIsSavedWithoutPermission(false)}
    >
      {isSavedWithoutPermission ? (
        <>
          <PermissionNotice />
          <Button label={t('common:done')} onPress={onClose} />
        </>
      ) : (
        <>
          <IntervalPicker
            monthCount={monthCount}
            caption={formatDate(dueDate)}
            onChange={setMonthCount}
          />
          <Button label={t('save')} onPress={saveAndRequestPermission} />
          {reminder && (
            <Button
              variant="link"
              label={t('remove')}
              onPress={removeReminder}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
