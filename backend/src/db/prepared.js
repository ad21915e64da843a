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

// Many rows' zeros and nulls would make every call a shape of its own, so in arrays they are bound like the rest.
const shapesQuery = (value, inArray) =>
  value === undefined || typeof value === 'boolean' || (!value && !inArray);
const isBound = (value) => value === null || typeof value !== 'object';

// The two walks below visit values in the same order.
function shapeOf(value, fixed, bound, inArray) {
  if (shapesQuery(value, inArray)) return `=${value};`;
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

function replaceBound(value, fixed, standIn, inArray) {
  if (shapesQuery(value, inArray)) return value;
  if (isBound(value)) return standIn(inArray);
  if (Array.isArray(value)) return value.map((item) => replaceBound(item, fixed, standIn, true));
  const entries = Object.entries(value).map(([name, part]) => [
    name,
    fixed.includes(name) ? part : replaceBound(part, fixed, standIn, inArray),
  ]);
  return Object.fromEntries(entries);
}

function compileShape(q, build, values, fixed) {
  const compileWith = (standIn) => build(q, replaceBound(values, fixed, standIn)).compile();
  let slots = 0;
  const { sql, parameters } = compileWith(() => new Slot(slots++));
  if (compileWith((inArray) => (inArray ? '' : new Slot())).sql !== sql)
    throw new TypeError(
      'A prepared query cannot test a value inside an array. Test it first, and pass a boolean.',
    );
  return { query: { ...NOTHING, sql }, parameters };
}

/**
 * A query for a hot path, where building it would cost more than running it. Gives `(q, values) => rows`.
 *
 * `build(q, values)` runs once for each shape of `values`. It sees booleans, whatever is falsy, the lengths of arrays and
 * the fields named in `fixed`, so an `if` works as usual. Any other value is a stand-in that it can bind but not compare.
 * Inside an array, null, 0 and '' are stand-ins too, and a query that tests one throws.
 */
export function prepared(build, fixed = []) {
  const number = queries++;
  return async (q, values) => {
    const bound = [];
    const key = `${number} ${q.getExecutor().adapter.constructor.name} ${shapeOf(values, fixed, bound)}`;
    let entry = compiled.get(key);
    if (!entry) compiled.set(key, (entry = compileShape(q, build, values, fixed)));
    const parameters = entry.parameters.map((value) => (value instanceof Slot ? bound[value.index] : value));
    return (await q.executeQuery({ ...entry.query, parameters })).rows;
  };
}

/** The same, giving the first row or undefined. */
export function preparedRow(build, fixed) {
  const rowsOf = prepared(build, fixed);
  return async (q, values) => (await rowsOf(q, values))[0];
}
