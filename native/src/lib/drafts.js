import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';
import { reportCrash } from './crash';
import { keptPhoto } from './photos/kept-photo';
import { dropPhotos, keepPhoto } from './photos/photo-store';
import { currentUserId, onUserChange, useUserId } from './session';
import { takingTurns } from './waiting';

const FORMAT = 1;
const prefixOf = (userId) => `draft.${userId}.`;
const isOwn = (key) => key.startsWith(prefixOf(currentUserId()));

const turn = takingTurns();
// One at a time, so that a slow save cannot land after the clear that followed it.
const inTurn = (work) => turn(work).catch(reportCrash);
// A form can still save while its session is ending.
const whileOwn = (key, work) => inTurn(async () => isOwn(key) && work());
const beingSent = new Set();
// Asking the photo store at every key would leave the saves trailing behind the typing.
const keptPhotoIds = new Map();

async function read(key) {
  const stored = JSON.parse(await AsyncStorage.getItem(key));
  if (stored?.format !== FORMAT || stored.beingSent) return null;
  if (!stored.photoIds) return stored.values;
  const photos = await Promise.all(stored.photoIds.map((id) => keptPhoto(key, id)));
  return { ...stored.values, photos: photos.filter(Boolean) };
}

const store = (key, draft) =>
  AsyncStorage.setItem(key, JSON.stringify({ ...draft, beingSent: beingSent.has(key) }));

async function write(key, { photos, ...values }) {
  const photoIds = photos?.map(({ id }) => id);
  await store(key, { format: FORMAT, values, photoIds });
  for (const photo of photos ?? [])
    if (!keptPhotoIds.get(key)?.includes(photo.id)) await keepPhoto(key, photo);
  keptPhotoIds.set(key, photoIds);
}

async function remove(key) {
  keptPhotoIds.delete(key);
  await AsyncStorage.removeItem(key);
  await dropPhotos(key);
}

// If the app dies while the queue holds the text, the draft must not come back to be sent a second time.
async function handOver(key, sending) {
  const mark = () => whileOwn(key, async () => store(key, JSON.parse(await AsyncStorage.getItem(key))));
  beingSent.add(key);
  mark();
  try {
    const outcome = await sending.finally(() => beingSent.delete(key));
    await inTurn(() => remove(key));
    return outcome;
  } catch (error) {
    await mark();
    throw error;
  }
}

/**
 * The signed-in user's unfinished form: `{ ready, draft, save(values), clear() }`, and `handOver` for `sendOrQueue`.
 * `draft` is what was stored when the screen opened, or null. `values.photos` are kept with it.
 */
export function useDraft(name) {
  const key = prefixOf(useUserId()) + name.replace(/[^\w-]/g, '-');
  const [found, setFound] = useState(null);

  useEffect(() => {
    inTurn(() => read(key)).then((draft) => setFound({ key, draft }));
  }, [key]);

  const actions = useMemo(
    () => ({
      save: (values) => whileOwn(key, () => write(key, values)),
      clear: () => inTurn(() => remove(key)),
      handOver: (sending) => handOver(key, sending),
    }),
    [key],
  );
  const ready = found?.key === key;
  return { ready, draft: (ready && found.draft) || null, ...actions };
}

async function removeOthers() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('draft.') && !isOwn(key));
  await Promise.all(keys.map(remove));
}

/** Drafts go with their session. Signing in looks again, in case the app died between the two. */
export const forgetDraftsOnSignOut = () => onUserChange(() => inTurn(removeOthers));
