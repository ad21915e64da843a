import { countRace, placeIdOf } from '@election-platform/contract/election-rules';
import { isoTime } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { candidatesIn } from './candidates.js';
import { correctionsOf } from './corrections.js';
import { changeOf, previousRace } from './previous-race.js';
import { anyRow, countRows } from './queries.js';
import { racesBeside } from './station-results.js';
import { constituencyRow, electionRow, viewOfConstituency, viewOfElection } from './views.js';

function atStations({ stationsReported, stationSpoilt }, results) {
  if (!stationsReported) return null;
  const sum = (field) => results.reduce((total, result) => total + result[field], 0);
  const votes = sum('stationVotes');
  return {
    stations: stationsReported,
    votes,
    spoiltBallots: stationSpoilt,
    votesElsewhere: sum('votes') - votes,
  };
}

export async function getResults(ctx, _visitor, { constituencyId }) {
  const q = ctx.db.read;
  const row = await constituencyRow(q, constituencyId);
  const { stage, stationsCounted, otherVotes } = row;
  const election = viewOfElection(await electionRow(q, row.electionId), ctx.clock.now());
  const wasHeld =
    election.status === 'past' && [election, row].every(({ schedule }) => schedule === 'scheduled');
  const race = countRace(row, await candidatesIn(ctx, [row]), wasHeld);
  const previous = await previousRace(ctx, row, election, race.results);
  const earlier = (stage === 'final' && previous?.results) || [];
  const inPlace = (table) => q.selectFrom(table).where('constituencyId', '=', placeIdOf(row));
  return {
    election,
    constituency: viewOfConstituency(row),
    ...{ stage, stationsCounted, otherVotes, figuresAt: isoTime(row.figuresAt) },
    ...race,
    results: race.results.map((result) => ({ ...result, change: changeOf(result, race.results, earlier) })),
    atStations: atStations(row, race.results),
    previous: previous?.view ?? null,
    corrections: await correctionsOf(q, constituencyId),
    otherRaces: (await racesBeside(q, row)).filter(({ id }) => id !== row.id).map(viewOfConstituency),
    stationCount: await countRows(inPlace('stations')),
    hasBoundary: await anyRow(inPlace('boundaries')),
    hasSteps: await anyRow(q.selectFrom('countSteps').where('constituencyId', '=', constituencyId)),
  };
}

export async function listCountSteps({ db }, _visitor, { constituencyId, ...paging }) {
  await constituencyRow(db.read, constituencyId);
  const steps = db.read
    .selectFrom('countSteps')
    .select(['id', 'stationsCounted', 'votes', 'createdAt'])
    .where('constituencyId', '=', constituencyId);
  return pageOf(steps, paging, { by: ['createdAt', 'id'] }, (rows) =>
    rows.map((step) => ({ ...step, votes: JSON.parse(step.votes), createdAt: isoTime(step.createdAt) })),
  );
}
