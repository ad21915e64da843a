import { deleteMedia } from '../media/attachments.js';
import { searchScope } from './readers.js';

/** Deletes the reports of a team or a gig, with the photos and search words that no reference would follow. */
export async function deleteReportsOf(tx, { teamId, gigId }) {
  const isTheirs = teamId ? ['teamId', '=', teamId] : ['gigId', '=', gigId];
  const ids = tx
    .selectFrom('reports')
    .select('id')
    .where(...isTheirs);
  await deleteMedia(tx, (media) => media.where('subjectId', 'in', ids));
  if (teamId) await tx.deleteFrom('searchTerms').where('scope', '=', searchScope(teamId)).execute();
  await tx
    .deleteFrom('reports')
    .where(...isTheirs)
    .execute();
}
