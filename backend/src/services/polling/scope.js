import { sql } from 'kysely';
import { placeIdOf } from '@election-platform/contract/election-rules';
import { MINUTE } from '@election-platform/contract/limits';
import { fold } from '@election-platform/contract/text';
import { preparedRow } from '../../db/prepared.js';
import { refuse } from '../../platform/refusal.js';
import { constituencyRow, electionRow } from '../elections/views.js';
import { branchesTag } from '../teams/branch-tag.js';
import { requireMembership, seatInReach } from '../teams/membership.js';
import { inBranch, rangeOfBranch } from '../teams/paths.js';
import { coveredPlaceIds, deploymentsOf } from './deployments.js';
import { directoryOf } from './directory.js';
import { isWithin, withVisitor } from './visits.js';

const anyMemberUnder = preparedRow((q, leadId) =>
  q.selectFrom('teamMembers').select('id').where('parentMemberId', '=', leadId).limit(1),
);

export async function refuseUnlessLeading(q, { manages, member }) {
  if (!manages && !(await anyMemberUnder(q, member.id))) refuse('leads_only');
}

async function deploymentFor({ db, clock }, teamId, electionId) {
  const deployments = await deploymentsOf(db.read, teamId, clock.now());
  if (!electionId) return deployments[0] ?? refuse('no_election_chosen');
  const deployment = deployments.find((each) => each.electionId === electionId);
  // Where a team has not been, every figure is nought.
  return (
    deployment ?? { id: '', teamId, electionId: (await electionRow(db.read, electionId)).id, sample: null }
  );
}

/** The seats of a branch, or of one area within it. */
export const seatsOf = (branch, area) => ({ ...rangeOfBranch(branch), areaKey: area ? fold(area) : null });

/** A `where` condition for those. */
export const amongSeats = (seats) => (eb) =>
  eb.and([
    seats.path ? inBranch(seats)(eb) : eb('teamMembers.teamId', '=', seats.teamId),
    ...(seats.areaKey === null ? [] : [eb('teamMembers.areaKey', '=', seats.areaKey)]),
  ]);

/** As much of a scope as a prepared query needs. */
export const keysOfScope = ({ deployment: { id, teamId }, roundId, seats }) => ({
  deployment: { id, teamId },
  roundId,
  seats,
});

/**
 * What a lead's read is about, from the contract's `scopeInput`. `seats` is null for the whole team. `placeId` is the
 * constituency asked for, and `placeIds` are those whose empty stations count.
 */
export async function openScope(
  ctx,
  user,
  { teamId, electionId, constituencyId, rehearsal, branchOf, area },
) {
  const q = ctx.db.read;
  const membership = await requireMembership(q, teamId, user);
  await refuseUnlessLeading(q, membership);
  const race = constituencyId ? await constituencyRow(q, constituencyId) : null;
  const deployment = await deploymentFor(ctx, teamId, race?.electionId ?? electionId);
  const directory = await directoryOf(ctx, deployment.electionId);
  const branch = branchOf ? await seatInReach(q, membership, branchOf, 'branchOf') : membership.branch;
  const placeId = race && placeIdOf(race);
  return {
    membership,
    deployment,
    directory,
    race,
    branch,
    placeId,
    placeIds: race ? [placeId] : await coveredPlaceIds(q, deployment, directory),
    roundId: rehearsal ? (deployment.rehearsalId ?? refuse('rehearsal_over')) : deployment.id,
    seats: branch.path || area ? seatsOf(branch, area) : null,
  };
}

// Given a plain `=`, SQLite would start from all of a team's rows instead of from a branch's seats.
const holds = (column, value) => (eb) => eb.not(eb(column, '!=', value));

/** A query for the `stationId` of every station that the scope's seats are posted to or have reported from. */
function stationIdsOfSeats(q, { deployment, roundId, seats }) {
  const members = q.selectFrom('teamMembers').where(amongSeats(seats));
  const visited = (link) =>
    members
      .innerJoin('visits', link, 'teamMembers.id')
      .innerJoin('stationWork', 'stationWork.id', 'workId')
      .select('stationId')
      .where(holds('roundId', roundId));
  return members
    .innerJoin('postings', 'postings.memberId', 'teamMembers.id')
    .select('stationId')
    .where(holds('deploymentId', deployment.id))
    .union(visited('visits.memberId'))
    .union(visited('visits.leadId').where('visits.memberId', 'is', null));
}

/** The scope's rows of a table that has a `roundId` and a `stationId`. */
export const rowsInScope = (q, table, scope) =>
  q
    .selectFrom(table)
    .where(`${table}.roundId`, '=', scope.roundId)
    .$if(Boolean(scope.seats), (rows) => rows.where(`${table}.stationId`, 'in', stationIdsOfSeats(q, scope)));

/** Selects many stations' ids as one text, which either driver reads far faster than as rows. */
export const JOINED_IDS = sql`string_agg("stationId", ',')`.as('ids');
export const splitIds = (row) => row.ids?.split(',') ?? [];

export const ranksOf = ({ byId }, ids) =>
  ids.map((id) => byId.get(id)?.rank).filter((rank) => rank !== undefined);

const joinedIdsOfSeats = preparedRow((q, scope) =>
  q.selectFrom(stationIdsOfSeats(q, scope).as('own')).select(JOINED_IDS),
);

export const keyOfSeats = ({ roundId, directory, seats }) =>
  JSON.stringify([roundId, directory.id, seats.teamId, seats.path, seats.areaKey]);

/** The stations of the scope's seats, largest first. They change far less often than their states do. */
export async function stationsOfSeats({ db, cache }, scope) {
  const { directory, seats } = scope;
  const kept = { tag: branchesTag(seats.teamId), lifetime: 10 * MINUTE, size: ({ length }) => 8 * length };
  const ranks = await cache.get(`stations ${keyOfSeats(scope)}`, kept, async () =>
    ranksOf(directory, splitIds(await joinedIdsOfSeats(db.aside, keysOfScope(scope)))).sort((a, b) => a - b),
  );
  return ranks.map((rank) => directory.stations[rank]);
}

/** Whether a station's row of work belongs to this lead's branch. */
export async function oversees(q, membership, deploymentId, { id, stationId }) {
  if (membership.manages) return true;
  const present = await withVisitor(q.selectFrom('visits')).where('workId', '=', id).execute();
  const posted = await q
    .selectFrom('postings')
    .innerJoin('teamMembers', 'teamMembers.id', 'memberId')
    .select('path')
    .where((eb) => eb.and({ deploymentId, stationId }))
    .execute();
  return [...present, ...posted].some((person) => isWithin(membership, person));
}

export const findWork = (q, roundId, stationId) =>
  q
    .selectFrom('stationWork')
    .selectAll()
    .where((eb) => eb.and({ roundId, stationId }))
    .executeTakeFirst();
