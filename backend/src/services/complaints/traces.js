import { deleteMedia } from '../media/attachments.js';

/** A case takes its content's id. Once the content has gone, there is nothing left to decide. */
export const removeCases = (tx, contentIds) =>
  tx
    .deleteFrom('moderationCases')
    .where('id', 'in', contentIds)
    .where('kind', 'in', ['complaint', 'response', 'testimony', 'photo'])
    .execute();

export async function removePhotosOf(tx, subjectIds) {
  const theirs = (media) => media.where('subjectId', 'in', subjectIds).where('purpose', '=', 'complaint');
  await removeCases(tx, theirs(tx.selectFrom('media').select('id')));
  await deleteMedia(tx, theirs);
}
