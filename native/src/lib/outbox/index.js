import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '../api';
import { isOnline } from '../connection';
import { newId } from '../ids';
import { keepPhoto } from '../photos/photo-store';
import { currentUserId } from '../session';
import { ATTACHMENTS } from './deliver';
import { flush, waiting } from './sender';
import { addItem, changeItem, itemsOf, removeItem, useOutboxStore } from './store';

const PATIENCE = 5000;

function firstAnswer(id) {
  return new Promise((resolve, reject) => {
    const giveUp = () => {
      hold();
      resolve({ id, queued: true });
    };
    const timer = setTimeout(giveUp, PATIENCE);
    function hold() {
      clearTimeout(timer);
      waiting.delete(id);
    }
    waiting.set(id, { hold, giveUp, reject, resolve: (reply) => resolve({ id, queued: false, reply }) });
  });
}

/**
 * Saves a write on this device, then sends it. Gives `{ id, queued: false, reply }` if the server took it within
 * a few seconds, or `{ id, queued: true }` if it will go later. A refusal within that time is thrown instead.
 * `label` names the item in the outbox when its input has no title or text. `draft` is the form's `useDraft`: it is
 * cleared unless this throws. `summary` is its content in words, where the input has none. With `receipt`, it stays
 * in `useReceipts` once it is delivered.
 */
export async function sendOrQueue(call, input, { photos = [], urgent = false, draft, ...notes } = {}) {
  const userId = currentUserId();
  if (!userId) throw new ApiError({ status: 401, body: { error: { code: 'sign_in_needed' } } });
  if (photos.length && !ATTACHMENTS[call]) throw new Error(`No call attaches photos to ${call}`);

  const id = input.id ?? newId();
  const kept = [];
  for (const photo of photos) {
    // A photo that cannot be copied must not cost the text; it shows later as one that failed.
    await keepPhoto(id, photo).catch(() => {});
    kept.push({ id: photo.id, uploadId: newId(), attachId: newId() });
  }
  const item = { id, userId, call, input: { ...input, id }, ...notes, urgent, photos: kept };
  await addItem({ ...item, state: 'pending', faults: 0, error: null, createdAt: new Date().toISOString() });

  const answer = isOnline() ? firstAnswer(id) : Promise.resolve({ id, queued: true });
  const outcome = draft ? draft.handOver(answer) : answer;
  flush();
  return outcome;
}

const matches = (item, { call, state, ...input }) =>
  (!call || [call].flat().includes(item.call)) &&
  (!state || item.state === state) &&
  Object.entries(input).every(([name, value]) => item.input[name] === value);

/**
 * The signed-in user's unsent items, oldest first. The filter is a function, or fields to match: `call` (one or a
 * list), `state` (`pending`, `refused`, or `photos` once only photos are left) and any field of the input.
 */
export function useOutbox(filter = {}) {
  const wanted = typeof filter === 'function' ? filter : (item) => matches(item, filter);
  return useOutboxStore(useShallow(({ items }) => items.filter(wanted)));
}

/** Whether an item waits for the person, not for the network. */
export const needsAttention = (item) => item.state === 'refused' || item.photos.some(({ error }) => error);

export async function retryItem(item) {
  const photos = item.photos.map(({ error, ...photo }) => photo);
  await changeItem(item, { state: item.state === 'refused' ? 'pending' : item.state, photos, error: null });
  await flush();
}

export const sendNow = flush;
export const discardItem = removeItem;

export async function forgetOutbox(userId) {
  for (const item of await itemsOf(userId)) await removeItem(item);
}
