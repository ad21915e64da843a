import { LRUCache } from 'lru-cache';

// Rows come as arrays and become objects here, which is quicker than the native module doing it.
function rowMaker(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
  return (cells) => {
    const row = { ...blank };
    for (let index = 0; index < cells.length; index++) row[names[index]] = cells[index];
    return row;
  };
}

function prepare(database, sql) {
  const statement = database.prepare(sql);
  if (!statement.reader)
    return (values) => ({ rows: [], numAffectedRows: BigInt(statement.run(values).changes) });
  statement.raw();
  let rowOf;
  return (values) => {
    const rows = statement.all(values);
    // A connection learns of another's migration only by running a statement, so the columns are read after that.
    rowOf ??= rowMaker(statement);
    return { rows: rows.map(rowOf) };
  };
}

/** Gives a function that runs a compiled query on this connection, and keeps it prepared. */
export function statementRunner(database) {
  const statements = new LRUCache({ max: 500, memoMethod: (sql) => prepare(database, sql) });
  return ({ sql, parameters }) => statements.memo(sql)(parameters);
}
