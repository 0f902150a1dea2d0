import { nanoid } from '@reduxjs/toolkit';
import { isTransientError } from '../../api/errors';
import { api } from '../../api/generated/endpoints';
import { selectActiveProfileId } from '../account';
import { syncAccount } from '../sync/thunks';
import {
  editQueued,
  editRejected,
  editSent,
  editsRemoved,
  selectEdits,
} from './slice';

const queueEdit =
  ({ profileId, endpoint, ...edit }) =>
  (dispatch, getState) => {
    dispatch(
      editQueued({
        ...edit,
        id: nanoid(),
        profileId: profileId ?? selectActiveProfileId(getState()),
        endpointName: endpoint.name,
        createdAt: new Date().toISOString(),
      }),
    );
  };

/**
 * Creates or replaces a record on this device at once, and on the server when it is reachable.
 *
 * @param {object} edit
 * @param {string} edit.collection The record's sync collection.
 * @param {{ id: string }} edit.record What screens read until the server's version arrives.
 * @param {{ name: string }} edit.endpoint An idempotent PUT from `api.endpoints`.
 * @param {object} edit.args The endpoint's argument.
 * @param {string} [edit.profileId] The active profile by default.
 */
export const putRecord = edit =>
  queueEdit({ ...edit, recordId: edit.record.id });

/** Like `putRecord`, but `record` holds only `id` and the changed fields, and a deleted record stays deleted. */
export const patchRecord = edit => putRecord({ ...edit, isPatch: true });

/** Like `putRecord`, with `recordId` in place of `record` and a DELETE endpoint. */
export const deleteRecord = edit => queueEdit({ ...edit, record: null });

const sendEdit = edit => async dispatch => {
  const { error } = await dispatch(
    api.endpoints[edit.endpointName].initiate(edit.args, { track: false }),
  );
  const isAlreadyDeleted =
    (edit.record === null || edit.isPatch) && error?.code === 'not_found';
  if (!error || isAlreadyDeleted) {
    dispatch(editSent(edit.id));
    return true;
  }
  if (isTransientError(error)) {
    return false;
  }
  dispatch(editRejected({ id: edit.id, errorCode: error.code }));
  return true;
};

const removeSentEdits = () => async (dispatch, getState) => {
  const sentEdits = selectEdits(getState()).filter(
    edit => edit.status === 'sent',
  );
  const { error } = await dispatch(syncAccount());
  if (!error) {
    dispatch(editsRemoved(sentEdits.map(edit => edit.id)));
  }
  return !error;
};

export const sendNextEdit = () => (dispatch, getState) => {
  const edit = selectEdits(getState()).find(
    ({ status }) => status === 'pending',
  );
  return dispatch(edit ? sendEdit(edit) : removeSentEdits());
};
