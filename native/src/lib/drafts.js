import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';
import { reportCrash } from './crash';
import { keptPhoto } from './photos/kept-photo';
import { dropPhotos, keepPhoto } from './photos/photo-store';
import { useUserId } from './session';

const FORMAT = 1;
const prefixOf = (userId) => `draft.${userId}.`;

// One at a time, so that a slow save cannot land after the clear that followed it.
let lastWork = Promise.resolve(null);
const inTurn = (work) => (lastWork = lastWork.then(work).catch(reportCrash));

async function read(key) {
  const stored = JSON.parse(await AsyncStorage.getItem(key));
  if (stored?.format !== FORMAT) return null;
  if (!stored.photoIds) return stored.values;
  const photos = await Promise.all(stored.photoIds.map((id) => keptPhoto(key, id)));
  return { ...stored.values, photos: photos.filter(Boolean) };
}

async function write(key, { photos, ...values }) {
  await AsyncStorage.setItem(
    key,
    JSON.stringify({ format: FORMAT, values, photoIds: photos?.map(({ id }) => id) }),
  );
  for (const photo of photos ?? []) await keepPhoto(key, photo);
}

async function remove(key) {
  await AsyncStorage.removeItem(key);
  await dropPhotos(key);
}

/**
 * The signed-in user's unfinished form: `{ ready, draft, save(values), clear() }`.
 * `draft` is what was stored when the screen opened, or null. `values.photos` are kept with it.
 */
export function useDraft(name) {
  const key = prefixOf(useUserId()) + name.replace(/[^\w-]/g, '-');
  const [found, setFound] = useState(null);

  useEffect(() => {
    inTurn(() => read(key)).then((draft) => setFound({ key, draft }));
  }, [key]);

  const actions = useMemo(
    () => ({ save: (values) => inTurn(() => write(key, values)), clear: () => inTurn(() => remove(key)) }),
    [key],
  );
  const ready = found?.key === key;
  return { ready, draft: (ready && found.draft) || null, ...actions };
}

export async function forgetDrafts(userId) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));
  await inTurn(() => Promise.all(keys.map(remove)));
}
