import { addReportListeners } from './reports/listeners';
import { addSessionListeners } from './session/listeners';
import { addSyncListeners } from './sync/listeners';

/** Each function receives the listener middleware's `startListening`. */
export const LISTENER_REGISTRATIONS = [
  addSessionListeners,
  addSyncListeners,
  addReportListeners,
];
