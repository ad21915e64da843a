import { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';

const compiled = new LRUCache({
  maxSize: 4_000_000,
  sizeCalculation: ({ query }, key) => query.sql.length + key.length,
});
const NOTHING = CompiledQuery.raw('');
let queries = 0;

/** Stands for a value while its query is built. */
class Slot {
  constructor(index) {
    this.index = index;
  }

  toString() {
    throw new TypeError(
      'A prepared query cannot compute with a value. Work it out first, or name it as fixed.',
    );
  }
}

const shapesQuery = (value, inArray) =>
  value === undefined || typeof value === 'boolean' || (value === null && !inArray);
const isBound = (value) => value === null || typeof value !== 'object';

// The two walks below visit values in the same order.
function shapeOf(value, fixed, bound, inArray) {
  if (shapesQuery(value, inArray)) return `${value}`;
  if (isBound(value)) return bound.push(value) && '?';
  let shape = '(';
  if (Array.isArray(value)) for (const item of value) shape += shapeOf(item, fixed, bound, true);
  else {
    for (const name in value)
      shape +=
        name + (fixed.includes(name) ? `=${value[name]};` : shapeOf(value[name], fixed, bound, inArray));
  }
  return `${shape})`;
}

function withSlots(value, fixed, slots, inArray) {
  if (shapesQuery(value, inArray)) return value;
  if (isBound(value)) return new Slot(slots.count++);
  if (Array.isArray(value)) return value.map((item) => withSlots(item, fixed, slots, true));
  const entries = Object.entries(value).map(([name, part]) => [
    name,
    fixed.includes(name) ? part : withSlots(part, fixed, slots, inArray),
  ]);
  return Object.fromEntries(entries);
}

/**
 * A query for a hot path, where building it would cost more than running it. Gives `(q, values) => rows`.
 *
 * `build(q, values)` runs once for each shape of `values`. It sees booleans, undefined, null outside arrays, the lengths
 * of arrays and the fields named in `fixed`. Any other value, '' and 0 included, is a truthy stand-in that it can only bind.
 */
export function prepared(build, fixed = []) {
  const number = queries++;
  return async (q, values) => {
    const bound = [];
    const key = `${number} ${q.getExecutor().adapter.constructor.name} ${shapeOf(values, fixed, bound)}`;
    let entry = compiled.get(key);
    if (!entry) {
      const { sql, parameters } = build(q, withSlots(values, fixed, { count: 0 })).compile();
      compiled.set(key, (entry = { query: { ...NOTHING, sql }, parameters }));
    }
    const parameters = entry.parameters.map((value) => (value instanceof Slot ? bound[value.index] : value));
    return (await q.executeQuery({ ...entry.query, parameters })).rows;
  };
}

/** The same, giving the first row or undefined. */
export function preparedRow(build, fixed) {
  const rowsOf = prepared(build, fixed);
  return async (q, values) => (await rowsOf(q, values))[0];
}
