import { supportBlocker } from '@election-platform/contract/complaint-rules';
import { prepared } from '../../db/prepared.js';
import { holdRow, insertRows } from '../../db/rows.js';
import { onceEach } from '../../platform/once.js';
import { Refusal } from '../../platform/refusal.js';
import { changeComplaint, lockAnyComplaint } from './records.js';
import { countSupports, figuresAfter } from './support-counts.js';

const supportersAmong = prepared((tx, { complaintId, userIds }) => {
  const among = (table) =>
    tx
      .selectFrom(table)
      .select('userId')
      .where('complaintId', '=', complaintId)
      .where('userId', 'in', userIds);
  return among('supports').unionAll(among('waitingSupports'));
});

// Someone may be confirming at this moment. Their row is held, so that their support is not left waiting for ever.
async function withFreshConfirmation(tx, request) {
  if (request.user.confirmed) return request;
  const row = await holdRow(tx, 'users', request.user.id);
  const confirmed = Boolean(row?.emailConfirmedAt ?? row?.phoneConfirmedAt);
  return { ...request, user: { ...request.user, confirmed } };
}

async function keepWaiting(tx, complaint, users) {
  const rows = users.map(({ id }) => ({ complaintId: complaint.id, userId: id, createdAt: tx.now }));
  await insertRows(tx, 'waitingSupports', rows);
  // It will count for these words, so they freeze now.
  if (!complaint.firstSupportAt) await changeComplaint(tx, complaint.id, { firstSupportAt: tx.now });
}

/** Records a batch of `{ user, id }` supports for one complaint. Gives a reply or a Refusal for each. */
export async function recordSupports(tx, complaintId, batch, { needsConfirming }) {
  const requests = [];
  for (const request of batch)
    requests.push(needsConfirming ? await withFreshConfirmation(tx, request) : request);
  const complaint = await lockAnyComplaint(tx, complaintId);
  const stored = await supportersAmong(tx, { complaintId, userIds: requests.map(({ user }) => user.id) });
  const supporters = new Set(stored.map(({ userId }) => userId));
  const [counted, waiting] = [[], []];

  const outcomes = await onceEach(tx, requests, `support ${complaintId}`, ({ user }) => {
    if (!complaint || complaint.hiddenAt) return new Refusal('not_found');
    const blocker = supportBlocker(complaint, user, supporters.has(user.id));
    if (blocker) return new Refusal(blocker);
    supporters.add(user.id);
    const waits = needsConfirming && !user.confirmed;
    (waits ? waiting : counted).push(user);
    return { ...figuresAfter(complaint, counted.length), ...(waits && { waiting: true }) };
  });

  if (waiting.length) await keepWaiting(tx, complaint, waiting);
  if (counted.length) await countSupports(tx, complaint, counted);
  return outcomes;
}
