import { estimateShare, sumOf, validVotes } from '@election-platform/contract/count-rules';
import { groupBy } from '../../db/rows.js';
import { candidatesIn } from '../elections/candidates.js';
import { sampledIds } from '../polling/samples.js';
import { JOINED_IDS, keyOfSeats, openScope, splitIds, stationsOfSeats } from '../polling/scope.js';
import { summariseBranch, summariseSlices } from '../polling/slices.js';
import { addLines, SPOILT } from './settle.js';
import { talliesAt } from './tallies.js';

const noOutcomes = () => ({ counted: 0, partial: 0, questioned: 0, disputed: 0 });

/** Votes for different offices cannot be added, so a whole election means each area's first race. */
const isWanted = ({ race, directory }, { constituencyId }) =>
  race ? race.id === constituencyId : directory.byPlace.has(constituencyId);

/** How many stations of each race have each outcome, apart from those that the authority has `withdrawn`. */
const outcomesByRace = (ctx, scope) =>
  summariseSlices(ctx, scope, 'stationTallies', async (rows) => {
    const by = ['constituencyId', 'outcome'];
    return (
      await rows
        .select([...by, JOINED_IDS])
        .groupBy(by)
        .execute()
    ).map((group) => {
      const ids = splitIds(group);
      const withdrawn = ids.filter((id) => !scope.directory.byId.has(id));
      return {
        constituencyId: group.constituencyId,
        outcome: group.outcome,
        stations: ids.length - withdrawn.length,
        withdrawn,
      };
    });
  });

/** The whole team's sums are kept as counts arrive, so they cost the same however many there are. */
async function sumOfTeam(ctx, scope) {
  const { roundId, race, directory } = scope;
  const wanted = (rows) => rows.filter((row) => isWanted(scope, row));
  const groups = wanted(await outcomesByRace(ctx, scope));
  const running = await ctx.db.read
    .selectFrom('runningTotals')
    .select(['constituencyId', 'figure', 'total'])
    .where((eb) => eb.and({ roundId, ...(race && { constituencyId: race.id }) }))
    .execute();
  const totals = new Map();
  for (const { figure, total } of wanted(running)) totals.set(figure, (totals.get(figure) ?? 0) + total);
  const outcomes = noOutcomes();
  for (const { outcome, stations } of groups) outcomes[outcome] += stations;
  const withdrawn = groups.flatMap((group) => group.withdrawn);
  for (const tally of await talliesAt(ctx, scope, withdrawn))
    if (isWanted(scope, tally)) addLines(totals, tally.figures, -1);
  const raceIds = groups.map(({ constituencyId }) => constituencyId);
  const placeIds = new Set([...scope.placeIds, ...raceIds]);
  return {
    totals,
    outcomes,
    raceIds,
    stationCount: sumOf([...placeIds].map((id) => directory.byPlace.get(id)?.length)),
  };
}

const isInPlace =
  ({ directory, placeId }) =>
  (id) =>
    directory.byId.has(id) && (!placeId || directory.byId.get(id).constituencyId === placeId);

async function sumOfStations(ctx, scope, stations) {
  const tallies = await talliesAt(
    ctx,
    scope,
    stations.map(({ id }) => id),
  );
  const [totals, outcomes, raceIds] = [new Map(), noOutcomes(), new Set()];
  for (const { outcome, figures, constituencyId } of tallies.filter((tally) => isWanted(scope, tally))) {
    outcomes[outcome] += 1;
    addLines(totals, figures);
    raceIds.add(constituencyId);
  }
  return { totals, outcomes, raceIds };
}

async function sumOfBranch(ctx, scope) {
  const { placeId, race, membership } = scope;
  const stations = (await stationsOfSeats(ctx, scope)).filter(
    ({ constituencyId }) => !placeId || constituencyId === placeId,
  );
  const key = `totals ${keyOfSeats(scope)} ${race?.id} as read by ${membership.branch.path}`;
  const parts = await summariseBranch(ctx, scope, key, stations, (some) => sumOfStations(ctx, scope, some));
  const [totals, outcomes] = [new Map(), noOutcomes()];
  for (const part of parts) {
    for (const [figure, total] of part.totals) totals.set(figure, (totals.get(figure) ?? 0) + total);
    for (const outcome of Object.keys(outcomes)) outcomes[outcome] += part.outcomes[outcome];
  }
  return {
    totals,
    outcomes,
    raceIds: parts.flatMap(({ raceIds }) => [...raceIds]),
    stationCount: stations.length,
  };
}

/** The counted stations of the sample. A branch was not drawn at random, so it has none. */
async function sampleIn(ctx, scope) {
  const { deployment, placeId, seats } = scope;
  if (seats || !deployment.sample) return null;
  const ids = [...(await sampledIds(ctx.db.read, deployment))].filter(isInPlace(scope));
  if (!ids.length) return null;
  const { frame } = JSON.parse(deployment.sample);
  const tallies = (await talliesAt(ctx, scope, ids)).filter(
    (tally) => tally.outcome === 'counted' && isWanted(scope, tally),
  );
  return {
    size: ids.length,
    sheets: tallies.map(({ figures }) => figures),
    drawnFrom: placeId ? frame[placeId] : sumOf(Object.values(frame)),
  };
}

/** Gives a function from a line's id to its share of the sample, with the margin of error. */
function estimator({ sheets, drawnFrom }, candidates) {
  const lineOf = new Map(candidates.map(({ id, lineId }) => [id, lineId]));
  const stations = sheets.map((sheet) => {
    const byLine = new Map();
    for (const [id, votes] of Object.entries(sheet.votes))
      byLine.set(lineOf.get(id), (byLine.get(lineOf.get(id)) ?? 0) + votes);
    return { byLine, valid: validVotes(sheet) };
  });
  return (lineId) =>
    estimateShare(
      stations.map(({ byLine, valid }) => [byLine.get(lineId) ?? 0, valid]),
      drawnFrom,
    );
}

export async function getCountTotals(ctx, user, input) {
  const scope = await openScope(ctx, user, input);
  const { race, deployment } = scope;
  const [{ totals, outcomes, raceIds, stationCount }, sample] = await Promise.all([
    (scope.seats ? sumOfBranch : sumOfTeam)(ctx, scope),
    sampleIn(ctx, scope),
  ]);
  const races = race
    ? [race]
    : [...new Set(raceIds)].map((id) => ({ id, electionId: deployment.electionId }));
  const byParty = races.length > 1;
  const candidates = (await candidatesIn(ctx, races)).map((each) => ({
    ...each,
    lineId: (byParty && each.partyId) || each.id,
  }));
  const votesOf = (some) => sumOf(some.map(({ id }) => totals.get(id)));
  const totalVotes = votesOf(candidates);
  const estimateOf = sample && estimator(sample, candidates);
  const results = [...groupBy(candidates, 'lineId')].map(([id, members]) => {
    const [{ name, party, partyId, colour }] = members;
    const votes = votesOf(members);
    const names = id === partyId ? { name: party, party: null } : { name, party };
    return {
      id,
      ...names,
      colour,
      votes,
      share: totalVotes ? votes / totalVotes : null,
      estimate: sample && estimateOf(id),
    };
  });
  return {
    unofficial: true,
    stationCount,
    stationsCounted: outcomes.counted,
    stationsPartial: outcomes.partial,
    stationsQuestioned: outcomes.questioned,
    stationsDisputed: outcomes.disputed,
    totalVotes,
    spoiltBallots: totals.get(SPOILT) ?? 0,
    sample: sample && { size: sample.size, counted: sample.sheets.length },
    results: results.sort((a, b) => b.votes - a.votes),
  };
}
