import { sql } from 'kysely';
import { alterInPlace, rebuild } from './reshape.js';

// Column kinds. Every column is NOT NULL unless wrapped in `nullable`.
export const text = { type: 'text' };
export const key = { type: 'text', primary: true };
export const integer = { type: 'bigint' };
/** Milliseconds since 1970. */
export const time = { type: 'bigint' };
export const real = { type: 'double precision' };
/** Booleans are 0 or 1, since SQLite cannot bind any other kind. */
export const flag = { type: 'smallint', initial: 0 };
export const counter = { type: 'bigint', initial: 0 };
export const nullable = (column) => ({ ...column, nullable: true });
export const withDefault = (column, initial) => ({ ...column, initial });
export const reference = (table, onDelete = 'no action') => ({ type: 'text', table, onDelete });
/** A reference whose row goes when the other row does. */
export const partOf = (table) => reference(table, 'cascade');
/** A reference that becomes null when the other row goes. */
export const looseReference = (table) => nullable(reference(table, 'set null'));

function describeColumn(builder, column) {
  let result = column.nullable ? builder : builder.notNull();
  if (column.primary) result = result.primaryKey();
  if (column.initial !== undefined) result = result.defaultTo(column.initial);
  if (!column.table) return result;
  // Deferrable, so that a restore can load rows in any order.
  return result
    .references(`${column.table}.id`)
    .onDelete(column.onDelete)
    .modifyEnd(sql`deferrable`);
}

const indexName = (table, columns) => `${table}_${columns.join('_')}`;

/** What a migration's `up` receives. `db` is there for anything that the rest cannot say. */
export function schemaFor(db, engine) {
  // Text sorts by its bytes on both engines, so that prefix ranges and pages agree.
  const typeOf = ({ type }) => (type === 'text' && engine === 'postgres' ? sql`text collate "C"` : type);

  /** `where` makes a partial index, as SQL with quoted column names. */
  async function index(table, columns, { unique, where, name = indexName(table, columns) } = {}) {
    let builder = db.schema.createIndex(name).on(table).columns(columns);
    if (unique) builder = builder.unique();
    if (where) builder = builder.where(sql.raw(where));
    await builder.execute();
  }

  async function table(name, columns, { primaryKey, unique = [], indexes = [] } = {}) {
    let builder = db.schema.createTable(name);
    for (const [columnName, column] of Object.entries(columns)) {
      builder = builder.addColumn(columnName, typeOf(column), (added) => describeColumn(added, column));
    }
    if (primaryKey) builder = builder.addPrimaryKeyConstraint(`${name}_key`, primaryKey);
    // SQLite then keeps the rows in the key's own tree, which suits small rows and spares a search.
    if (primaryKey && engine === 'sqlite') builder = builder.modifyEnd(sql`without rowid`);
    await builder.execute();
    for (const fields of unique) await index(name, fields, { unique: true });
    for (const fields of indexes) await index(name, fields);
  }

  /** Unique keys are indexes too, so one is changed by dropping it and making another. */
  const dropIndex = (table, columns, { name = indexName(table, columns) } = {}) =>
    db.schema.dropIndex(name).execute();

  /** Each must be nullable or have a default. Fill it, then tighten it with `changeColumns`. */
  async function addColumns(name, columns) {
    for (const [columnName, column] of Object.entries(columns)) {
      await db.schema
        .alterTable(name)
        .addColumn(columnName, typeOf(column), (added) => describeColumn(added, column))
        .execute();
    }
  }

  /** Gives existing columns the nullability, default and reference of these kinds, and the table a new `primaryKey`. */
  const changeColumns = (name, columns, { primaryKey } = {}) =>
    (engine === 'sqlite' ? rebuild : alterInPlace)({ db, table }, name, columns, primaryKey);

  return { db, engine, table, index, dropIndex, addColumns, changeColumns };
}
