import { api } from '../../api/generated/endpoints';
import { selectActiveProfileId } from '../account';
import { notificationPermissionRead } from '../device';
import { deleteRecord, putRecord } from '../outbox/thunks';

/** Saves a reminder of the active profile, also offline. */
export const saveReminder = reminder => (dispatch, getState) => {
  const profileId = selectActiveProfileId(getState());
  const { id, analyteCode, dueDate, done } = reminder;
  dispatch(
    putRecord({
      collection: 'reminders',
      record: { ...reminder, profileId },
      endpoint: api.endpoints.saveReminder,
      args: {
        profileId,
        reminderId: id,
        reminderInput: { analyteCode, dueDate, done },
      },
    }),
  );
};

export const deleteReminder = ({ id, profileId }) =>
  deleteRecord({
    collection: 'reminders',
    recordId: id,
    endpoint: api.endpoints.deleteReminder,
    args: { profileId, reminderId: id },
  });

export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { services }) => {
    const permission = await services.notifications.requestPermission();
    dispatch(notificationPermissionRead(permission));
    return permission;
  };
