import { tellWatchers } from '../../platform/live.js';
import { notifyMany } from '../notifications/fan-out.js';
import { notify } from '../notifications/notify.js';
import { representativesOf } from './recipients.js';

/** Makes every open copy of a complaint fetch it again. */
export function tellViewers(tx, complaintId) {
  tellWatchers(tx, { type: 'petition.updated', subjectId: complaintId });
}

async function representativeIds(tx, complaint) {
  return (await representativesOf(tx, complaint.areaId)).map(({ userId }) => userId);
}

export async function announceFiling(tx, complaint) {
  const others = (await representativeIds(tx, complaint)).filter((userId) => userId !== complaint.authorId);
  await notify(tx, others, { kind: 'petition.filed', subjectId: complaint.id });
}

/** Tells the author, the supporters and, unless one of them acted, the representatives: each person once. */
export async function announce(tx, complaint, { event, actorId, byRepresentative }) {
  tellViewers(tx, complaint.id);
  const notice = { kind: 'petition.updated', subjectId: complaint.id, detail: { event } };
  const direct = [
    ...(complaint.authorMuted ? [] : [complaint.authorId]),
    ...(byRepresentative ? [] : await representativeIds(tx, complaint)),
  ];
  await notify(
    tx,
    direct.filter((userId) => userId !== actorId),
    notice,
  );
  if (!complaint.supportCount) return;
  const supporters = { table: 'supports', where: { complaintId: complaint.id, muted: 0 } };
  await notifyMany(tx, { ...supporters, except: [...direct, actorId] }, notice);
}
