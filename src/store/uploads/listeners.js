import { addQueueWorker } from '../queueWorker';
import { sessionStarted } from '../session/slice';
import { changesReceived } from '../sync/slice';
import { resumeImports } from './importUploads';
import { selectNextUpload, selectUploads } from './selectors';
import { abortObsoleteRequests, sendNextUpload } from './sendUpload';
import { reconcileUploads, removeOrphanedFiles } from './thunks';

const MAX_CONCURRENT_UPLOADS = 2;

export function addUploadListeners(startListening) {
  for (let index = 0; index < MAX_CONCURRENT_UPLOADS; index += 1) {
    addQueueWorker(startListening, {
      selectHasWork: state => selectNextUpload(state) !== null,
      sendNext: sendNextUpload,
    });
  }

  startListening({
    predicate: (_action, state, previousState) =>
      selectUploads(state) !== selectUploads(previousState),
    effect: (_action, { getState }) => abortObsoleteRequests(getState()),
  });

  startListening({
    actionCreator: changesReceived,
    effect: (_action, { dispatch }) => dispatch(reconcileUploads()),
  });

  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) =>
      Promise.all([dispatch(resumeImports()), dispatch(removeOrphanedFiles())]),
  });
}
