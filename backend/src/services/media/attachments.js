import { sql } from 'kysely';
import { LIMITS } from '@election-platform/contract/limits';
import { prepared } from '../../db/prepared.js';
import { chunksOf, groupBy } from '../../db/rows.js';
import { scheduleJob } from '../../platform/jobs.js';
import { refuse } from '../../platform/refusal.js';

export const mediaUrlOf = (mediaId) => `/api/media/${mediaId}`;
export const mediaIdOf = (url) => url.slice(-36);

/** Adds a user's own uploads to a subject, after any that it has. Adding the same one again changes nothing. */
export async function attachMedia(tx, user, { purpose, subjectId, urls, field = 'photoUrls' }) {
  if (!urls.length) return;
  const attached = await tx
    .selectFrom('media')
    .select(['id', 'position', 'hiddenAt'])
    .where('subjectId', '=', subjectId)
    .execute();
  const ids = [...new Set(urls.map(mediaIdOf))].filter((id) => !attached.some((row) => row.id === id));
  const maximum = LIMITS.photosPerItem;
  // Its owner can neither see nor remove a hidden photo, so it takes up no room.
  const shown = attached.filter((row) => !row.hiddenAt);
  if (ids.length && shown.length + ids.length > maximum)
    refuse('too_many_photos', { field, values: { maximum } });

  let position = Math.max(0, ...attached.map((row) => row.position));
  for (const id of ids) {
    const { numUpdatedRows } = await tx
      .updateTable('media')
      .set({ subjectId, position: ++position })
      .where((eb) => eb.and({ id, purpose, ownerId: user.id }))
      .where('subjectId', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) refuse('unknown_media', { field });
  }
}

const shownMediaOf = prepared((q, subjectIds) =>
  q
    .selectFrom('media')
    .select(['id', 'subjectId'])
    .where('subjectId', 'in', subjectIds)
    .where('hiddenAt', 'is', null)
    .orderBy('subjectId')
    .orderBy('position'),
);

/** Gives a function from each of these subjects' ids to its URLs, less those that a moderator hid. */
export async function mediaUrlsOf(q, subjectIds) {
  if (!subjectIds.length) return () => [];
  const rows = await shownMediaOf(q, subjectIds);
  const bySubject = groupBy(rows, 'subjectId');
  return (subjectId) => bySubject.get(subjectId)?.map((row) => mediaUrlOf(row.id)) ?? [];
}

/** Selects what `mediaUrlsOfRows` needs, which then spares most pages a query. */
export const hasMedia = (idColumn) =>
  sql`exists (select 1 from media where "subjectId" = ${sql.ref(idColumn)})`.as('hasMedia');

export const mediaUrlsOfRows = (q, rows) =>
  mediaUrlsOf(
    q,
    rows.filter((row) => row.hasMedia).map(({ id }) => id),
  );

/** Deletes the media rows that `narrow(query)` picks, and their files soon after. */
export async function deleteMedia(tx, narrow) {
  const rows = await narrow(tx.deleteFrom('media')).returning('fileKey').execute();
  for (const chunk of chunksOf(rows))
    await scheduleJob(tx, 'removeFiles', { keys: chunk.map((row) => row.fileKey) });
}
