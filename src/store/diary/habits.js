import { createSelector } from '@reduxjs/toolkit';
import { api } from '../../api/generated/endpoints';
import { createCollectionSelectors } from '../records';
import { createRecordEdits } from './edits';

export const { selectAll: selectHabits, selectEntities: selectHabitsById } =
  createCollectionSelectors('habits', (left, right) =>
    left.name.localeCompare(right.name),
  );

const { selectAll: selectHabitDays } = createCollectionSelectors('habitDays');

/** The Set of dates on which a habit was kept. */
export const selectDoneDates = createSelector(
  [state => selectHabitDays(state), (_state, habitId) => habitId],
  (days, habitId) =>
    new Set(days.filter(day => day.habitId === habitId).map(day => day.date)),
);

export const { saveRecord: saveHabit, removeRecord: deleteHabit } =
  createRecordEdits({
    collection: 'habits',
    saveEndpoint: api.endpoints.saveHabit,
    deleteEndpoint: api.endpoints.deleteHabit,
    getPathArgs: ({ id }) => ({ habitId: id }),
    bodyName: 'habitInput',
  });

const dayEdits = createRecordEdits({
  collection: 'habitDays',
  saveEndpoint: api.endpoints.saveHabitDay,
  deleteEndpoint: api.endpoints.deleteHabitDay,
  getPathArgs: ({ habitId, date }) => ({ habitId, date }),
});

export const toggleHabitDay =
  ({ id: habitId, profileId }, date) =>
  (dispatch, getState) => {
    // The server derives the same id.
    const day = { id: `${habitId}_${date}`, profileId, habitId, date };
    const isDone = selectDoneDates(getState(), habitId).has(date);
    dispatch(isDone ? dayEdits.removeRecord(day) : dayEdits.saveRecord(day));
  };
