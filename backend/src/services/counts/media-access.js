import { isLeading, oversees } from '../polling/scope.js';
import { membershipIn } from '../teams/membership.js';
import { findCount } from './records.js';

async function maySeeSheet({ db: { read: q } }, user, media) {
  const count = user && (await findCount(q, media.subjectId));
  const membership = count && (await membershipIn(q, count.teamId, user.id));
  if (!membership) return false;
  if ([count.authorId, count.memberUserId].includes(user.id)) return true;
  const work = { id: count.workId, stationId: count.stationId };
  return (await isLeading(q, membership)) && oversees(q, membership, count.deploymentId, work);
}

export const mediaAccess = { count: maySeeSheet };
