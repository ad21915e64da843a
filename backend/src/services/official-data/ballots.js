import { kindOfLine } from '@election-platform/contract/ballot-rules';
import { fold } from '@election-platform/contract/text';
import { groupBy, newId } from '../../db/rows.js';
import { differ } from './changes.js';
import { isCorrection, snapshotOf } from './corrections.js';
import { hasFigures, isSamePerson, seatsOf, winnersOf } from './figures.js';
import { candidacyChanges } from './offices.js';
import { resolveParties } from './parties.js';
import { resultsOfSet } from './set-results.js';
import { putConstituency } from './workspace.js';

/** Who stood where in the elections that share the workspace's areas. `lines` name parties. */
export async function readContests(q, workspace, lines = []) {
  const {
    election: { setId },
    areaId,
  } = workspace;
  const inArea = (query) => (areaId ? query.where('areaId', '=', areaId) : query);
  const results = await inArea(resultsOfSet(q, setId)).execute();
  const areaIds = q.selectFrom('areas').select('id').where('setId', '=', setId);
  const candidacies = await inArea(
    q.selectFrom('candidacies').selectAll().where('areaId', 'in', areaIds),
  ).execute();
  const parties = await q.selectFrom('parties').selectAll().orderBy('id').execute();
  const used = resultsOfSet(q, setId).clearSelect().clearOrderBy().select('results.partyId').distinct();
  const usedIds = (areaId && lines.length ? await used.execute() : results).map(({ partyId }) => partyId);
  const partyOf = resolveParties(parties, new Set(usedIds), lines);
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

// "None of the above" and a party's list are on the ballot, but are nobody.
const isPerson = ({ name }, party) =>
  kindOfLine(name, party?.name) === 'candidate' && ![party?.name, party?.shortName].includes(name);

function profileFor({ changes, now }, ballots, result, elsewhere, taken) {
  const { candidateCode, name, partyId } = result;
  if (!isPerson(result, ballots.parties.get(partyId))) return null;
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

const talliesOf = ({ constituency: { stage, stationsCounted, otherVotes }, results }) =>
  [stage, stationsCounted, otherVotes]
    .concat(
      results
        .filter((result) => hasFigures([result]))
        .map(({ id, votes, stationVotes, isWinner }) => [id, votes, stationVotes, isWinner].join())
        .sort(),
    )
    .join();

/** A race with what follows from its ballot: seats, stage, and when it moved or was declared. */
function settled({ now }, before, { constituency, results }) {
  const race = {
    ...constituency,
    seats: seatsOf(constituency, results),
    stage: hasFigures(results) ? (constituency.stage ?? 'final') : null,
    declaredAt: winnersOf(results).length ? (constituency.declaredAt ?? now) : null,
  };
  const hasMoved = talliesOf(before) !== talliesOf({ constituency: race, results });
  return { constituency: hasMoved ? { ...race, figuresAt: now } : race, hasMoved };
}

function isRecountOfAnnulled(before, after) {
  const votesOf = (results) =>
    results
      .map(({ id, votes }) => [id, votes].join())
      .sort()
      .join();
  return before.some(({ annulledWin }) => annulledWin) && votesOf(before) !== votesOf(after);
}

function recordMove({ changes, moved, now }, before, { constituency, results }) {
  const { id: constituencyId, stage, stationsCounted, declaredAt } = constituency;
  moved.changed.push(constituencyId);
  if (declaredAt && !before.constituency.declaredAt) moved.declared.push(constituencyId);
  if (isRecountOfAnnulled(before.results, results)) moved.recounted.push(constituencyId);
  if (stage !== 'provisional') return;
  const votes = JSON.stringify(Object.fromEntries(results.map((result) => [result.id, result.votes])));
  changes.put('countSteps', { id: newId(), constituencyId, stationsCounted, votes, createdAt: now });
}

/** Plans what turns one race and its ballot from `before` into `after`. Gives whether that is a correction. */
export function putContest(workspace, ballots, { before, after, reason }) {
  const { changes, now } = workspace;
  const { constituency, hasMoved } = settled(workspace, before, after);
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
  const planned = { ...after, constituency, results };
  const { areaId, office } = constituency;
  const candidacies = ballots.candidacies.get(areaId) ?? [];
  const altered = candidacyChanges(workspace, { before, after: planned, elsewhere, candidacies });
  for (const candidacy of altered) changes.put('candidacies', candidacy);
  // The area's other races in the same file must see this one as planned.
  const { date } = workspace.election;
  ballots.byArea.set(areaId, [
    ...elsewhere,
    ...results.map((result) => ({ ...result, areaId, office, date })),
  ]);
  ballots.candidacies.set(areaId, [...candidacies, ...altered]);

  if (hasMoved) recordMove(workspace, before, planned);
  if (!isCorrection(before, planned)) return false;
  const [previous, corrected] = [before, planned].map((contest) => snapshotOf(contest, ballots.parties));
  changes.put('corrections', {
    id: newId(),
    constituencyId: constituency.id,
    previous,
    corrected,
    reason,
    createdAt: now,
  });
  return true;
}
