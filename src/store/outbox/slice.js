import { createNextState, createSelector, createSlice } from '@reduxjs/toolkit';
import { accountReceived } from '../account';

/**
 * @typedef {object} Edit
 * @property {string} id
 * @property {'pending' | 'sent' | 'rejected'} status A sent edit stays until a sync has returned its result.
 * @property {string} profileId
 * @property {string} collection
 * @property {string} recordId
 * @property {object | null} record Null for a deletion.
 * @property {boolean} [isPatch] Whether `record` holds only the changed fields.
 * @property {string} endpointName
 * @property {object} args
 * @property {string} createdAt
 * @property {string} [errorCode]
 */

const isSameRecord = (left, right) =>
  left.profileId === right.profileId &&
  left.collection === right.collection &&
  left.recordId === right.recordId;

/** Edits in the order in which they were made. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    editQueued: (edits, { payload: newEdit }) => [
      ...edits.filter(
        edit => edit.status !== 'rejected' || !isSameRecord(edit, newEdit),
      ),
      { ...newEdit, status: 'pending' },
    ],
    editSent(edits, { payload: id }) {
      const edit = edits.find(candidate => candidate.id === id);
      if (edit) {
        edit.status = 'sent';
      }
    },
    editRejected(edits, { payload: { id, errorCode } }) {
      const index = edits.findIndex(edit => edit.id === id);
      if (index === -1) {
        return;
      }
      if (
        edits.slice(index + 1).some(edit => isSameRecord(edit, edits[index]))
      ) {
        // Retrying it would undo the later edit.
        edits.splice(index, 1);
      } else {
        Object.assign(edits[index], { status: 'rejected', errorCode });
      }
    },
    rejectedEditsRetried(edits) {
      for (const edit of edits.filter(({ status }) => status === 'rejected')) {
        edit.status = 'pending';
      }
    },
    editsRemoved: (edits, { payload: ids }) =>
      edits.filter(edit => !ids.includes(edit.id)),
  },
  extraReducers: builder => {
    builder.addCase(accountReceived, (edits, { payload: { profiles } }) => {
      const hasProfile = edit =>
        profiles.some(({ id }) => id === edit.profileId);
      return edits.every(hasProfile) ? edits : edits.filter(hasProfile);
    });
  },
});

export const {
  editQueued,
  editSent,
  editRejected,
  rejectedEditsRetried,
  editsRemoved,
} = outboxSlice.actions;

export const selectEdits = state => state.outbox;

export const selectRejectedEdits = createSelector([selectEdits], edits =>
  edits.filter(edit => edit.status === 'rejected'),
);

/** Whether the server has yet to reflect an edit, in one collection or in any. */
export const selectHasPendingEdits = (state, collection) =>
  selectEdits(state).some(
    edit =>
      edit.status !== 'rejected' &&
      (!collection || edit.collection === collection),
  );

/** The synced records with the edits on top, so that a sync cannot undo an edit that is still on its way. */
export const selectEditedRecords = createSelector(
  [state => state.records, selectEdits],
  (records, edits) =>
    createNextState(records, draft => {
      for (const {
        profileId,
        collection,
        recordId,
        record,
        isPatch,
      } of edits) {
        draft[profileId] ??= {};
        const entities = (draft[profileId][collection] ??= {});
        if (!record) {
          delete entities[recordId];
        } else if (!isPatch) {
          entities[recordId] = record;
        } else if (entities[recordId]) {
          entities[recordId] = { ...entities[recordId], ...record };
        }
      }
    }),
);
