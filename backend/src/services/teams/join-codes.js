import { buffer } from 'node:stream/consumers';
import { chunksOf, insertRows, skipExisting } from '../../db/rows.js';
import { csvFile, headersFor } from '../../platform/csv-export.js';
import { derivedCode, hashCode, newCode, newToken } from '../../platform/secrets.js';

const GROUPS = 3;

function storeCodes(tx, seats) {
  const rows = seats.map(({ id, joinCode }) => ({ id: hashCode(joinCode), memberId: id }));
  return insertRows(tx, 'joinCodes', rows, skipExisting);
}

export const dropCodes = (tx, seatIds) =>
  tx.deleteFrom('joinCodes').where('memberId', 'in', seatIds).execute();

/** Starts each seat's 30 days again under a new code, and gives the seats with their `joinCode`. */
export async function replaceCodes(tx, seats) {
  const invited = { invitation: 'open', invitedAt: tx.now };
  for (const ids of chunksOf(seats.map((seat) => seat.id))) {
    await dropCodes(tx, ids);
    await tx.updateTable('teamMembers').set(invited).where('id', 'in', ids).execute();
  }
  const renewed = seats.map((seat) => ({ ...seat, ...invited, joinCode: newCode(GROUPS) }));
  await storeCodes(tx, renewed);
  return renewed;
}

/** One more code for an open invitation, within the same 30 days. */
export async function anotherCode(tx, seat) {
  const joinCode = newCode(GROUPS);
  await storeCodes(tx, [{ ...seat, joinCode }]);
  return joinCode;
}

export async function endInvitation(tx, seat, invitation) {
  await dropCodes(tx, [seat.id]);
  await tx.updateTable('teamMembers').set({ invitation }).where('id', '=', seat.id).execute();
  return { ...seat, invitation };
}

/** Gives seats their first codes. A write sent again brings back none that was used, revoked or replaced since. */
export async function firstCodes(tx, req, seats) {
  // Only hashes of codes and tokens are stored, yet a write sent again needs its codes back.
  const secret = req.headers?.authorization ?? newToken();
  const coded = seats.map((seat) => ({ ...seat, joinCode: derivedCode(GROUPS, secret, seat.id) }));
  await storeCodes(
    tx,
    coded.filter((seat) => seat.invitation === 'open' && seat.invitedAt === seat.createdAt),
  );
  return coded;
}

// The code follows the #, which browsers keep out of requests and so out of logs.
export function withLink({ config }, req, joinCode) {
  const origin = config.publicUrl ?? (req.host ? `${req.protocol}://${req.host}` : '');
  return { joinCode, joinUrl: `${origin}/join#${joinCode}` };
}

const LINK_COLUMNS = ['name', 'contact', 'areaName', 'joinCode', 'joinUrl'];

/** The reply that hands out many codes. */
export async function joinLinksOf(ctx, req, seats) {
  const members = seats.map(({ id, row, name, phone, email, areaName, joinCode }) => ({
    id,
    row,
    name,
    phone,
    email,
    areaName,
    contact: phone ?? email ?? '',
    ...withLink(ctx, req, joinCode),
  }));
  return {
    members,
    linksFile: (
      await buffer(
        csvFile('join-links.csv', headersFor(req, 'teams:links.columns', LINK_COLUMNS), members).body,
      )
    ).toString(),
  };
}
