import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { notifications } from '../../src/native/notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const HOUR_MS = 3_600_000;
const emitEvent = notifee.onForegroundEvent.mock.calls[0][0];
const notification = { data: { reminderId: '1' } };

function createEntry(hourOffset) {
  return {
    id: `in ${hourOffset} h`,
    title: 'Retest',
    body: 'A retest is due.',
    timestamp: Date.now() + hourOffset * HOUR_MS,
    data: {},
  };
}

function getScheduledIds() {
  return notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports %s as %s', async (name, permission) => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[name],
  });
  expect(await notifications.requestPermission()).toBe(permission);
});

it('cancels what was scheduled before', async () => {
  await notifications.replaceScheduled([], 'Reminders');
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalled();
});

it('skips a past timestamp, which the library rejects', async () => {
  await notifications.replaceScheduled(
    [createEntry(-1), createEntry(1)],
    'Reminders',
  );
  expect(getScheduledIds()).toEqual(['in 1 h']);
});

it("schedules the soonest entries that fit the system's limit", async () => {
  const entries = Array.from({ length: 60 }, (_, index) =>
    createEntry(60 - index),
  );
  await notifications.replaceScheduled(entries, 'Reminders');
  expect(getScheduledIds().at(-1)).toBe('in 50 h');
});

it('reports a press but not a dismissal', async () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);
  await emitEvent({ type: EventType.DISMISSED, detail: { notification } });
  await emitEvent({ type: EventType.PRESS, detail: { notification } });
  unsubscribe();
  expect(listener.mock.calls).toEqual([[notification.data]]);
});

it('reports the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const data = await new Promise(resolve =>
    notifications.subscribeToPresses(resolve),
  );
  expect(data).toEqual(notification.data);
});
