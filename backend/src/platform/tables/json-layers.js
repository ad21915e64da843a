import { feature as featureOfTopology } from 'topojson-client';
import { LIMITS } from '@election-platform/contract/limits';
import { refuseFile } from './refuse-file.js';

const [QUOTE, BACKSLASH, OPEN, CLOSE] = Buffer.from('"\\{}');

/**
 * A parsed boundary takes several times the room of its text. So each object within the root one is left unparsed
 * among the `parts`, and stands in the `outline` as its position there.
 */
function outlineOf(bytes) {
  const parts = [];
  let outline = '';
  let [depth, from] = [0, 0];
  for (let at = 0; at < bytes.length; at++) {
    if (bytes[at] === QUOTE) {
      while (++at < bytes.length && bytes[at] !== QUOTE) if (bytes[at] === BACKSLASH) at++;
    } else if (bytes[at] === OPEN && ++depth === 2) {
      outline += `${bytes.toString('utf8', from, at)} ${parts.length} `;
      from = at;
    } else if (bytes[at] === CLOSE && depth-- === 2) {
      // A few parts, such as `crs`, are not features.
      if (parts.push([from, at + 1]) > LIMITS.importRows + 10)
        refuseFile('too_many_rows', { limit: LIMITS.importRows });
      from = at + 1;
    }
  }
  return {
    outline: JSON.parse((outline + bytes.toString('utf8', from)).trim()),
    part: (position) => parts[position] && JSON.parse(bytes.toString('utf8', ...parts[position])),
  };
}

function* mapped(items, change) {
  for (const item of items) yield change(item);
}

function topologyLayers(topology) {
  return Object.entries(topology.objects).map(([name, object]) => {
    const shapes = object.geometries ?? [object];
    return {
      name,
      properties: shapes.map(({ id, properties }) => ({ ...(id !== undefined && { id }), ...properties })),
      geometries: mapped(shapes, (shape) => featureOfTopology(topology, shape).geometry),
    };
  });
}

/** The layers of GeoJSON or TopoJSON, given as UTF-8. */
export function jsonLayers(bytes) {
  const { outline, part } = outlineOf(bytes);
  const { type, features, properties, geometry, objects, transform } = outline;
  if (type === 'Topology')
    return topologyLayers({ ...outline, objects: part(objects), transform: part(transform) });
  if (type === 'Feature') return [{ properties: [part(properties)], geometries: [part(geometry)] }];
  return [
    {
      properties: features.map((position) => part(position)?.properties),
      geometries: mapped(features, (position) => part(position)?.geometry),
    },
  ];
}
