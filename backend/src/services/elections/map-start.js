import { electionStatus } from '@election-platform/contract/election-rules';
import { boundsAround } from '@election-platform/contract/geo';
import { areaIdsOf } from '../areas/areas.js';
import { boxesOf, geometryOf } from './boundaries.js';
import { boundariesOf, constituenciesOf } from './queries.js';
import { electionRow, viewOfConstituency, viewOfElection } from './views.js';

const firstRacesOf = (q, electionId) => constituenciesOf(q, electionId).where('firstRaceId', 'is', null);

/** Whether an election covers little of the country that the others show, as a by-election does. */
const isPartial = (election, all) =>
  all.some(({ setId, level, size }) => {
    const isComparable = setId === election.setId || level === election.level;
    return size >= election.size * (isComparable ? 2 : 20);
  });

/**
 * Among the elections with something to draw, in this area if one is given: the next, or else the last. One that
 * covers few places is chosen only for those who are about to vote in it.
 */
async function mappedElection({ db, clock }, areaId) {
  const here = (query) => (areaId ? query.where('areaId', '=', areaId) : query).select('constituencies.id');
  const placesOf = (eb) => firstRacesOf(eb, eb.ref('elections.id'));
  const stationsOf = (eb) =>
    placesOf(eb).innerJoin('stations', 'stations.constituencyId', 'constituencies.id');
  const rows = await db.read
    .selectFrom('elections')
    .selectAll()
    .select((eb) => placesOf(eb).select(eb.fn.countAll().as('size')).as('size'))
    .where('schedule', '!=', 'cancelled')
    .where((eb) =>
      eb.or([eb.exists(here(boundariesOf(eb, eb.ref('elections.id')))), eb.exists(here(stationsOf(eb)))]),
    )
    .orderBy('date')
    .execute();
  const whole = rows.filter((row) => !isPartial(row, rows));
  const isNext = (row) => row.schedule === 'scheduled' && electionStatus(row, clock.now()) === 'upcoming';
  return (areaId ? rows : whole).find(isNext) ?? whole.at(-1);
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
  const [areaId] = await areaIdsOf(q, constituencyId ? [constituencyId] : []);
  const row = electionId
    ? await electionRow(q, electionId)
    : ((await mappedElection(ctx, areaId)) ?? (await mappedElection(ctx)));
  if (!row) return { election: null, constituency: null, bounds: null };
  const place =
    areaId && (await firstRacesOf(q, row.id).selectAll().where('areaId', '=', areaId).executeTakeFirst());
  const constituency = place ? viewOfConstituency(place) : null;
  return {
    election: viewOfElection(row, ctx.clock.now()),
    constituency,
    bounds: await boundsOf(ctx, row.id, constituency?.id),
  };
}
