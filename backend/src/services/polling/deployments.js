import { daysUntil } from '@election-platform/contract/election-rules';
import { prepared } from '../../db/prepared.js';
import { insertRow, insertRows, newId, skipExisting } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { lockMembership } from '../teams/membership.js';

const rowsOf = prepared((q, teamId) =>
  q
    .selectFrom('deployments')
    .innerJoin('elections', 'elections.id', 'electionId')
    .leftJoin('rounds', (join) => join.onRef('deploymentId', '=', 'deployments.id').on('isRehearsal', '=', 1))
    .selectAll('deployments')
    .select(['title', 'date', 'timeZone', 'rounds.id as rehearsalId'])
    .where('teamId', '=', teamId)
    .orderBy('deployments.id'),
);

/** A team's deployments, the one whose election is nearest to `now` first. */
export async function deploymentsOf(q, teamId, now) {
  const distance = (election) => Math.abs(daysUntil(election, now));
  return (await rowsOf(q, teamId)).sort((a, b) => distance(a) - distance(b));
}

const findDeployment = async (q, teamId, electionId) =>
  (await rowsOf(q, teamId)).find((row) => row.electionId === electionId);

export const electionOf = ({ electionId, title, date, timeZone }) => ({
  id: electionId,
  title,
  date,
  timeZone,
});

export function coverPlaces(tx, deploymentId, ids) {
  const rows = [...new Set(ids)].map((constituencyId) => ({ deploymentId, constituencyId }));
  return insertRows(tx, 'coveredPlaces', rows, skipExisting);
}

/** The first posting or record at an election deploys the team there, so nothing waits for a set-up. */
export async function ensureDeployment(tx, teamId, { electionId, constituencyId }) {
  const existing = await findDeployment(tx, teamId, electionId);
  if (existing) return existing;
  const id = newId();
  const row = { id, teamId, electionId, createdAt: tx.now };
  if (await skipExisting(tx.insertInto('deployments').values(row)).returning('id').executeTakeFirst()) {
    await insertRow(tx, 'rounds', { id, deploymentId: id, createdAt: tx.now });
    if (constituencyId) await coverPlaces(tx, id, [constituencyId]);
  }
  return findDeployment(tx, teamId, electionId);
}

/** The ids of the constituencies whose stations a deployment means to fill. */
export async function coveredPlaceIds(q, deployment, directory) {
  if (deployment.coversAll) return [...directory.byPlace.keys()];
  const rows = await q
    .selectFrom('coveredPlaces')
    .select('constituencyId')
    .where('deploymentId', '=', deployment.id)
    .execute();
  return rows.map(({ constituencyId }) => constituencyId);
}

export const stationsIn = (directory, placeIds) =>
  [].concat(...placeIds.map((id) => directory.byPlace.get(id) ?? []));

export async function lockAsManager(tx, teamId, user) {
  const membership = await lockMembership(tx, teamId, user);
  return membership.manages ? membership : refuse('managers_only');
}

export async function lockDeployment(tx, user, { teamId, electionId }) {
  await lockAsManager(tx, teamId, user);
  return (await findDeployment(tx, teamId, electionId)) ?? refuse('no_election_chosen');
}
