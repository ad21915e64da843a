import { sumOf } from '@election-platform/contract/count-rules';
import { countRace } from '@election-platform/contract/election-rules';
import { leadersOf } from '@election-platform/contract/live-rules';
import { chunksOf, findRow, groupBy } from '../../db/rows.js';
import { stationFigures } from '../elections/station-results.js';
import { pageOfList } from '../polling/list-page.js';
import { openScope } from '../polling/scope.js';
import { linesOf, SPOILT } from './settle.js';
import { everyTally } from './tallies.js';

/** The figures that both sides give, and that differ. */
function linesApart(figures, official) {
  const published = new Map(linesOf(official));
  return linesOf(figures)
    .map(([id, team]) => ({ id, team, official: published.get(id) }))
    .filter((line) => line.team != null && line.official != null && line.team !== line.official);
}

async function compareRace({ db }, directory, constituencyId, tallies) {
  const apart = [];
  let compared = 0;
  for (const some of chunksOf(tallies)) {
    const official = await stationFigures(
      db.aside,
      constituencyId,
      some.map(({ stationId }) => stationId),
    );
    compared += official.size;
    const pairs = some.map(({ stationId, figures }) => ({
      stationId,
      lines: linesApart(figures, official.get(stationId)),
    }));
    apart.push(...pairs.filter(({ lines }) => lines.length));
  }
  if (!apart.length) return { compared, items: [] };

  const race = await findRow(db.read, 'constituencies', constituencyId);
  const { name } = race;
  const candidates = await db.read
    .selectFrom('results')
    .select(['id', 'name', 'votes', 'isWinner'])
    .where('constituencyId', '=', constituencyId)
    .execute();
  const items = apart.map(({ stationId, lines }) => ({
    stationId,
    stationName: directory.byId.get(stationId).name,
    stationCode: directory.byId.get(stationId).code,
    constituencyId,
    constituencyName: name,
    size: sumOf(lines.map(({ id, team, official }) => (id === SPOILT ? 0 : Math.abs(team - official)))),
    lines: lines.map(({ id, ...line }) => ({
      name: candidates.find((each) => each.id === id)?.name ?? null,
      ...line,
    })),
  }));
  const size = sumOf(items.map((item) => item.size));
  return {
    compared,
    items,
    race: { id: constituencyId, name, size, winningMargin: leadersOf(countRace(race, candidates)).margin },
  };
}

const largestFirst = (a, b) => b.size - a.size;

export async function listCountDifferences(ctx, user, input) {
  const scope = await openScope(ctx, user, input);
  const counted = [];
  for await (const tally of everyTally(ctx, scope))
    if (tally.outcome === 'counted' && scope.directory.byId.has(tally.stationId)) counted.push(tally);
  const races = [];
  for (const [constituencyId, tallies] of groupBy(counted, 'constituencyId'))
    races.push(await compareRace(ctx, scope.directory, constituencyId, tallies));
  return {
    ...pageOfList(races.flatMap(({ items }) => items).sort(largestFirst), input),
    stationsCompared: sumOf(races.map(({ compared }) => compared)),
    races: races.flatMap(({ race }) => race ?? []).sort(largestFirst),
  };
}
