import { insertRows, skipExisting } from '../../db/rows.js';
import { derivedCode, hashCode, newToken } from '../../platform/secrets.js';

const GROUPS = 3;

/**
 * Gives the function that makes a request's join codes. Only hashes of codes and tokens are stored, yet a write
 * sent again needs its codes back, so they derive from the sender's token.
 */
export function codeMaker(req) {
  const secret = req.headers?.authorization ?? newToken();
  return (label) => derivedCode(GROUPS, secret, label);
}

/** Takes `{ id, joinCode }` for each seat. */
export function storeCodes(tx, seats) {
  const rows = seats.map(({ id, joinCode }) => ({ id: hashCode(joinCode), memberId: id }));
  return insertRows(tx, 'joinCodes', rows, skipExisting);
}

export const dropCodes = (tx, seat) => tx.deleteFrom('joinCodes').where('memberId', '=', seat.id).execute();

/** A write sent again must not bring back a code that was used, revoked or replaced since. */
export const onFirstInvitation = (seat) => seat.invitation === 'open' && seat.invitedAt === seat.createdAt;

// The code follows the #, which browsers keep out of requests and so out of logs.
export function withLink({ config }, req, joinCode) {
  const origin = config.publicUrl ?? (req.host ? `${req.protocol}://${req.host}` : '');
  return { joinCode, joinUrl: `${origin}/join#${joinCode}` };
}
