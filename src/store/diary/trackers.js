import { createSelector } from '@reduxjs/toolkit';
import { api } from '../../api/generated/endpoints';
import { compareNewestFirst } from '../../utils/timestamps';
import { createCollectionSelectors } from '../records';
import { createRecordEdits } from './edits';

export const { selectEntities: selectTrackerEntriesById } =
  createCollectionSelectors('trackerEntries');

/** Newest first. */
export const selectTrackerEntries = createSelector(
  [state => selectTrackerEntriesById(state), (_state, kind) => kind],
  (entriesById, kind) =>
    Object.values(entriesById)
      .filter(entry => entry.kind === kind)
      .sort(compareNewestFirst),
);

export const {
  saveRecord: saveTrackerEntry,
  removeRecord: deleteTrackerEntry,
} = createRecordEdits({
  collection: 'trackerEntries',
  saveEndpoint: api.endpoints.saveTrackerEntry,
  deleteEndpoint: api.endpoints.deleteTrackerEntry,
  getPathArgs: ({ id }) => ({ entryId: id }),
  bodyName: 'trackerEntryInput',
});
