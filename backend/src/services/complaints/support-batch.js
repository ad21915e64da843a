import { PETITION_THRESHOLD, supportBlocker } from '@election-platform/contract/complaint-rules';
import { prepared } from '../../db/prepared.js';
import { insertRows, lockRow } from '../../db/rows.js';
import { Refusal } from '../../platform/refusal.js';
import { announce, tellViewers } from './announce.js';
import { changeComplaint } from './records.js';
import { countDay } from './support-days.js';

const receiptKey = (userId, id) => `${userId} ${id}`;

const storedReceipts = prepared((tx, keys) =>
  tx
    .selectFrom('receipts')
    .selectAll()
    .where((eb) => eb.or(keys.map((key) => eb.and(key)))),
);

// These are the receipts of `once`, read and written for the whole batch in a statement each.
async function receiptsOf(tx, requests) {
  const keys = requests.filter(({ id }) => id).map(({ user, id }) => ({ userId: user.id, id }));
  const rows = keys.length ? await storedReceipts(tx, keys) : [];
  return new Map(rows.map((row) => [receiptKey(row.userId, row.id), row]));
}

const storedSupports = prepared((tx, { complaintId, userIds }) =>
  tx
    .selectFrom('supports')
    .select('userId')
    .where('complaintId', '=', complaintId)
    .where('userId', 'in', userIds),
);

async function supportersAmong(tx, complaintId, requests) {
  const rows = await storedSupports(tx, { complaintId, userIds: requests.map(({ user }) => user.id) });
  return new Set(rows.map(({ userId }) => userId));
}

function figuresAfter({ status, supportCount }, added) {
  const count = supportCount + added;
  return {
    supportCount: count,
    status: status === 'open' && count >= PETITION_THRESHOLD ? 'petition' : status,
  };
}

async function addSupporters(tx, complaint, users) {
  const rows = users.map((user) => ({
    complaintId: complaint.id,
    userId: user.id,
    isResident: Number(user.areaIds.includes(complaint.areaId)),
    createdAt: tx.now,
  }));
  const residents = rows.filter(({ isResident }) => isResident).length;
  const figures = figuresAfter(complaint, rows.length);
  const promoted = figures.status !== complaint.status;

  await insertRows(tx, 'supports', rows);
  await countDay(tx, complaint, { supportCount: rows.length, residentCount: residents });
  await changeComplaint(tx, complaint.id, {
    ...figures,
    residentCount: complaint.residentCount + residents,
    trendCount: complaint.trendCount + residents,
    firstSupportAt: complaint.firstSupportAt ?? tx.now,
    promotedAt: promoted ? tx.now : complaint.promotedAt,
  });
  if (promoted) await announce(tx, { ...complaint, ...figures }, { event: 'petition' });
  else tellViewers(tx, complaint.id);
}

/** Locks a complaint, then records the supports that `take()` gives. Gives a reply or a Refusal for each. */
export async function recordSupports(tx, complaintId, take) {
  const complaint = await lockRow(tx, 'complaints', complaintId, 'hideName');
  const requests = take();
  const receipts = await receiptsOf(tx, requests);
  const supporters = await supportersAmong(tx, complaintId, requests);
  const kind = `support ${complaintId}`;
  const [accepted, newReceipts] = [[], []];

  const outcomes = requests.map(({ user, id }) => {
    const first = receipts.get(receiptKey(user.id, id));
    if (first) return first.kind === kind ? JSON.parse(first.result) : new Refusal('id_reused');
    if (!complaint || complaint.hiddenAt) return new Refusal('not_found');
    const blocker = supportBlocker(complaint, user, supporters.has(user.id));
    if (blocker) return new Refusal(blocker);

    supporters.add(user.id);
    const reply = figuresAfter(complaint, accepted.push(user));
    if (id) {
      newReceipts.push({ userId: user.id, id, kind, result: JSON.stringify(reply) });
      receipts.set(receiptKey(user.id, id), newReceipts.at(-1));
    }
    return reply;
  });

  if (accepted.length) await addSupporters(tx, complaint, accepted);
  await insertRows(tx, 'receipts', newReceipts);
  return outcomes;
}
