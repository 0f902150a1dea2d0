import { addQueueWorker } from '../queueWorker';
import { selectHasPendingEdits } from './slice';
import { sendNextEdit } from './thunks';

export function addOutboxListeners(startListening) {
  addQueueWorker(startListening, {
    selectHasWork: selectHasPendingEdits,
    sendNext: sendNextEdit,
  });
}
