import { createSelector } from '@reduxjs/toolkit';
import { createCollectionSelectors } from '../records';

const compareDueDates = (left, right) =>
  left.dueDate.localeCompare(right.dueDate);
const listOpen = reminders => reminders.filter(reminder => !reminder.done);

const { selectAll, selectAllProfiles } = createCollectionSelectors(
  'reminders',
  compareDueDates,
);

export const selectOpenReminders = createSelector([selectAll], listOpen);

export const selectAccountOpenReminders = createSelector(
  [selectAllProfiles],
  listOpen,
);

export const selectOpenReminder = (state, analyteCode) =>
  selectOpenReminders(state).find(
    reminder => reminder.analyteCode === analyteCode,
  );
