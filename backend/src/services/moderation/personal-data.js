import { withIsoTimes } from '../../db/rows.js';
import { blocksOf } from './block-list.js';

export async function exportData({ db }, user) {
  const own = async (table, column, fields) =>
    withIsoTimes(await db.read.selectFrom(table).select(fields).where(column, '=', user.id).execute());
  return {
    blocks: withIsoTimes(await blocksOf(db.read, user).execute()),
    contentReports: await own('contentReports', 'reporterId', ['caseId', 'reason', 'note', 'createdAt']),
    appeals: await db.read
      .selectFrom('moderationCases')
      .select(['id', 'appeal'])
      .where('authorId', '=', user.id)
      .where('appeal', 'is not', null)
      .execute(),
    suspensions: await own('suspensions', 'userId', ['reason', 'voidedSupports', 'createdAt']),
  };
}

export async function erase(tx, user) {
  await tx.updateTable('contentReports').set({ note: null }).where('reporterId', '=', user.id).execute();
  await tx
    .updateTable('moderationCases')
    .set({ appeal: '' })
    .where('authorId', '=', user.id)
    .where('appeal', 'is not', null)
    .execute();
  // Their photos and profile go with the account, which leaves nothing to decide.
  await tx
    .deleteFrom('moderationCases')
    .where('authorId', '=', user.id)
    .where('kind', 'in', ['photo', 'profile'])
    .execute();
}
