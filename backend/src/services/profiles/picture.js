import { attachMedia, deleteMedia, mediaIdOf, mediaUrlOf } from '../media/attachments.js';

/** Makes an upload the one picture of a profile or party, or with null removes it. Gives the URL to store. */
export async function replacePicture(tx, user, { subjectId, url, field }) {
  const keptId = url ? mediaIdOf(url) : '';
  await deleteMedia(tx, (media) => media.where('subjectId', '=', subjectId).where('id', '!=', keptId));
  if (!url) return null;
  await attachMedia(tx, user, { purpose: 'profile', subjectId, urls: [url], field });
  return mediaUrlOf(keptId);
}
