import { View } from 'react-native';

const CANCELLED = { status: 'cancelled', files: [] };

function createStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

function createTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async token => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
}

function createNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** A file's content is its URI, so picking the same URI twice gives the same hash. */
function createFiles() {
  const uploads = new Map();
  return {
    uploads,
    importUpload: jest.fn(async (uri, fileName) => {
      uploads.set(fileName, uri);
      return { size: uri.length, hash: `hash:${uri}` };
    }),
    getUploadPart: async fileName => uploads.get(fileName) ?? null,
    listUploads: async () => [...uploads.keys()],
    removeUpload: async fileName => uploads.delete(fileName),
    discard: jest.fn(async () => {}),
    download: jest.fn(async (_url, { fileName }) => `file:///${fileName}`),
    clearDownloads: jest.fn(async () => {}),
    clear: jest.fn(async () => uploads.clear()),
  };
}

/** In-memory services. `network.setOnline` and `files.uploads` exist only here. */
export function createTestServices(overrides = {}) {
  return {
    apiUrl: 'https://api.plainlab.test',
    billing: {
      getPrice: jest.fn(async () => '$19.99'),
      purchase: jest.fn(async () => ({ status: 'cancelled' })),
      restore: jest.fn(async () => ({ status: 'none' })),
      getEntitlement: jest.fn(async () => ({ status: 'none' })),
      finishPurchase: jest.fn(async () => {}),
    },
    clipboard: { copyText: jest.fn(async () => {}) },
    files: createFiles(),
    network: createNetwork(),
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      replaceScheduled: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
      subscribeToPresses: jest.fn(() => () => {}),
    },
    openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    passkeys: {
      isSupported: jest.fn(() => true),
      create: jest.fn(async () => null),
      get: jest.fn(async () => null),
    },
    permissions: {
      requestCamera: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    pickers: {
      pickPhotos: jest.fn(async () => CANCELLED),
      pickPdfs: jest.fn(async () => CANCELLED),
    },
    scanner: { scanPages: jest.fn(async () => CANCELLED) },
    screenReader: { subscribe: jest.fn(() => () => {}) },
    share: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    storage: createStorage(),
    tokenStore: createTokenStore(),
    CameraView: View,
    DatePicker: View,
    PdfView: View,
    ...overrides,
  };
}
