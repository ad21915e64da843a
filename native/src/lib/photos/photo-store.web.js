const STORE = 'photos';
const addresses = new Map();

function open() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('kept-photos', 1);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function transact(mode, work) {
  const database = await open();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE, mode);
    const request = work(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export async function keepPhoto(owner, photo) {
  if (await transact('readonly', (store) => store.count([owner, photo.id]))) return;
  const blob = await (await fetch(photo.uri)).blob();
  await transact('readwrite', (store) => store.put(blob, [owner, photo.id]));
}

/** The address of a kept photo, or null if it is gone. */
export async function keptPhotoUri(owner, id) {
  const blob = await transact('readonly', (store) => store.get([owner, id]));
  if (!blob) return null;
  const key = `${owner}/${id}`;
  if (!addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
  return addresses.get(key);
}

// An array sorts after every string, so this range spans all of the owner's ids.
export const dropPhotos = (owner) =>
  transact('readwrite', (store) => store.delete(IDBKeyRange.bound([owner], [owner, []])));
