import { fold } from '@election-platform/contract/text';
import { groupBy, newId } from '../../db/rows.js';
import { differ } from './changes.js';
import { correctionOf, seatsOf } from './figures.js';
import { putConstituency } from './workspace.js';
import { candidacyChanges } from './offices.js';
import { resolveParties } from './parties.js';

export function resultsOfSet(q, setId) {
  return q
    .selectFrom('results')
    .innerJoin('constituencies', 'constituencies.id', 'results.constituencyId')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .leftJoin('profiles', 'profiles.id', 'results.candidateProfileId')
    .selectAll('results')
    .select([
      'areaId',
      'date',
      'profiles.name as profileName',
      'profiles.partyId as profilePartyId',
      'userId',
    ])
    .where('setId', '=', setId)
    .orderBy('date')
    .orderBy('results.id');
}

/** Who stood where in the elections that share these areas, or in one area alone. `lines` name parties. */
export async function readContests(q, workspace, { lines = [], areaId } = {}) {
  const { setId } = workspace.election;
  const inArea = (query) => (areaId ? query.where('areaId', '=', areaId) : query);
  const results = await inArea(resultsOfSet(q, setId)).execute();
  const areaIds = q.selectFrom('areas').select('id').where('setId', '=', setId);
  const candidacies = await inArea(
    q.selectFrom('candidacies').selectAll().where('areaId', 'in', areaIds),
  ).execute();
  const parties = await q.selectFrom('parties').selectAll().orderBy('id').execute();
  const partyOf = resolveParties(parties, new Set(results.map(({ partyId }) => partyId)), lines);
  const named = [...parties, ...lines.map(partyOf).filter(Boolean)];
  const withProfile = results.filter((result) => result.candidateProfileId);
  return {
    partyOf,
    parties: new Map(named.map((party) => [party.id, party])),
    byArea: groupBy(results, 'areaId'),
    candidacies: groupBy(candidacies, 'areaId'),
    profileByCode: new Map(withProfile.map((result) => [result.candidateCode, result.candidateProfileId])),
    lastStood: new Map(withProfile.map((result) => [result.candidateProfileId, result])),
  };
}

export function contestOf(ballots, constituency) {
  const results = ballots.byArea.get(constituency.areaId) ?? [];
  return { constituency, results: results.filter((result) => result.constituencyId === constituency.id) };
}

export const isSamePerson = (a, b) =>
  a.candidateCode && b.candidateCode
    ? a.candidateCode === b.candidateCode
    : fold(a.name) === fold(b.name) && a.partyId === b.partyId;

function profileFor({ changes, now }, ballots, result, elsewhere, taken) {
  const { candidateCode, name, partyId } = result;
  const stoodBefore = (other) => isSamePerson(result, other) && !taken.has(other.candidateProfileId);
  const known =
    (candidateCode && ballots.profileByCode.get(candidateCode)) ||
    elsewhere.findLast(stoodBefore)?.candidateProfileId;
  const id = known ?? newId();
  if (!known) changes.put('profiles', { id, name, sortName: fold(name), partyId, createdAt: now });
  if (candidateCode) ballots.profileByCode.set(candidateCode, id);
  taken.add(id);
  return id;
}

// A profile that nobody has claimed or edited follows the person's latest ballot.
function refreshProfile({ changes, election, now }, ballots, { candidateProfileId: id, name, partyId }) {
  const last = ballots.lastStood.get(id);
  if (!last || last.userId || last.date > election.date) return;
  const isUntouched = last.profileName === last.name && last.profilePartyId === last.partyId;
  if (isUntouched && (name !== last.name || partyId !== last.partyId))
    changes.put('profiles', { id, name, sortName: fold(name), partyId, createdAt: now });
}

/** Plans what turns one constituency and its ballot from `before` into `after`. Gives whether that is a correction. */
export function putContest(workspace, ballots, { before, after, reason }) {
  const { changes, now } = workspace;
  const constituency = { ...after.constituency, seats: seatsOf(after.constituency, after.results) };
  const stored = new Map(before.results.map((result) => [result.id, result]));
  const taken = new Set(before.results.map((result) => result.candidateProfileId));
  const inArea = ballots.byArea.get(constituency.areaId) ?? [];
  const elsewhere = inArea.filter((result) => result.constituencyId !== constituency.id);

  putConstituency(workspace, constituency);
  const results = after.results.map((result) => {
    if (stored.has(result.id)) return result;
    return { ...result, candidateProfileId: profileFor(workspace, ballots, result, elsewhere, taken) };
  });
  for (const result of results.filter((row) => differ('results', stored.get(row.id), row))) {
    if (ballots.parties.get(result.partyId)?.unsaved)
      changes.put('parties', ballots.parties.get(result.partyId));
    refreshProfile(workspace, ballots, result);
    changes.put('results', result);
  }
  const candidacies = ballots.candidacies.get(constituency.areaId) ?? [];
  const contest = { before, after: { constituency, results }, elsewhere, candidacies };
  for (const candidacy of candidacyChanges(workspace, contest)) changes.put('candidacies', candidacy);

  const correction = correctionOf(before, after);
  if (correction) changes.put('corrections', { id: newId(), ...correction, reason, createdAt: now });
  return Boolean(correction);
}
