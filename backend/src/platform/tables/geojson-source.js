import { LIMITS } from '@election-platform/contract/limits';
import { refuse } from '../refusal.js';

// A feature, its properties and its geometry.
const MOST_OBJECTS = 3 * LIMITS.importRows + 10;

// Counted before parsing, since millions of empty features fit in a small file but not in memory.
function refuseTooMany(text) {
  let objects = 0;
  for (let at = text.indexOf('{'); at >= 0; at = text.indexOf('{', at + 1)) {
    if (++objects > MOST_OBJECTS)
      refuse('too_many_rows', { field: 'file', values: { limit: LIMITS.importRows.toLocaleString('en') } });
  }
}

function featuresOf(text) {
  refuseTooMany(text);
  try {
    const document = JSON.parse(text);
    if (document.type === 'Feature') return [document];
    if (Array.isArray(document.features)) return document.features;
  } catch {
    // Refused below.
  }
  return refuse('not_geojson', { field: 'file' });
}

/** A feature is a row, counted from 1, and its properties are the columns. */
export function geojsonSource(text) {
  const features = featuresOf(text);
  const headers = [...new Set(features.flatMap((feature) => Object.keys(feature?.properties ?? {})))];
  function* rows() {
    for (const [index, feature] of features.entries()) {
      const cells = headers.map((header) => feature?.properties?.[header]);
      yield { row: index + 1, cells, geometry: feature?.geometry ?? null };
    }
  }
  return { format: 'geojson', headers, total: features.length, rows: rows() };
}
