import { findRow } from '../../db/rows.js';
import { findComplaint, isOpenTo } from './records.js';

/** A photo hangs on a complaint, or on one of its responses or testimonies, and is as public as they are. */
async function complaint({ db: { read: q } }, user, { subjectId }) {
  const entry = (await findRow(q, 'responses', subjectId)) ?? (await findRow(q, 'testimonies', subjectId));
  if (entry && !isOpenTo(entry, user)) return false;
  const row = await findComplaint(q, entry?.complaintId ?? subjectId);
  return Boolean(row) && isOpenTo(row, user);
}

export const mediaAccess = { complaint };
