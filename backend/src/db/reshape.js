import { sql } from 'kysely';

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** A SQLite table's columns and key, as `table` takes them. */
async function definitionOf(db, name) {
  const [{ wr: isKeyTree }] = await rowsOf(db, sql`select wr from pragma_table_list(${name})`);
  const rows = await rowsOf(
    db,
    sql`select c.*, k."table", k.on_delete from pragma_table_info(${name}) c
      left join pragma_foreign_key_list(${name}) k on k."from" = c.name order by c.cid`,
  );
  const columns = rows.map((row) => [
    row.name,
    {
      type: row.type.toLowerCase(),
      nullable: !row.notnull,
      primary: row.pk > 0 && !isKeyTree,
      initial: row.dflt_value === null ? undefined : sql.raw(row.dflt_value),
      table: row.table,
      onDelete: row.on_delete?.toLowerCase(),
    },
  ]);
  const key = rows.filter(({ pk }) => pk).sort((a, b) => a.pk - b.pk);
  return { columns: Object.fromEntries(columns), primaryKey: isKeyTree && key.map((row) => row.name) };
}

/** SQLite cannot alter a column, so this follows https://sqlite.org/lang_altertable.html#otheralter. */
export async function rebuild({ db, table }, name, changes, primaryKey) {
  const old = await definitionOf(db, name);
  const columns = { ...old.columns, ...changes };
  for (const [column, kind] of Object.entries(columns))
    columns[column] = { ...kind, primary: old.columns[column].primary && !primaryKey };
  const dependants = await rowsOf(
    db,
    sql`select type, name, sql from sqlite_schema
      where type = 'view' or (tbl_name = ${name} and type <> 'table' and sql is not null)`,
  );
  const rebuilt = `${name}Rebuilt`;
  await table(rebuilt, columns, { primaryKey: primaryKey ?? old.primaryKey });
  await sql`insert into ${sql.table(rebuilt)} select * from ${sql.table(name)}`.execute(db);
  for (const view of dependants.filter(({ type }) => type === 'view'))
    await db.schema.dropView(view.name).execute();
  await db.schema.dropTable(name).execute();
  await db.schema.alterTable(rebuilt).renameTo(name).execute();
  for (const dependant of dependants) await sql.raw(dependant.sql).execute(db);
}

export async function alterInPlace({ db }, name, changes, primaryKey) {
  const alter = db.schema.alterTable(name);
  const drop = (constraint) => alter.dropConstraint(`${name}_${constraint}`).ifExists().execute();
  if (primaryKey) for (const constraint of ['key', 'pkey']) await drop(constraint);
  for (const [column, { nullable, initial, table, onDelete }] of Object.entries(changes)) {
    const change = (how) => alter.alterColumn(column, how).execute();
    await change((it) => (nullable ? it.dropNotNull() : it.setNotNull()));
    await change((it) => (initial === undefined ? it.dropDefault() : it.setDefault(initial)));
    await drop(`${column}_fkey`);
    if (!table) continue;
    await alter
      .addForeignKeyConstraint(`${name}_${column}_fkey`, [column], table, ['id'])
      .onDelete(onDelete)
      .deferrable()
      .execute();
  }
  if (primaryKey) await alter.addPrimaryKeyConstraint(`${name}_key`, primaryKey).execute();
}
