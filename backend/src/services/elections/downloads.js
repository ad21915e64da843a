import { Readable } from 'node:stream';
import { placeNameOf } from '@election-platform/contract/ballot-rules';
import { countRace } from '@election-platform/contract/election-rules';
import { groupBy } from '../../db/rows.js';
import { csvFile, everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { geometryOf } from './boundaries.js';
import { candidatesIn } from './candidates.js';
import { constituenciesOf } from './queries.js';
import { electionRow } from './views.js';

export const BY_NAME = { by: ['sortName', 'id'], direction: 'asc' };
// The headers are the importer's field names, so that a download loads into another installation as it is.
const RESULT_COLUMNS =
  'constituency constituencyName name party partyShort votes share rank isWinner registeredVoters ballotsCast spoiltBallots seats turnout office otherVotes stage stationsCounted schedule';
const STATION_COLUMNS =
  'constituency constituencyName code name address lat lng booths opens closes accessibility';

export function racesOf(ctx, electionId, constituencyId) {
  const constituencies = constituenciesOf(ctx.db.read, electionId)
    .selectAll()
    .$if(Boolean(constituencyId), (query) => query.where('id', '=', constituencyId));
  return everyItem((paging) =>
    pageOf(constituencies, paging, BY_NAME, async (rows) => {
      const candidates = groupBy(await candidatesIn(ctx, rows), 'constituencyId');
      return rows.map((row) => ({ ...row, ...countRace(row, candidates.get(row.id) ?? [], false) }));
    }),
  );
}

export const scheduleOf = (election, race) => (election.schedule === 'scheduled' ? race : election).schedule;

async function* resultRows(election, races) {
  for await (const race of races) {
    yield* race.results.map((result) => ({
      ...race,
      ...result,
      constituency: race.code,
      constituencyName: placeNameOf(race),
      schedule: scheduleOf(election, race),
    }));
  }
}

async function* stationRows(q, electionId) {
  const constituencies = constituenciesOf(q, electionId).select(['id', 'code', 'name', 'sortName']);
  for await (const { id, code, name } of everyItem((paging) => pageOf(constituencies, paging, BY_NAME))) {
    const stations = q.selectFrom('stations').selectAll().where('constituencyId', '=', id);
    for await (const station of everyItem((paging) => pageOf(stations, paging, BY_NAME))) {
      yield { ...station, constituency: code, constituencyName: name };
    }
  }
}

async function* featureCollection(q, races) {
  let separator = '';
  yield '{"type":"FeatureCollection","features":[';
  for await (const race of races) {
    const { id, code, registeredVoters, seats, turnout, stage, results } = race;
    if (race.firstRaceId) continue;
    const winners = results.filter(({ isWinner }) => isWinner);
    const named = (field) => winners.map((winner) => winner[field] ?? '').join('; ') || null;
    const properties = {
      code,
      name: placeNameOf(race),
      registeredVoters,
      seats,
      turnout,
      stage,
      winner: named('name'),
      winnerParty: named('party'),
    };
    yield `${separator}\n${JSON.stringify({ type: 'Feature', properties, geometry: await geometryOf(q, id) })}`;
    separator = ',';
  }
  yield '\n]}\n';
}

export async function downloadResults(ctx, _visitor, { electionId, constituencyId }) {
  const election = await electionRow(ctx.db.read, electionId);
  return csvFile(
    `results-${election.date}.csv`,
    RESULT_COLUMNS.split(' '),
    resultRows(election, racesOf(ctx, electionId, constituencyId)),
  );
}

export async function downloadStations({ db }, _visitor, { electionId }) {
  const { date } = await electionRow(db.read, electionId);
  return csvFile(`stations-${date}.csv`, STATION_COLUMNS.split(' '), stationRows(db.read, electionId));
}

export async function downloadBoundaries(ctx, _visitor, { electionId }) {
  const { date } = await electionRow(ctx.db.read, electionId);
  return {
    name: `boundaries-${date}.geojson`,
    body: Readable.from(featureCollection(ctx.db.read, racesOf(ctx, electionId))),
  };
}
