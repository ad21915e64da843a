import { TOPICS } from '@election-platform/contract/guide-rules';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

const TEXT = {
  uuid: randomUUID,
  'date-time': () => '2030-05-01T10:00:00.000Z',
  date: () => '2030-05-01',
  uri: () => 'https://example.org/',
};

// Fields whose schema says only "text" or "anything", but which screens read as something narrower.
const NAMED = [
  [/^(opens|closes)$/, '08:00'],
  [/^timeZone$/, 'UTC'],
  [/^currency$/, 'EUR'],
  [/^fee$/, '12.50'],
  [/(At|Time)$/, TEXT['date-time']()],
  [/^date$|On$/, TEXT.date()],
  [/Urls?$|^url$/, `/api/media/${randomUUID()}`],
];

const RING = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
];
const WHOLE = {
  nextCursor: null,
  pins: [[1, 1, 1]],
  geometry: { type: 'Polygon', coordinates: [RING] },
  topology: {
    type: 'Topology',
    arcs: [RING],
    objects: { areas: { type: 'GeometryCollection', geometries: [{ type: 'Polygon', arcs: [[0]] }] } },
  },
};

// Lists that the server always sends whole.
const LENGTHS = { weeks: 2, parts: TOPICS.length };

const itemsOf = ({ prefixItems, items = {}, minItems }, name) =>
  prefixItems ?? Array(LENGTHS[name] ?? (minItems || 1)).fill(items);

const propertiesOf = ({ properties, propertyNames, additionalProperties }) =>
  properties
    ? Object.entries(properties)
    : (propertyNames?.enum ?? []).map((key) => [key, additionalProperties]);

function sample(schema, name = '', place = 0) {
  if (name in WHOLE) return WHOLE[name];
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[place % schema.enum.length];
  if (schema.anyOf ?? schema.oneOf) return sample((schema.anyOf ?? schema.oneOf)[0], name);
  if (schema.allOf && !schema.type) return Object.assign({}, ...schema.allOf.map((part) => sample(part)));

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(propertiesOf(schema).map(([key, part]) => [key, sample(part, key, place)]));
    case 'array':
      return itemsOf(schema, name)
        .map((part, index) => sample(part, name, index))
        .filter((item) => item !== null);
    case 'string':
      return (
        TEXT[schema.format]?.() ?? NAMED.find(([pattern]) => pattern.test(name))?.[1] ?? `Fictional ${name}`
      );
    case 'integer':
    case 'number':
      return 1;
    case 'boolean':
      return !/suspended|hidden|removed/i.test(name);
    default:
      return null;
  }
}

const jsonSchemaOf = (schema) => z.toJSONSchema(schema, { unrepresentable: 'any' });

/** A reply of the shape that the contract promises, with every list and optional field filled in. */
export const fixtureFor = (schema) => sample(jsonSchemaOf(schema));

export const NEWER_VALUE = 'added_later';

// A list keeps its known item beside the new one, so that what only a known value opens is still reached.
function fromNewerServer(schema, value) {
  if (schema.enum) return NEWER_VALUE;
  if (schema.anyOf ?? schema.oneOf) return fromNewerServer((schema.anyOf ?? schema.oneOf)[0], value);
  if (schema.allOf && !schema.type)
    return schema.allOf.reduce((made, part) => fromNewerServer(part, made), value);
  if (Array.isArray(value)) {
    if (!value.length || !JSON.stringify(schema.items ?? {}).includes('"enum"')) return value;
    return [...value, fromNewerServer(schema.items, sample(schema.items))];
  }
  if (schema.type !== 'object' || !propertiesOf(schema).length) return value;
  const fields = propertiesOf(schema).map(([key, part]) => [key, fromNewerServer(part, value[key])]);
  return { ...value, ...Object.fromEntries(fields), [NEWER_VALUE]: fields[0][1] };
}

/** The same reply from a later release: every object has one more field, and every choice a value never seen. */
export const newerFixtureFor = (schema) => fromNewerServer(jsonSchemaOf(schema), fixtureFor(schema));
