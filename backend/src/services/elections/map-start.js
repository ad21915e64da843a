import { electionStatus } from '@election-platform/contract/election-rules';
import { boundsAround } from '@election-platform/contract/geo';
import { boxesOf, geometryOf } from './boundaries.js';
import { boundariesOf, constituenciesOf } from './queries.js';
import { electionRow, viewOfConstituency, viewOfElection } from './views.js';

/** The areas that these ids of areas or constituencies stand for, in their order. */
export async function areaIdsOf(q, ids) {
  if (!ids.length) return [];
  const rows = await q.selectFrom('constituencies').select(['id', 'areaId']).where('id', 'in', ids).execute();
  return ids.map((id) => rows.find((row) => row.id === id)?.areaId ?? id);
}

/** An election's constituency in the first of these areas that has one, or null. */
export async function constituencyIn(q, electionId, areaIds) {
  if (!areaIds.length) return null;
  const rows = await constituenciesOf(q, electionId).selectAll().where('areaId', 'in', areaIds).execute();
  const [first] = rows.sort((a, b) => areaIds.indexOf(a.areaId) - areaIds.indexOf(b.areaId));
  return first ? viewOfConstituency(first) : null;
}

/** Among the elections with something to draw, in this area if one is given: the next, or else the last. */
async function mappedElection({ db, clock }, areaId) {
  const here = (query) => (areaId ? query.where('areaId', '=', areaId) : query).select('constituencies.id');
  const stationsOf = (eb) =>
    constituenciesOf(eb, eb.ref('elections.id')).innerJoin(
      'stations',
      'stations.constituencyId',
      'constituencies.id',
    );
  const rows = await db.read
    .selectFrom('elections')
    .selectAll()
    .where('schedule', '!=', 'cancelled')
    .where((eb) =>
      eb.or([eb.exists(here(boundariesOf(eb, eb.ref('elections.id')))), eb.exists(here(stationsOf(eb)))]),
    )
    .orderBy('date')
    .execute();
  return rows.find((row) => electionStatus(row, clock.now()) === 'upcoming') ?? rows.at(-1);
}

// The stored box of a boundary cut at the 180th meridian spans the globe, so there its own points are needed.
async function cornersOf(q, { id, west, south, east, north }) {
  if (east - west > 180) {
    const { type, coordinates } = await geometryOf(q, id);
    return coordinates.flat(type === 'Polygon' ? 1 : 2);
  }
  return [
    [west, south],
    [east, north],
  ];
}

/** A box around the stations of each hemisphere, east and west. */
function stationBoxes(q, within) {
  return q
    .selectFrom('stations')
    .select(({ fn }) => [
      fn.min('lng').as('west'),
      fn.min('lat').as('south'),
      fn.max('lng').as('east'),
      fn.max('lat').as('north'),
    ])
    .where((eb) => eb.and(within))
    .where('lng', 'is not', null)
    .groupBy((eb) => eb('lng', '<', eb.lit(0)))
    .execute();
}

/** The box around a constituency, or a whole election: its boundaries if it has any, or else its stations. */
async function boundsOf(ctx, electionId, constituencyId) {
  const q = ctx.db.read;
  const drawn = (await boxesOf(ctx, electionId)).filter(({ id }) => !constituencyId || id === constituencyId);
  const boxes = drawn.length
    ? drawn
    : await (constituencyId
        ? stationBoxes(q, { constituencyId })
        : stationBoxes(ctx.db.aside, { electionId }));
  const corners = await Promise.all(boxes.map((box) => cornersOf(q, box)));
  return boundsAround(corners.flat()) ?? (constituencyId ? boundsOf(ctx, electionId) : null);
}

export async function getMapStart(ctx, _visitor, { electionId, constituencyId }) {
  const q = ctx.db.read;
  const areaIds = await areaIdsOf(q, constituencyId ? [constituencyId] : []);
  const row = electionId
    ? await electionRow(q, electionId)
    : ((await mappedElection(ctx, areaIds[0])) ?? (await mappedElection(ctx)));
  if (!row) return { election: null, constituency: null, bounds: null };
  const constituency = await constituencyIn(q, row.id, areaIds);
  return {
    election: viewOfElection(row, ctx.clock.now()),
    constituency,
    bounds: await boundsOf(ctx, row.id, constituency?.id),
  };
}
