import { tellWatchers } from '../../platform/live.js';
import { notify } from '../notifications/notify.js';

/** Makes every open copy of a complaint fetch it again. */
export const tellViewers = (tx, complaintId) =>
  tellWatchers(tx, { type: 'petition.updated', subjectId: complaintId });

export async function announce(tx, complaint, { event, actorId }) {
  tellViewers(tx, complaint.id);
  const told = [complaint.authorId].filter((id) => id && id !== actorId);
  await notify(tx, told, { kind: 'petition.updated', subjectId: complaint.id, detail: { event } });
}
