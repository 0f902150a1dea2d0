import { isAnyOf } from '@reduxjs/toolkit';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { shallowEqual } from 'react-redux';
import { i18n } from '../../locales/i18n';
import { createCoalescingRunner } from '../../utils/coalesce';
import {
  foregroundChanged,
  notificationPermissionRead,
  selectNotificationPermission,
} from '../device';
import { selectLanguage } from '../preferences';
import { sessionStarted } from '../session/slice';
import { selectAccountOpenReminders } from './selectors';

const NOTIFICATION_HOUR = 9;

function scheduleNotifications(state, notifications) {
  const t = i18n.getFixedT(selectLanguage(state), 'reminders');
  // The text names neither the test nor the person, because a lock screen shows it.
  const entries = selectAccountOpenReminders(state).map(
    ({ id, profileId, analyteCode, dueDate }) => ({
      id,
      title: t('notification.title'),
      body: t('notification.body'),
      timestamp: setHours(parseISO(dueDate), NOTIFICATION_HOUR).getTime(),
      data: { profileId, analyteCode },
    }),
  );
  return notifications.replaceScheduled(entries, t('section'));
}

function isScheduleChanged(_action, state, previousState) {
  const hasChanged = select => select(state) !== select(previousState);
  const previousReminders = selectAccountOpenReminders(previousState);
  const reminders = selectAccountOpenReminders(state);
  return (
    !shallowEqual(reminders, previousReminders) ||
    (reminders.length > 0 &&
      (hasChanged(selectLanguage) || hasChanged(selectNotificationPermission)))
  );
}

/** Keeps the phone's scheduled notifications equal to the open reminders, so a new phone needs only a sync. */
export function addReminderListeners(startListening) {
  const runScheduling = createCoalescingRunner();

  startListening({
    predicate: isScheduleChanged,
    effect: (_action, { getState, extra }) =>
      runScheduling(() =>
        scheduleNotifications(getState(), extra.services.notifications),
      ),
  });

  startListening({
    matcher: isAnyOf(sessionStarted, foregroundChanged),
    effect: async (_action, { dispatch, extra }) => {
      dispatch(
        notificationPermissionRead(
          await extra.services.notifications.getPermission(),
        ),
      );
    },
  });
}
