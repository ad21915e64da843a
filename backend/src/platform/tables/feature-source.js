import { LIMITS } from '@election-platform/contract/limits';
import { refuseFile } from './refuse-file.js';

const LAYER = 'Layer';

/**
 * A boundary file as a table: a feature is a row, counted from 1, and its properties are the columns. A layer is
 * `{ name, properties, geometries }`: a list with an entry for each feature, and an iterable that keeps step with it,
 * so that only one geometry is in memory at a time. Several layers become one table, with a column that names them.
 */
export function featureSource(allLayers) {
  const layers = allLayers.filter(({ properties }) => properties.length);
  const total = layers.reduce((sum, { properties }) => sum + properties.length, 0);
  if (total > LIMITS.importRows) refuseFile('too_many_rows', { limit: LIMITS.importRows });
  const names = new Set();
  for (const { properties } of layers) {
    for (const values of properties) for (const name of Object.keys(values ?? {})) names.add(name);
  }
  const columns = [...names];
  const isLayered = layers.length > 1;

  function* rows() {
    let row = 0;
    for (const { name, properties, geometries } of layers) {
      const next = properties.values();
      for (const geometry of geometries) {
        const { value: values } = next.next();
        const cells = columns.map((column) => values?.[column]);
        yield { row: ++row, cells: isLayered ? [...cells, name] : cells, geometry: geometry ?? null };
      }
    }
  }
  const note = { key: 'severalLayers', names: layers.map(({ name }) => name), column: LAYER };
  const headers = isLayered ? [...columns, LAYER] : columns;
  return { format: 'geojson', headers, total, rows: rows(), notes: isLayered ? [note] : [] };
}
