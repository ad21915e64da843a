import { prepared, preparedRow } from '../../db/prepared.js';
import { changeRow, insertRow, newId } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { outdateBranches } from '../teams/branch-tag.js';
import { holdMembership, reaches, seatInReach } from '../teams/membership.js';
import { ensureDeployment } from './deployments.js';
import { outdateSlice } from './slices.js';

const MOST_OF_A_KIND = 500;

const lockedWork = preparedRow((tx, row) =>
  tx
    .insertInto('stationWork')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['roundId', 'stationId']).doUpdateSet({ constituencyId: row.constituencyId }),
    )
    .returningAll(),
);

/** Adds to a query of visits whose they are, and the `path` under which they lie in the tree. */
export const withVisitor = (query) =>
  query
    .leftJoin('teamMembers as seat', 'seat.id', 'visits.memberId')
    .leftJoin('teamMembers as lead', 'lead.id', 'visits.leadId')
    .leftJoin('users as visitor', 'visitor.id', 'visits.userId')
    .select(['visits.memberId', 'seat.userId as memberUserId'])
    .select((eb) => [
      eb.fn.coalesce('seat.name', 'visitor.name').as('senderName'),
      eb.fn.coalesce('seat.path', 'lead.path').as('path'),
    ]);

export const isWithin = (membership, { path }) => reaches(membership, { path: path ?? '' });

/** Who sent a record, as far as this reader may know. */
export function senderOf(membership, record) {
  const isOutside = !isWithin(membership, record);
  return { senderName: isOutside ? null : record.senderName, isOutside };
}

const visitsTo = prepared((q, workId) => q.selectFrom('visits').selectAll().where('workId', '=', workId));

const findPosting = preparedRow((q, posting) =>
  q
    .selectFrom('postings')
    .select('memberId')
    .where((eb) => eb.and(posting)),
);

async function visitOf(tx, deployment, work, seat, user) {
  const who = {
    memberId: seat?.id ?? null,
    userId: seat ? seat.userId : user.id,
    leadId: seat?.parentMemberId ?? null,
  };
  // Somebody who left and joined again is still one witness, and so is a seat that has since been filled.
  const visits = await visitsTo(tx, work.id);
  const sharing = (link) => who[link] && visits.find((visit) => visit[link] === who[link]);
  const earlier = sharing('memberId') || sharing('userId');
  if (seat && earlier?.memberId !== seat.id) {
    const posting = { deploymentId: deployment.id, stationId: work.stationId, memberId: seat.id };
    if (!(await findPosting(tx, posting))) outdateBranches(tx, seat.teamId);
  }
  if (!earlier) return insertRow(tx, 'visits', { id: newId(), workId: work.id, ...who });
  await changeRow(tx, 'visits', earlier.id, who);
  return { ...earlier, ...who };
}

/**
 * Starts a write at a station, by the user or for `memberId`, and locks the station's row until the commit.
 * Gives the place of the write: `{ membership, deployment, station, work, visit }`.
 */
export async function enterStation(tx, user, station, { teamId, rehearsalId, memberId }) {
  const membership = await holdMembership(tx, teamId, user);
  const seat = memberId ? await seatInReach(tx, membership, memberId, 'memberId') : membership.member;
  const deployment = await ensureDeployment(tx, teamId, station);
  if (rehearsalId && rehearsalId !== deployment.rehearsalId) refuse('rehearsal_over');
  const work = await lockedWork(tx, {
    id: newId(),
    roundId: rehearsalId ?? deployment.id,
    stationId: station.id,
    constituencyId: station.constituencyId,
    state: 'arrived',
    createdAt: tx.now,
  });
  outdateSlice(tx, work.roundId, station);
  return { membership, deployment, station, work, visit: await visitOf(tx, deployment, work, seat, user) };
}

/** The work of a seat that is going, and of those who left from under it, stays in its lead's branch. */
export function handOverVisits(tx, { id, parentMemberId }) {
  return tx
    .updateTable('visits')
    .set({ leadId: parentMemberId })
    .where((eb) => eb.or({ memberId: id, leadId: id }))
    .execute();
}

export const phoneTime = (tx, { writtenAt }) => (writtenAt ? Date.parse(writtenAt) : tx.now);

const countOfKind = preparedRow(
  (tx, { table, visitId }) =>
    tx
      .selectFrom(table)
      .select((eb) => eb.fn.countAll().as('count'))
      .where('visitId', '=', visitId),
  ['table'],
);

/** Stores a record of a visit with both its times. Nothing is overwritten, so each kind has a limit. */
export async function keepRecord(tx, table, { visit }, input, row) {
  if ((await countOfKind(tx, { table, visitId: visit.id })).count >= MOST_OF_A_KIND)
    refuse('too_many_versions', { values: { maximum: MOST_OF_A_KIND } });
  return insertRow(tx, table, {
    visitId: visit.id,
    ...row,
    writtenAt: phoneTime(tx, input),
    createdAt: tx.now,
  });
}

function stateOf({ countOutcome, hasProblem }) {
  if (countOutcome === 'disputed') return 'disputed';
  if (hasProblem || countOutcome === 'questioned') return 'problem';
  return countOutcome === 'counted' ? 'counted' : 'arrived';
}

/** Changes a locked station's row in a way that a lead must see before deciding anything. */
export function reviseWork(tx, { work, station }, changes) {
  outdateSlice(tx, work.roundId, station);
  const state = stateOf({ ...work, ...changes });
  return changeRow(tx, 'stationWork', work.id, { ...changes, state, revision: work.revision + 1 });
}
