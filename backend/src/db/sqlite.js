import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { checkpoints } from './checkpoints.js';
import { groupCommits } from './group-commit.js';
import { statementRunner } from './sqlite-statements.js';
import { connectionsInThreads } from './sqlite-thread.js';

const OTHER_WRITERS_POLL_MS = 200;
// Two keep up with the server's own thread. Without cores to spare, handing a query over only adds to its cost.
const LIST_THREADS = availableParallelism() > 2 ? 2 : 0;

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

// Kysely's own driver prepares every statement afresh and queues all callers behind one lock.
function kyselyOn(database, executeQuery = statementRunner(database)) {
  const connection = {
    executeQuery,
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
  // A write changes a score of scattered pages, so smaller ones commit faster. An existing file keeps its size.
  writing.pragma('page_size = 2048');
  writing.pragma('journal_mode = WAL');
  writing.pragma('synchronous = FULL');
  writing.pragma('foreign_keys = ON');
  // Each write's savepoint keeps the pages that it changes, which would otherwise spill to a file.
  writing.pragma('temp_store = MEMORY');
  // Erased personal data must not linger in free pages.
  writing.pragma('secure_delete = ON');
  const pagesIn = (bytes) => Math.ceil(bytes / writing.pragma('page_size', { simple: true }));
  if (config.sqliteMaxPages) writing.pragma(`max_page_count = ${pagesIn(config.sqliteMaxPages * 4096)}`);
  const reading = new Database(file, { readonly: true });
  const aside = connectionsInThreads(file, { readonly: true });
  const lists = connectionsInThreads(file, { readonly: true }, LIST_THREADS);
  const writer = kyselyOn(writing);
  const copier = checkpoints(writing, pagesIn);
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
    lists: kyselyOn(reading, LIST_THREADS > 0 ? lists.executeQuery : undefined),
    direct: writer,
    readsWaiting: lists.waiting,
    transact: commits.transact,
    hearsOthers: () => true,
    broadcast: async () => {},
    async close() {
      clearInterval(watch);
      await commits.settled();
      await Promise.all([aside.close(), lists.close()]);
      await copier.close(() => [reading, writing].forEach((connection) => connection.close()));
    },
  };
}
