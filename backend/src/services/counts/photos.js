import { createHash } from 'node:crypto';
import { changeRow, findRow, isoTime } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { attachMedia, mediaIdOf, mediaUrlOf } from '../media/attachments.js';

/** The user's own uploads as `{ url, sha256 }`, each digest being that of the file as it is stored and served. */
export async function digestPhotos({ db, files }, user, urls) {
  const photos = [];
  for (const id of new Set(urls.map(mediaIdOf))) {
    const media = await findRow(db.read, 'media', id);
    const bytes = media?.ownerId === user.id && (await files.get(media.fileKey));
    if (!bytes) refuse('unknown_media', { field: 'photoUrls' });
    photos.push({ url: mediaUrlOf(id), sha256: createHash('sha256').update(bytes).digest('hex') });
  }
  return photos;
}

export async function attachPhotos(tx, user, count, photos) {
  const kept = JSON.parse(count.photos);
  const added = photos.filter(({ url }) => !kept.some((photo) => photo.url === url));
  if (!added.length) return;
  const urls = added.map(({ url }) => url);
  await attachMedia(tx, user, { purpose: 'report', subjectId: count.id, urls });
  // From here on, the count decides who may open them.
  await tx.updateTable('media').set({ purpose: 'count' }).where('id', 'in', urls.map(mediaIdOf)).execute();
  const all = [...kept, ...added.map((photo) => ({ ...photo, createdAt: isoTime(tx.now) }))];
  await changeRow(tx, 'counts', count.id, { photos: JSON.stringify(all) });
}
