import { isWithin } from '../polling/visits.js';
import { membershipIn } from '../teams/membership.js';
import { findCount } from './records.js';

async function maySeeSheet({ db: { read: q } }, user, media) {
  const count = user && (await findCount(q, media.subjectId));
  const membership = count && (await membershipIn(q, count.teamId, user.id));
  if (!membership) return false;
  return count.authorId === user.id || isWithin(membership, count);
}

export const mediaAccess = { count: maySeeSheet };
