import { sql } from 'kysely';
import { groupBy } from './rows.js';

const TABLES = {
  sqlite: (column) => sql`
    select m.name from sqlite_master m, pragma_table_info(m.name) c where m.type = 'table' and c.name = ${column}`,
  postgres: (column) => sql`
    select table_name as name from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and table_type = 'BASE TABLE' and column_name = ${column}`,
};
const UNIQUE_COLUMNS = {
  sqlite: (table) => sql`
    select i.name as key, c.name from pragma_index_list(${table}) i, pragma_index_info(i.name) c where i."unique"`,
  postgres: (table) => sql`
    select indexrelid as key, attname as name from pg_index join pg_attribute on attrelid = indrelid and attnum = any(indkey)
    where indisunique and indrelid = quote_ident(${table})::regclass`,
};

/** Every table that has this column, with the other columns of each unique key that includes it. */
export async function tablesWithColumn(q, engine, column) {
  const tables = [];
  for (const { name } of (await TABLES[engine](column).execute(q)).rows) {
    const { rows } = await UNIQUE_COLUMNS[engine](name).execute(q);
    const keys = [...groupBy(rows, 'key').values()].map((key) => key.map((part) => part.name));
    const uniqueWith = keys
      .filter((key) => key.includes(column))
      .map((key) => key.filter((part) => part !== column));
    tables.push({ name, uniqueWith });
  }
  return tables;
}
