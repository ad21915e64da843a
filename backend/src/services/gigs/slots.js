import { changeRow } from '../../db/rows.js';
import { notify } from '../notifications/notify.js';

export async function tellThoseWaiting(tx, gigId, kind) {
  const waiting = await tx
    .selectFrom('gigApplications')
    .select('userId')
    .where((eb) => eb.and({ gigId, status: 'applied' }))
    .execute();
  const userIds = waiting.map(({ userId }) => userId);
  await notify(tx, userIds, { kind, subjectId: gigId });
}

/** Takes slots of a locked gig, or frees them if `change` is negative. A closed gig stays closed. */
export async function moveSlots(tx, gig, change) {
  const acceptedCount = gig.acceptedCount + change;
  const vacancy = acceptedCount < gig.slots ? 'open' : 'filled';
  const status = gig.status === 'closed' ? 'closed' : vacancy;
  await changeRow(tx, 'gigs', gig.id, { acceptedCount, status });
  if (status === 'filled') await tellThoseWaiting(tx, gig.id, 'gig.filled');
}

/** Frees the slot of a worker who went of their own accord, and tells the poster. */
export async function giveUpSlot(tx, gig) {
  await moveSlots(tx, gig, -1);
  await notify(tx, [gig.posterId], { kind: 'gig.left', subjectId: gig.id });
}
