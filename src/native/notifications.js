import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';

const CHANNEL_ID = 'reminders';
// iOS keeps at most 64 pending notifications and Android at most 50.
const MAX_SCHEDULED_COUNT = 50;

/**
 * @typedef {object} ScheduledNotification
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {number} timestamp Milliseconds since the epoch.
 * @property {Record<string, string>} data Passed to the press listener.
 */

const pressListeners = new Set();

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener(detail.notification.data));
  }
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

function toPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

function scheduleNotification({ id, title, body, timestamp, data }) {
  const android = {
    channelId: CHANNEL_ID,
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PRIVATE,
    pressAction: { id: 'default' },
  };
  return notifee.createTriggerNotification(
    { id, title, body, data, android },
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

export const notifications = {
  /**
   * Android reports 'denied' until the user has been asked.
   *
   * @returns {Promise<'granted' | 'denied' | 'undetermined'>}
   */
  getPermission: async () =>
    toPermission(await notifee.getNotificationSettings()),

  /** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
  requestPermission: async () =>
    toPermission(await notifee.requestPermission()),

  /**
   * Replaces all scheduled notifications with the soonest future ones of `entries`.
   *
   * @param {ScheduledNotification[]} entries
   * @param {string} channelName Shown in Android's notification settings.
   */
  async replaceScheduled(entries, channelName) {
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    const upcomingEntries = entries
      .filter(entry => entry.timestamp > Date.now())
      .sort((first, second) => first.timestamp - second.timestamp)
      .slice(0, MAX_SCHEDULED_COUNT);
    await Promise.all(upcomingEntries.map(scheduleNotification));
  },

  /** Removes scheduled and displayed notifications. */
  cancelAll: () => notifee.cancelAllNotifications(),

  /**
   * Reports presses on notifications, including the one that launched the app.
   *
   * @param {(data: Record<string, string>) => void} listener
   * @returns {() => void} Unsubscribes.
   */
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    notifee.getInitialNotification().then(initial => {
      if (initial && pressListeners.has(listener)) {
        listener(initial.notification.data);
      }
    });
    return () => {
      pressListeners.delete(listener);
    };
  },
};
