import { existsSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { checkpoints } from './checkpoints.js';
import { groupCommits } from './group-commit.js';
import { connectionInThread } from './sqlite-thread.js';

const OTHER_WRITERS_POLL_MS = 200;

class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// SQLite plans a statement again each time that its LIMIT is bound, so the number is written into it.
class LiteralLimitCompiler extends SqliteQueryCompiler {
  visitLimit(node) {
    if (Number.isSafeInteger(node.limit.value)) this.append(`limit ${node.limit.value}`);
    else super.visitLimit(node);
  }
}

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

// Kysely's own driver prepares every statement afresh and queues all callers behind one lock.
function kyselyOn(database, executeQuery) {
  const statements = new LRUCache({ max: 500, memoMethod: (sql) => prepare(database, sql) });
  const connection = {
    executeQuery: executeQuery ?? (async ({ sql, parameters }) => statements.memo(sql)(parameters)),
    async *streamQuery({ sql, parameters }) {
      for (const row of database.prepare(sql).iterate(parameters)) yield { rows: [row] };
    },
  };
  const driver = {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: async () => database.exec(database.readonly ? 'begin' : 'begin immediate'),
    commitTransaction: async () => database.exec('commit'),
    rollbackTransaction: async () => database.inTransaction && database.exec('rollback'),
    destroy: async () => {},
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new LiteralLimitCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

const fileOf = (config) => path.join(config.dataDir, 'platform.sqlite');

/** In WAL mode every open connection holds a shared lock, which the system releases when its process dies. */
export function isInUse(config) {
  if (!existsSync(fileOf(config))) return false;
  const database = new Database(fileOf(config), { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY') throw error;
    return true;
  } finally {
    database.close();
  }
}

/** One connection writes and another reads, so a read never waits and never sees an uncommitted row. */
export function open({ config, events }) {
  const file = fileOf(config);
  const writing = new Database(file);
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // Each write's savepoint keeps the pages that it changes, which would otherwise spill to a file.
  writing.pragma('temp_store = MEMORY');
  // Erased personal data must not linger in free pages.
  writing.pragma('secure_delete = ON');
  if (config.sqliteMaxPages) writing.pragma(`max_page_count = ${config.sqliteMaxPages}`);
  const reading = new Database(file, { readonly: true });
  reading.pragma('cache_size = -65536');
  const aside = connectionInThread(file, { readonly: true });
  const writer = kyselyOn(writing);
  const copier = checkpoints(writing);
  const commits = groupCommits(writing, writer, copier.afterCommit);

  // The command line can write while a server runs. SQLite counts other connections' commits.
  const dataVersion = writing.prepare('pragma data_version').pluck();
  let seen = dataVersion.get();
  const watch = setInterval(() => {
    const previous = seen;
    seen = dataVersion.get();
    if (seen !== previous) events.emit('outsideWrite');
  }, OTHER_WRITERS_POLL_MS).unref();

  return {
    engine: 'sqlite',
    read: kyselyOn(reading),
    aside: kyselyOn(reading, aside.executeQuery),
    direct: writer,
    transact: commits.transact,
    hearsOthers: () => true,
    broadcast: async () => {},
    async close() {
      clearInterval(watch);
      await commits.settled();
      await aside.close();
      await copier.close(() => [reading, writing].forEach((connection) => connection.close()));
    },
  };
}
