import { refuse } from '../refusal.js';

function featuresOf(text) {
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
