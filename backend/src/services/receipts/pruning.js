import { DAY } from '@election-platform/contract/limits';
import { rowsAfter } from '../../db/steps.js';
import { scheduleJob } from '../../platform/jobs.js';

// Far longer than an author has to reopen a complaint.
const KEPT_AFTER_CLOSING = 90 * DAY;

/**
 * A phone's queue never expires, so age alone makes no receipt safe to drop: a replay would bring back a deleted
 * complaint, or a withdrawn support. These go once their subject has closed for good, which refuses the replay anyway.
 */
const PRUNABLE = [
  {
    subjectOf: ({ kind }) => /^support (\S+)$/.exec(kind)?.[1],
    closedBefore: (q, time) =>
      q.selectFrom('complaints').where('status', 'in', ['resolved', 'rejected']).where('closedAt', '<', time),
  },
  {
    subjectOf: ({ kind, result }) => kind === 'survey.answer' && JSON.parse(result).surveyId,
    closedBefore: (q, time) => q.selectFrom('surveys').where('closesAt', '<', time),
  },
];

async function spentAmong({ db, clock }, receipts, { subjectOf, closedBefore }) {
  const subjectIds = [...new Set(receipts.map(subjectOf))].filter(Boolean);
  if (!subjectIds.length) return [];
  const closed = await closedBefore(db.read, clock.now() - KEPT_AFTER_CLOSING)
    .select('id')
    .where('id', 'in', subjectIds)
    .execute();
  const closedIds = new Set(closed.map(({ id }) => id));
  return receipts.filter((receipt) => closedIds.has(subjectOf(receipt)));
}

const keyOf = ({ userId, id }) => ({ userId, id });

/** Goes through the table a page at a time, since an index for this would slow every write. */
export async function pruneReceipts(ctx, { after }) {
  const receipts = await rowsAfter(ctx.db.read.selectFrom('receipts').selectAll(), ['userId', 'id'], after);
  if (!receipts.length) return;
  const spent = (await Promise.all(PRUNABLE.map((kind) => spentAmong(ctx, receipts, kind)))).flat();
  const isSpent = (eb) => eb.or(spent.map((receipt) => eb.and(keyOf(receipt))));
  await ctx.db.write(async (tx) => {
    if (spent.length) await tx.deleteFrom('receipts').where(isSpent).execute();
    await scheduleJob(
      tx,
      'pruneMoreReceipts',
      { after: keyOf(receipts.at(-1)) },
      { uniqueKey: 'pruneReceipts' },
    );
  });
}
