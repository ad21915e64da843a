import { electionStatus } from '@election-platform/contract/election-rules';
import { findArea } from '../areas/areas.js';
import { boxesOf } from './boundaries.js';
import { boundariesOf, constituenciesOf } from './queries.js';
import { electionRow, viewOfConstituency, viewOfElection } from './views.js';

/** The row of one election for an area's or any constituency's id, or null. */
export async function constituencyIn(q, electionId, anyId) {
  const area = anyId && (await findArea(q, anyId));
  const row =
    area &&
    (await constituenciesOf(q, electionId).selectAll().where('areaId', '=', area.id).executeTakeFirst());
  return row ? viewOfConstituency(row) : null;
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

const enclosing = (boxes) =>
  ['west', 'south', 'east', 'north'].map((side, index) =>
    boxes.map((box) => box[side]).reduce((a, b) => (index < 2 ? Math.min(a, b) : Math.max(a, b))),
  );

/** The box around a constituency, or a whole election: its boundaries if it has any, or else its stations. */
async function boundsOf(ctx, electionId, constituencyId) {
  const boxes = (await boxesOf(ctx, electionId)).filter(({ id }) => !constituencyId || id === constituencyId);
  if (boxes.length) return enclosing(boxes);
  const box = await ctx.db.read
    .selectFrom('stations')
    .select(({ fn }) => [
      fn.min('lng').as('west'),
      fn.min('lat').as('south'),
      fn.max('lng').as('east'),
      fn.max('lat').as('north'),
    ])
    .where(constituencyId ? 'constituencyId' : 'electionId', '=', constituencyId ?? electionId)
    .executeTakeFirst();
  if (box.west !== null) return enclosing([box]);
  return constituencyId ? boundsOf(ctx, electionId) : null;
}

export async function getMapStart(ctx, _visitor, { electionId, constituencyId }) {
  const q = ctx.db.read;
  const area = constituencyId && (await findArea(q, constituencyId));
  const row = electionId
    ? await electionRow(q, electionId)
    : ((area && (await mappedElection(ctx, area.id))) ?? (await mappedElection(ctx)));
  if (!row) return { election: null, constituency: null, bounds: null };
  const constituency = await constituencyIn(q, row.id, area?.id);
  return {
    election: viewOfElection(row, ctx.clock.now()),
    constituency,
    bounds: await boundsOf(ctx, row.id, constituency?.id),
  };
}
