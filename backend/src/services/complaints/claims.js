import { CLAIM_WINDOW } from '@election-platform/contract/complaint-rules';
import { lockAnyComplaint } from './records.js';
import { appendEntry } from './timeline.js';

async function settle(tx, complaintId) {
  const complaint = await lockAnyComplaint(tx, complaintId);
  if (!complaint?.claimedAt || complaint.claimedAt + CLAIM_WINDOW > tx.now) return;
  const disputed = !complaint.authorId && complaint.notFixedCount > complaint.fixedCount;
  // Nobody could answer on a page that they could not see.
  await appendEntry(tx, complaint, null, { action: disputed || complaint.hiddenAt ? 'lapse' : 'settle' });
}

/** Ends each claim that has stood for its 14 days. */
export async function settleClaims({ db, clock }) {
  const due = await db.read
    .selectFrom('complaints')
    .select('id')
    .where('claimedAt', '<=', clock.now() - CLAIM_WINDOW)
    .execute();
  for (const { id } of due) await db.write((tx) => settle(tx, id));
}
