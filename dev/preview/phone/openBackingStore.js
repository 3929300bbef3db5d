const DATABASE_NAME = 'pagebell-preview';
const STORE_NAME = 'entries';

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase() {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForResult(request);
}

/**
 * Opens a synchronous Map-like store that writes through to IndexedDB.
 * localStorage's quota is smaller than a cache of 5,000 alerts.
 */
export async function openBackingStore() {
  const database = await openDatabase();

  function runTransaction(createRequest) {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    // A page reload aborts a transaction that is not committed explicitly.
    transaction.commit();
    return waitForResult(request);
  }

  const entries = new Map(await runTransaction(store => store.getAll()));

  return {
    get: key => entries.get(key),
    keys: () => entries.keys(),
    set(key, value) {
      entries.set(key, value);
      runTransaction(store => store.put([key, value], key));
    },
    delete(key) {
      entries.delete(key);
      runTransaction(store => store.delete(key));
    },
    clear() {
      entries.clear();
      return runTransaction(store => store.clear());
    },
  };
}
