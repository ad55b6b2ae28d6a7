export const ROOT_KEY = 'persist:tideline';

/** Calls a method of the IndexedDB object store behind AsyncStorage. */
export function callObjectStore(page, method, ...args) {
  return page.evaluate(
    (call) =>
      new Promise((resolve) => {
        const connection = indexedDB.open('tideline');
        connection.onsuccess = () => {
          const [storeName] = connection.result.objectStoreNames;
          const transaction = connection.result.transaction(storeName, 'readwrite');
          const request = transaction.objectStore(storeName)[call.method](...call.args);
          transaction.oncomplete = () => resolve(request.result);
        };
      }),
    { method, args },
  );
}

export async function restartWithStoredValue(page, key, value) {
  await callObjectStore(page, 'put', value, key);
  await page.reload();
}
