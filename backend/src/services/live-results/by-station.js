import { placeNameOf } from '@election-platform/contract/ballot-rules';
import { placeIdOf } from '@election-platform/contract/election-rules';
import { csvFile, everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { BY_NAME, racesOf, scheduleOf } from '../elections/downloads.js';
import { stationFigures } from '../elections/station-results.js';
import { electionRow } from '../elections/views.js';

// The importer's field names, and its word for spoilt ballots, so that the file loads into another installation.
const COLUMNS =
  'constituency constituencyName office station stationName name party partyShort votes stage schedule';
const SPOILT = 'Spoilt ballots';

function countedStations(q, race) {
  const stations = q
    .selectFrom('stations')
    .select(['id', 'code', 'name', 'sortName'])
    .where('constituencyId', '=', placeIdOf(race));
  return everyItem((paging) =>
    pageOf(stations, paging, BY_NAME, async (rows) => {
      const figures = await stationFigures(
        q,
        race.id,
        rows.map(({ id }) => id),
      );
      return rows.filter(({ id }) => figures.has(id)).map((row) => ({ ...row, ...figures.get(row.id) }));
    }),
  );
}

async function* rowsOf(q, election, races) {
  for await (const race of races) {
    if (!race.stationsReported) continue;
    const { code: constituency, office, stage } = race;
    for await (const { code, name: stationName, votes, spoiltBallots } of countedStations(q, race)) {
      const place = {
        constituency,
        constituencyName: placeNameOf(race),
        office,
        station: code ?? stationName,
        stationName,
        stage,
        schedule: scheduleOf(election, race),
      };
      for (const { id, name, party, partyShort } of race.results)
        if (id in votes) yield { ...place, name, party, partyShort, votes: votes[id] };
      if (spoiltBallots !== null) yield { ...place, name: SPOILT, votes: spoiltBallots };
    }
  }
}

export async function downloadStationResults(ctx, _visitor, { electionId, constituencyId }) {
  const election = await electionRow(ctx.db.read, electionId);
  const rows = rowsOf(ctx.db.read, election, racesOf(ctx, electionId, constituencyId));
  return csvFile(`station-results-${election.date}.csv`, COLUMNS.split(' '), rows);
}
