import { selectEdits } from './outbox/slice';
import { isUnsentUpload, selectUploads } from './uploads/selectors';

/** The number of reports and edits, of every profile, that exist only on this device. */
export const selectUnsentCount = state =>
  selectUploads(state).filter(isUnsentUpload).length +
  selectEdits(state).filter(edit => edit.status !== 'sent').length;
