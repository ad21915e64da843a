import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { refuse } from '../../../platform/refusal.js';
import { latestBoundaries } from '../../official-data/workspace.js';
import { extentOf, holds, positionProblem, SWAPPED } from './geometry.js';
import { constituencyLookup } from './lookup.js';
import { errorText } from '../../../platform/words.js';

function positionOf({ values: { lat = null, lng = null }, geometry, problems }, extent) {
  const point = geometry?.type === 'MultiPoint' ? geometry.coordinates?.[0] : geometry?.coordinates;
  const [x, y] = lat === null && lng === null && Array.isArray(point) ? point : [lng, lat];
  // Files write 0, 0 for a place that nobody has located.
  if (!x && !y) return {};
  if (x === null || y === null) return problems.length ? {} : { problem: errorText('half_a_position') };
  if (!Number.isFinite(x) || !Number.isFinite(y)) return { problem: 'A station’s geometry must be a Point.' };
  return { lng: x, lat: y, problem: positionProblem(x, y, extent) };
}

/** The boundaries of an election's areas: their `extent`, and the constituency at a position. */
export async function boundaryMap(q, workspace) {
  const boundaries = [...(await latestBoundaries(q, workspace, [...workspace.areas.keys()])).values()];
  // Areas that this election contests come first, as another election of the set may have drawn over them.
  const isOwn = ({ constituencyId }) => Number(workspace.constituencies.has(constituencyId));
  boundaries.sort((a, b) => isOwn(b) - isOwn(a));
  return {
    extent: extentOf(boundaries),
    constituencyAt({ lng, lat }) {
      const found = boundaries.find(
        (boundary) =>
          holds(boundary, lng, lat) &&
          booleanPointInPolygon([lng, lat], (boundary.shape ??= JSON.parse(boundary.geometry))),
      );
      return found && workspace.constituencyOn(found.areaId);
    },
  };
}

/** Gives `place(record)`: a station's `constituency`, `lat` and `lng`, or its `problems`. */
export async function stationPlacer(q, { workspace, table, options }) {
  const boundaries = [...(await latestBoundaries(q, workspace, [...workspace.areas.keys()])).values()];
  if (!boundaries.length && !table.present.includes('constituency'))
    refuse('no_boundaries', { field: 'file' });
  const extent = extentOf(boundaries);
  const lookUp = constituencyLookup(workspace, options.matchBy);
  // Areas that this election contests come first, as another election of the set may have drawn over them.
  const isOwn = ({ constituencyId }) => Number(workspace.constituencies.has(constituencyId));
  boundaries.sort((a, b) => isOwn(b) - isOwn(a));
  const boundaryAt = (lng, lat) =>
    boundaries.find(
      (boundary) =>
        holds(boundary, lng, lat) &&
        booleanPointInPolygon([lng, lat], (boundary.shape ??= JSON.parse(boundary.geometry))),
    );

  function byBoundary({ lat, lng }) {
    if (lat === undefined) return { problem: 'Give this station a constituency, or a position inside one.' };
    const boundary = boundaryAt(lng, lat);
    if (boundary) return { constituency: workspace.constituencyOn(boundary.areaId), byBoundary: true };
    return {
      problem: boundaryAt(lat, lng) ? SWAPPED : 'No boundary holds this position. Give its constituency.',
    };
  }

  return (record) => {
    const { problem, ...position } = positionOf(record, extent);
    const problems = [...record.problems, problem].filter(Boolean);
    const named = record.values.constituency;
    if (!named && problems.length) return { problems };
    const found = named ? lookUp(named) : byBoundary(position);
    return { ...position, ...found, problems: found.problem ? [...problems, found.problem] : problems };
  };
}
