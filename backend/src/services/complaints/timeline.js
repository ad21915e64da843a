import { isClosed, statusAfter } from '@election-platform/contract/complaint-rules';
import { newId } from '../../db/rows.js';
import { announce } from './announce.js';
import { changeComplaint } from './records.js';

function changesOf(complaint, action, representative, now) {
  const status = statusAfter(complaint, action);
  const closes = isClosed({ status }) && !isClosed(complaint);
  return {
    status,
    ...(representative && { firstResponseAt: complaint.firstResponseAt ?? now }),
    ...(closes && { closedAt: now, closedBy: representative?.profileId ?? null }),
    ...(action === 'reopen' && { reopenedAt: now, duplicateOfId: null, fixedCount: 0, notFixedCount: 0 }),
  };
}

/**
 * Adds an entry to a locked complaint's timeline, moves its status and tells those who follow it. The caller
 * has checked that the action is allowed. Without a `representative`, the entry is the author's own.
 * `columns` are the entry's further columns, such as an assignment's. Gives the entry's id.
 */
export async function appendEntry(tx, complaint, user, { action, text, representative, ...columns }) {
  const entry = {
    id: newId(),
    complaintId: complaint.id,
    action,
    text: text ?? '',
    authorId: user.id,
    profileId: representative?.profileId ?? null,
    signedName: representative?.name ?? null,
    holdsOffice: representative?.holdsOffice ? 1 : 0,
    createdAt: tx.now,
    ...columns,
  };
  await tx.insertInto('responses').values(entry).execute();
  await changeComplaint(tx, complaint.id, changesOf(complaint, action, representative, tx.now));
  // Answers to "Is it fixed?" were about the closing that this undoes.
  if (action === 'reopen') await tx.deleteFrom('fixVotes').where('complaintId', '=', complaint.id).execute();
  await announce(tx, complaint, {
    event: action,
    actorId: user.id,
    byRepresentative: Boolean(representative),
  });
  return entry.id;
}
