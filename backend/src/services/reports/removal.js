import { deleteMedia } from '../media/attachments.js';

const REPORTS_PER_STEP = 50;

/** Deletes some reports of a `{ teamId }` or a `{ gigId }` with their photos, and says whether there may be more. */
export async function deleteSomeReports(tx, source) {
  const rows = await tx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and(source))
    .limit(REPORTS_PER_STEP)
    .execute();
  const ids = rows.map(({ id }) => id);
  if (!ids.length) return false;
  await deleteMedia(tx, (media) => media.where('subjectId', 'in', ids));
  await tx.deleteFrom('reports').where('id', 'in', ids).execute();
  return ids.length === REPORTS_PER_STEP;
}
