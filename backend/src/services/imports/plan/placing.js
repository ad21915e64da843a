import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { extentOf, holds } from '@election-platform/contract/geo';
import { errors } from '@election-platform/contract/errors';
import { refuse } from '../../../platform/refusal.js';
import { checkedPosition } from '../../official-data/station-rules.js';
import { latestBoundaries } from '../../official-data/workspace.js';
import { constituencyLookup } from './lookup.js';

/** The boundaries of an election's areas: their `extent`, each one's box, and the constituency at a position. */
export async function boundaryMap(q, workspace) {
  const byArea = await latestBoundaries(q, workspace, [...workspace.areas.keys()]);
  // Areas that this election contests come first, as another election of the set may have drawn over them.
  const isOwn = ({ constituencyId }) => Number(workspace.constituencies.has(constituencyId));
  const boundaries = [...byArea.values()].sort((a, b) => isOwn(b) - isOwn(a));
  return {
    extent: extentOf(boundaries),
    boxOf: ({ areaId }) => byArea.get(areaId),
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

function positionOf({ values: { lat = null, lng = null }, geometry, problems }, extent, t) {
  const point = geometry?.type === 'MultiPoint' ? geometry.coordinates?.[0] : geometry?.coordinates;
  const isDrawn = lat === null && lng === null && Array.isArray(point);
  if (isDrawn && point.some((value) => value !== null && !Number.isFinite(value)))
    return { problem: t('stations:import.notAPoint') };
  const { fault, ...position } = checkedPosition(
    isDrawn ? { lng: point[0], lat: point[1] } : { lat, lng },
    extent,
  );
  // A cell that could not be read has been reported already.
  return !fault || (fault === 'half_a_position' && problems.length)
    ? position
    : { problem: t(errors[fault].key) };
}

/** Gives `place(record)`: a station's `constituency`, `lat` and `lng`, or its `problems`. */
export function stationPlacer({ workspace, table, options, t }, { extent, constituencyAt }) {
  if (!extent && !table.present.includes('constituency')) refuse('no_boundaries', { field: 'file' });
  const lookUp = constituencyLookup(workspace, options.matchBy, t);

  function byBoundary({ lat, lng }) {
    if (lat === null) return { problem: t('stations:import.stationNowhere') };
    const constituency = constituencyAt({ lng, lat });
    if (constituency) return { constituency, byBoundary: true };
    const isSwapped = constituencyAt({ lng: lat, lat: lng });
    return { problem: t(isSwapped ? 'stations:errors.position_swapped' : 'stations:import.outside') };
  }

  return (record) => {
    const { problem, ...position } = positionOf(record, extent, t);
    const problems = [...record.problems, problem].filter(Boolean);
    const named = record.values.constituency;
    if (!named && problems.length) return { problems };
    const found = named ? lookUp(named) : byBoundary(position);
    return { ...position, ...found, problems: found.problem ? [...problems, found.problem] : problems };
  };
}
