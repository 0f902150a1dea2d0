const STORE_NAME = 'entries';

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** A key-value store in IndexedDB, which unlike localStorage holds files and large histories. */
export function createObjectStore(databaseName) {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME);
  const database = waitForRequest(openRequest);

  async function read(createRequest) {
    const transaction = (await database).transaction(STORE_NAME);
    return waitForRequest(createRequest(transaction.objectStore(STORE_NAME)));
  }

  async function write(applyChanges) {
    const transaction = (await database).transaction(STORE_NAME, 'readwrite');
    applyChanges(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    get: async key => (await read(store => store.get(key))) ?? null,
    getAllKeys: () => read(store => store.getAllKeys()),
    setMany: entries =>
      write(store =>
        Object.entries(entries).forEach(([key, value]) =>
          store.put(value, key),
        ),
      ),
    removeMany: keys => write(store => keys.forEach(key => store.delete(key))),
    clear: () => write(store => store.clear()),
  };
}
