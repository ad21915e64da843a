import { tellWatchers } from '../../platform/live.js';
import { notifyMany } from '../notifications/fan-out.js';
import { notify } from '../notifications/notify.js';
import { representativesOf } from './recipients.js';

// Each starts the only days in which the author can object, so muting does not hide it.
const NEEDING_AUTHOR = ['resolve', 'reject', 'claim'];

/** Makes every open copy of a complaint fetch it again. */
export function tellViewers(tx, complaintId) {
  tellWatchers(tx, { type: 'petition.updated', subjectId: complaintId });
}

/** Sends open copies the counts alone, so that a crowd of watchers fetches nothing. */
export function tellFigures(tx, complaint) {
  const {
    id,
    hiddenAt,
    firstSupportAt,
    supportCount,
    residentCount,
    confirmedCount,
    newAccountCount,
    trendCount,
  } = complaint;
  // The first support and the last withdrawal also change what the author may do.
  if (hiddenAt || !firstSupportAt || supportCount <= 1) return tellViewers(tx, id);
  const figures = { supportCount, residentCount, confirmedCount, newAccountCount, trendCount };
  return tellWatchers(tx, { type: 'petition.updated', subjectId: id, figures });
}

async function representativeIds(tx, complaint) {
  return (await representativesOf(tx, complaint.areaId)).map(({ userId }) => userId);
}

export function announceFiling(tx, complaint, recipients) {
  const others = recipients.map(({ userId }) => userId).filter((userId) => userId !== complaint.authorId);
  return notify(tx, others, { kind: 'petition.filed', subjectId: complaint.id, isFirst: true });
}

/** Tells the author, the supporters and, unless one of them acted, the representatives: each person once. */
export async function announce(tx, complaint, { event, actorId, byRepresentative }) {
  tellViewers(tx, complaint.id);
  const notice = { kind: 'petition.updated', subjectId: complaint.id, detail: { event } };
  const direct = [
    ...(complaint.authorMuted && !NEEDING_AUTHOR.includes(event) ? [] : [complaint.authorId]),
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
