import { editsRemoved, selectEdits } from './outbox/slice';
import { isUnsentUpload, selectUploads } from './uploads/selectors';
import { uploadsRemoved } from './uploads/slice';
import { removeOrphanedFiles } from './uploads/thunks';

/** The number of reports and edits, of every profile, that exist only on this device. */
export const selectUnsentCount = state =>
  selectUploads(state).filter(isUnsentUpload).length +
  selectEdits(state).filter(edit => edit.status !== 'sent').length;

/** Empties both queues, so that nothing reaches the server after the user has deleted their data. */
export const discardUnsentData = () => (dispatch, getState) => {
  dispatch(editsRemoved(selectEdits(getState()).map(edit => edit.id)));
  dispatch(uploadsRemoved(selectUploads(getState()).map(upload => upload.id)));
  return dispatch(removeOrphanedFiles());
};
