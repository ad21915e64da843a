import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { fold } from '@election-platform/contract/text';
import { chunksOf, insertRows } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { indexWords, reindexWords } from '../../platform/search.js';
import { outdateBranches } from './branch-tag.js';
import { inBranch, levelOf, pathUnder } from './paths.js';

export const searchScope = (teamId) => `team:${teamId}`;

const wordsEntry = ({ id, name, areaName, phone, email }) => [id, [name, areaName, phone, email].join(' ')];
const sortKeys = ({ name, areaName }) => ({ sortName: fold(name), areaKey: fold(areaName) });

/** How many seats meet a `where` condition, and how many of those are pending. */
export async function countSeats(q, condition) {
  const { seats, joined } = await q
    .selectFrom('teamMembers')
    .select((eb) => [eb.fn.countAll().as('seats'), eb.fn.count('userId').as('joined')])
    .where(condition)
    .executeTakeFirst();
  return { memberCount: seats, pendingCount: seats - joined };
}

export async function refuseIfFull(q, { team, manages, member }, newcomers) {
  const teamId = team.id;
  if (!manages) {
    const { pendingCount } = await countSeats(q, (eb) => eb.and({ invitedById: member.userId, teamId }));
    if (pendingCount + newcomers > TEAM_LIMITS.pendingPerMember) refuse('too_many_pending');
  }
  // No team holds more seats than it ever made, so most never need counting.
  const room = TEAM_LIMITS.members - newcomers;
  if (team.seatsMade > room && (await countSeats(q, inBranch({ teamId, path: '' }))).memberCount > room)
    refuse('team_full');
}

/**
 * Adds pending seats to a locked team. Each is `{ id, name, phone, email, areaName, lead }`, where `lead` is
 * null, a stored seat, or an earlier one of the list.
 */
export async function insertSeats(tx, membership, seats) {
  const { team, manages, member } = membership;
  await refuseIfFull(tx, membership, seats.length);
  const paths = new Map();
  const rows = seats.map(({ id, name, phone, email, areaName, lead, offeredToId = null }, index) => {
    const path = pathUnder(lead ? (paths.get(lead.id) ?? lead.path) : '', team.seatsMade + index);
    if (levelOf(path.length) > TEAM_LIMITS.levels) refuse('team_too_deep', { field: 'parentMemberId' });
    paths.set(id, path);
    const place = { teamId: team.id, parentMemberId: lead?.id ?? null, path };
    const invited = {
      invitation: 'open',
      invitedPhone: phone,
      invitedById: manages ? null : member.userId,
      offeredToId,
      invitedAt: tx.now,
      createdAt: tx.now,
    };
    return { id, name, phone, email, areaName, ...sortKeys({ name, areaName }), ...place, ...invited };
  });
  await insertRows(tx, 'teamMembers', rows);
  await indexWords(tx, searchScope(team.id), rows.map(wordsEntry));
  await tx
    .updateTable('teams')
    .set({ seatsMade: team.seatsMade + rows.length })
    .where('id', '=', team.id)
    .execute();
  return rows;
}

/** Changes anything of a seat but its place, and gives the new row. */
export async function changeSeat(tx, seat, changes) {
  const changed = await tx
    .updateTable('teamMembers')
    .set({
      ...changes,
      ...sortKeys({ name: changes.name ?? seat.name, areaName: changes.areaName ?? seat.areaName }),
    })
    .where('id', '=', seat.id)
    .returningAll()
    .executeTakeFirst();
  if (changed.areaKey !== seat.areaKey) outdateBranches(tx, seat.teamId);
  await reindexWords(tx, searchScope(seat.teamId), [wordsEntry(changed)]);
  return changed;
}

/** A `where` condition for the seats that hold either of these contacts. */
export const holdsContact =
  ({ phone, email }) =>
  (eb) =>
    eb.or(
      Object.entries({ phone, email })
        .filter(([, value]) => value)
        .map(([column, value]) => eb(column, '=', value)),
    );

/** A team's seats that hold one of these values, in a column that has an index of its own. */
export async function seatsWith(q, teamId, column, values) {
  const seats = [];
  for (const chunk of chunksOf([...new Set(values)].filter(Boolean)))
    seats.push(...(await q.selectFrom('teamMembers').selectAll().where(column, 'in', chunk).execute()));
  // Given the team in the query, SQLite would go through all its seats instead.
  return seats.filter((seat) => seat.teamId === teamId);
}
