/** Runs in the page: writes `entries` to the dev entry's database, and gives all that it holds. */
async function exchange(entries) {
  const settled = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  const opening = indexedDB.open('rooflamp');
  opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
  const database = await settled(opening);
  const storeFor = (mode) => database.transaction('keyval', mode).objectStore('keyval');

  const writable = storeFor('readwrite');
  for (const [key, text] of entries) writable.put(text, key);

  const readable = storeFor('readonly');
  const [keys, texts] = await Promise.all([readable.getAllKeys(), readable.getAll()].map(settled));
  database.close();
  return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
}

/** Runs in the page: every write fails, as on a full phone, until the function it gives is called. */
function refuseWrites() {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The disk is full', 'QuotaExceededError');
  };
  return () => {
    IDBObjectStore.prototype.put = put;
  };
}

/** The stored keys and values, behind the app's back. */
export const browserStorage = (page) => ({
  read: () => page.evaluate(exchange, []),
  write: (entries) => page.evaluate(exchange, entries),

  async whileFull(steps) {
    const allowWrites = await page.evaluateHandle(refuseWrites);
    await steps();
    await allowWrites.evaluate((allow) => allow());
  },
});
