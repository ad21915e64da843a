import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { boundariesOf, keep } from './queries.js';
import { constituencyRow, electionRow, viewOfConstituency } from './views.js';

const BYTES_PER_POINT = 80;

export function boxesOf(ctx, electionId) {
  const boxes = boundariesOf(ctx.db.read, electionId)
    .select(['id', 'west', 'south', 'east', 'north'])
    .orderBy('id');
  return keep(
    ctx,
    `boxes:${electionId}`,
    ({ length }) => 100 + length * 200,
    () => boxes.execute(),
    ['boundaries'],
  );
}

export async function geometryOf(q, constituencyId) {
  const row = await q
    .selectFrom('boundaries')
    .select('geometry')
    .where('constituencyId', '=', constituencyId)
    .executeTakeFirst();
  return row ? JSON.parse(row.geometry) : null;
}

export async function locateConstituency(ctx, _visitor, { electionId, lat, lng }) {
  await electionRow(ctx.db.read, electionId);
  const size = (geometry) => 100 + (geometry?.coordinates.flat(2).length ?? 0) * BYTES_PER_POINT;
  for (const { id, west, south, east, north } of await boxesOf(ctx, electionId)) {
    if (lng < west || lng > east || lat < south || lat > north) continue;
    const geometry = await keep(ctx, `geometry:${id}`, size, () => geometryOf(ctx.db.read, id), [
      'boundaries',
    ]);
    if (geometry && booleanPointInPolygon([lng, lat], geometry)) {
      return { constituency: viewOfConstituency(await constituencyRow(ctx.db.read, id)) };
    }
  }
  return { constituency: null };
}

export async function getBoundary({ db }, _visitor, { constituencyId }) {
  const properties = viewOfConstituency(await constituencyRow(db.read, constituencyId));
  return { type: 'Feature', properties, geometry: await geometryOf(db.read, constituencyId) };
}
