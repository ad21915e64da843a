import { api, ApiError } from '../api';
import { keptPhoto } from '../photos/kept-photo';
import { refreshAfter } from '../query/client';
import { currentUserId } from '../session';
import { within } from '../waiting';
import { addReceipt } from './receipts';
import { changeItem, isStored, removeItem } from './store';

/** For each call whose record takes photos: why they are uploaded, and the call that attaches them. */
export const ATTACHMENTS = {
  createComplaint: { purpose: 'complaint', attach: 'addComplaintPhotos', param: 'complaintId' },
  respondToPetition: { purpose: 'complaint', attach: 'addResponsePhotos', param: 'responseId' },
  createReport: { purpose: 'report', attach: 'addReportPhotos', param: 'reportId' },
  sendCount: { purpose: 'report', attach: 'addCountPhotos', param: 'countId' },
};

const REFRESH_PATIENCE = 1500;
const refreshBriefly = ({ call }) => within(REFRESH_PATIENCE, refreshAfter(call));

/** Whether the same request may succeed later with nothing changed. */
export const willPass = (error) => !(error instanceof ApiError) || error.temporary || error.status === 401;

export const reasonOf = ({ code, message, fields, values }) => ({ code, message, fields, values });

// Phones are shared: the user may have changed since the item was picked up.
function sendAsOwner(item, name, input) {
  if (item.userId !== currentUserId()) throw new ApiError();
  return api[name](input);
}

/** Sends an item's text. Its photos, if any, stay queued under the new record's id. */
export async function deliverText(item) {
  const reply = await sendAsOwner(item, item.call, item.input);
  return { reply, finish: (isLast) => finishText(item, reply, isLast) };
}

async function finishText(item, reply, isLast) {
  if (item.receipt) await addReceipt(item, reply);
  // The pending copy stays until the screen holds the real one, so that nothing blinks out between them.
  if (isLast) await refreshBriefly(item);
  if (item.photos.length)
    await changeItem(item, { state: 'photos', recordId: reply.id, error: null, faults: 0 });
  else await removeItem(item);
}

async function attachPhoto(item, photo) {
  const { purpose, attach, param } = ATTACHMENTS[item.call];
  const file = await keptPhoto(item.id, photo.id);
  if (!file) throw new ApiError({ status: 410, body: { error: { code: 'photo_gone' } } });
  const { url } = await sendAsOwner(item, 'uploadMedia', { id: photo.uploadId, purpose, file });
  // An upload can take minutes, and shows to nobody until it is attached.
  if (!(await isStored(item))) return;
  await sendAsOwner(item, attach, { id: photo.attachId, [param]: item.recordId, photoUrls: [url] });
}

/** Uploads and attaches an item's next photo. One that is refused waits for the person, and the others go on. */
export async function deliverPhoto(item) {
  const photo = item.photos.find(({ error }) => !error);
  const photos = item.photos.filter((other) => other !== photo);
  try {
    await attachPhoto(item, photo);
    await refreshBriefly(item);
  } catch (error) {
    if (willPass(error)) throw error;
    photos.push({ ...photo, error: reasonOf(error) });
  }
  if (!photos.length) await removeItem(item);
  else await changeItem(item, { photos, faults: 0, error: photos.find(({ error }) => error)?.error ?? null });
}
