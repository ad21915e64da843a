import { isClosed, PETITION_THRESHOLD, statusAfter } from '@election-platform/contract/complaint-rules';
import { newId } from '../../db/rows.js';
import { announce } from './announce.js';
import { changeComplaint } from './records.js';

const UNDOING = ['reopen', 'dispute', 'lapse'];
const NO_CLAIM = { claimedAt: null, claimedBy: null };

function changesOf(complaint, { action, profileId }, now) {
  const status = statusAfter(complaint, action);
  const closes = isClosed({ status }) && !isClosed(complaint);
  // Supports that waited for a confirmation can arrive while it is closed.
  const promotes = status === 'open' && complaint.supportCount >= PETITION_THRESHOLD;
  return {
    status,
    ...(profileId && { firstResponseAt: complaint.firstResponseAt ?? now }),
    ...(closes && { closedAt: now, closedBy: profileId ?? complaint.claimedBy, ...NO_CLAIM }),
    ...(action === 'claim' && !complaint.claimedAt && { claimedAt: now, claimedBy: profileId }),
    ...(UNDOING.includes(action) && { fixedCount: 0, notFixedCount: 0, ...NO_CLAIM }),
    ...(action === 'reopen' && { reopenedAt: now, duplicateOfId: null }),
    ...(promotes && { status: 'petition', promotedAt: now }),
  };
}

/** A resolution goes to each candidate whose assignment was done, or else to the one who resolved it. */
async function giveCredit(tx, complaintId, closedBy) {
  const credit = tx.updateTable('responses').set({ credited: 1 }).where('complaintId', '=', complaintId);
  const { numUpdatedRows } = await credit.where('taskStatus', '=', 'done').executeTakeFirst();
  if (!numUpdatedRows && closedBy)
    await credit.where('profileId', '=', closedBy).where('action', 'in', ['resolve', 'claim']).execute();
}

// The answers to "Is it fixed?" and the credit were about the closing or claim that is undone.
async function undoOutcome(tx, complaintId) {
  await tx.deleteFrom('fixVotes').where('complaintId', '=', complaintId).execute();
  await tx.updateTable('responses').set({ credited: 0 }).where('complaintId', '=', complaintId).execute();
}

/**
 * Adds an entry to a locked complaint's timeline, moves its status and tells those who follow it. The caller
 * has checked that the action is allowed. Without a `representative`, the entry is the author's own,
 * and without a `user` it is the clock's.
 * `columns` are the entry's further columns, such as an assignment's. Gives the entry's id.
 */
export async function appendEntry(tx, complaint, user, { action, text, representative, ...columns }) {
  const entry = {
    id: newId(),
    complaintId: complaint.id,
    action,
    text: text ?? '',
    authorId: user?.id ?? null,
    profileId: representative?.profileId ?? null,
    signedName: representative?.name ?? null,
    holdsOffice: representative?.holdsOffice ? 1 : 0,
    createdAt: tx.now,
    ...columns,
  };
  await tx.insertInto('responses').values(entry).execute();
  const changes = changesOf(complaint, entry, tx.now);
  await changeComplaint(tx, complaint.id, changes);
  if (changes.closedAt && changes.status === 'resolved') await giveCredit(tx, complaint.id, changes.closedBy);
  if (UNDOING.includes(action)) await undoOutcome(tx, complaint.id);
  await announce(tx, complaint, {
    event: action,
    actorId: user?.id,
    byRepresentative: Boolean(representative),
  });
  return entry.id;
}
