// Browser stand-ins for the adapters in src/native/, which document the contracts.
import { createFakeBilling } from '../fakeBilling';
import { permissions, pickers, scanner } from './capture';
import { CameraView, DatePicker, PdfView } from './components';
import { device, getDeviceSetting } from './device';
import { downloadNames, files } from './files';
import { createObjectStore } from './objectStore';
import { passkeys } from './passkeys';

const TOKEN_KEY = 'device.token';
const records = createObjectStore('plainlab-storage');

const storage = {
  getAllKeys: records.getAllKeys,
  async getMany(keys) {
    const values = await Promise.all(keys.map(records.get));
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  },
  setMany: records.setMany,
  removeMany: records.removeMany,
};

device.readStorage = async () =>
  JSON.stringify(await storage.getMany(await storage.getAllKeys()));

const tokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, reportState, {
        signal: controller.signal,
      });
    }
    reportState();
    return () => controller.abort();
  },
};

// A browser does not reveal whether a screen reader is on.
const screenReader = {
  subscribe(listener) {
    listener(false);
    return () => {};
  },
};

const clipboard = {
  async copyText(text) {
    device.clipboardText = text;
  },
};

const share = {
  async shareText(text) {
    device.sharedTexts.push(text);
    console.info(`Shared:\n${text}`);
  },
  async shareFile(uri) {
    const link = document.createElement('a');
    Object.assign(link, { href: uri, download: downloadNames.get(uri) });
    link.click();
  },
};

const notifications = {
  getPermission: async () => getDeviceSetting('notificationPermission'),
  requestPermission: async () => getDeviceSetting('notificationPermission'),
  async replaceScheduled(entries) {
    device.scheduledNotifications = entries;
  },
  async cancelAll() {
    device.scheduledNotifications = [];
  },
  subscribeToPresses(listener) {
    device.pressNotification = listener;
    return () => {
      device.pressNotification = null;
    };
  },
};

/** @type {import('../../src/native/services').Services} */
export const previewServices = {
  apiUrl: `${location.origin}/api`,
  billing: createFakeBilling(storage, () => getDeviceSetting('purchase')),
  clipboard,
  files,
  network,
  notifications,
  openSocket: url => new WebSocket(url),
  passkeys,
  permissions,
  pickers,
  scanner,
  screenReader,
  share,
  storage,
  tokenStore,
  CameraView,
  DatePicker,
  PdfView,
};
