import { everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { chunksOf } from '../../db/rows.js';
import { stationIdsOfSeats } from '../polling/scope.js';

const ORDER = { by: ['stationId', 'constituencyId'], direction: 'asc' };

const talliesOf = (q, { roundId, race }) =>
  q
    .selectFrom('stationTallies')
    .select(['stationId', 'constituencyId', 'outcome', 'figures'])
    .where('roundId', '=', roundId)
    .$if(Boolean(race), (rows) => rows.where('constituencyId', '=', race.id));

const parsed = (rows) => rows.map((row) => ({ ...row, figures: JSON.parse(row.figures) }));

/** What the counts come to at these stations, for the scope's race or for all. */
export async function talliesAt({ db }, scope, stationIds) {
  const tallies = [];
  for (const ids of chunksOf(stationIds, 1000))
    tallies.push(...parsed(await talliesOf(db.aside, scope).where('stationId', 'in', ids).execute()));
  return tallies;
}

/** The same for every station of the scope, a few hundred at a time. */
export async function* everyTally(ctx, scope) {
  if (scope.seats) yield* await talliesAt(ctx, scope, await stationIdsOfSeats(ctx, scope));
  else if (scope.race)
    yield* await talliesAt(ctx, scope, scope.directory.byPlace.get(scope.placeId)?.map(({ id }) => id) ?? []);
  else yield* everyItem((page) => pageOf(talliesOf(ctx.db.read, scope), page, ORDER, parsed));
}
