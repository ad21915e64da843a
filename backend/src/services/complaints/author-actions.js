import { authorBlocker, reopenBlocker } from '@election-platform/contract/complaint-rules';
import { once } from '../../platform/once.js';
import { refuse, refuseIf } from '../../platform/refusal.js';
import { detailOfComplaint } from './detail.js';
import { requireMayPost } from './nameless.js';
import { lockComplaint } from './records.js';
import { appendEntry } from './timeline.js';

// Each update notifies every supporter.
const MOST_UPDATES = 30;

function authorAction(action, check) {
  return (ctx, user, { id, complaintId, text }) =>
    ctx.db.write(async (tx) => {
      await once(tx, user, id, `complaint.${action} ${complaintId}`, async () => {
        const complaint = await lockComplaint(tx, complaintId, user);
        await check(tx, complaint, user);
        // Reopening happens once, and without it a suspension would make one rival's closing final.
        if (action !== 'reopen') await requireMayPost(tx, user, complaint);
        await appendEntry(tx, complaint, user, { action, text });
      });
      return detailOfComplaint(ctx, tx, complaintId, user);
    });
}

export const postComplaintUpdate = authorAction('update', async (tx, complaint, user) => {
  refuseIf(authorBlocker(complaint, user));
  const { count } = await tx
    .selectFrom('responses')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and({ complaintId: complaint.id, action: 'update' }))
    .executeTakeFirst();
  if (count >= MOST_UPDATES) refuse('too_many_updates', { values: { maximum: MOST_UPDATES } });
});

export const resolveOwnComplaint = authorAction('resolve', (_tx, complaint, user) =>
  refuseIf(authorBlocker(complaint, user)),
);

export const reopenComplaint = authorAction('reopen', (tx, complaint, user) =>
  refuseIf(reopenBlocker(complaint, user, tx.now)),
);
