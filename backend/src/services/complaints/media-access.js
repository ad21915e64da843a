import { findComplaint, isOpenTo } from './records.js';

/** A photo hangs on a complaint or on one of its responses, and is as public as they are. */
async function complaint({ db }, user, { subjectId }) {
  const response = await db.read
    .selectFrom('responses')
    .select(['complaintId', 'authorId', 'hiddenAt'])
    .where('id', '=', subjectId)
    .executeTakeFirst();
  if (response && !isOpenTo(response, user)) return false;
  const row = await findComplaint(db.read, response?.complaintId ?? subjectId);
  return Boolean(row) && isOpenTo(row, user);
}

export const mediaAccess = { complaint };
