import { addAccountListeners } from './accountListeners';
import { addBillingListeners } from './billing/listeners';
import { addEventListeners } from './events';
import { addOutboxListeners } from './outbox/listeners';
import { addReminderListeners } from './reminders/listeners';
import { addReportListeners } from './reports/listeners';
import { addSessionListeners } from './session/listeners';
import { addSyncListeners } from './sync/listeners';
import { addUploadListeners } from './uploads/listeners';

/** Each function receives the listener middleware's `startListening`. */
export const LISTENER_REGISTRATIONS = [
  addSessionListeners,
  addAccountListeners,
  addBillingListeners,
  addSyncListeners,
  addEventListeners,
  addReportListeners,
  addUploadListeners,
  addOutboxListeners,
  addReminderListeners,
];
