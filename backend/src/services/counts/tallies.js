import { everyItem } from '../../platform/csv-export.js';
import { pageOf } from '../../platform/paging.js';
import { chunksOf, groupBy } from '../../db/rows.js';
import { stationsOfSeats } from '../polling/scope.js';
import { isWithin, withVisitor } from '../polling/visits.js';
import { reconcile } from './reconcile.js';
import { countsAt } from './records.js';

const ORDER = { by: ['stationId', 'constituencyId'], direction: 'asc' };

const talliesOf = (q, { roundId, race }) =>
  q
    .selectFrom('stationTallies')
    .select(['workId', 'stationId', 'constituencyId', 'outcome', 'figures'])
    .where('roundId', '=', roundId)
    .$if(Boolean(race), (rows) => rows.where('constituencyId', '=', race.id));

const parsed = (rows) => rows.map((row) => ({ ...row, figures: JSON.parse(row.figures) }));

/** Where another branch has also counted, a lead's figures are those of their own branch's counts alone. */
async function withOwnFigures(q, { membership, directory }, tallies) {
  if (membership.manages || !tallies.length) return tallies;
  const visits = await withVisitor(q.selectFrom('visits'))
    .select('workId')
    .where(
      'workId',
      'in',
      tallies.map(({ workId }) => workId),
    )
    .execute();
  const shared = new Set(visits.filter((visit) => !isWithin(membership, visit)).map(({ workId }) => workId));
  const counts = groupBy(await countsAt(q, [...shared]), 'workId');
  return tallies.flatMap((tally) => {
    if (!tally.figures || !shared.has(tally.workId)) return tally;
    const own = counts
      .get(tally.workId)
      .filter((count) => count.constituencyId === tally.constituencyId && isWithin(membership, count));
    const { outcome, figures } = reconcile(own, directory.byId.get(tally.stationId).booths);
    return outcome ? { ...tally, outcome, figures } : [];
  });
}

/** What the counts come to at these stations, for the scope's race or for all, as far as its reader may know. */
export async function talliesAt({ db }, scope, stationIds) {
  const tallies = [];
  for (const ids of chunksOf(stationIds, 1000)) {
    const rows = await talliesOf(db.aside, scope).where('stationId', 'in', ids).execute();
    tallies.push(...(await withOwnFigures(db.aside, scope, parsed(rows))));
  }
  return tallies;
}

/** The same for every station of the scope, a few hundred at a time. */
export async function* everyTally(ctx, scope) {
  const at = (stations = []) =>
    talliesAt(
      ctx,
      scope,
      stations.map(({ id }) => id),
    );
  if (scope.seats) yield* await at(await stationsOfSeats(ctx, scope));
  else if (scope.race) yield* await at(scope.directory.byPlace.get(scope.placeId));
  else yield* everyItem((page) => pageOf(talliesOf(ctx.db.read, scope), page, ORDER, parsed));
}
