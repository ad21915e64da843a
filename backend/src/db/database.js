import { EventEmitter } from 'node:events';
import { codeOfFault } from './faults.js';
import { migrate } from './migrate.js';
import { insideWrite, refuseNestedWrite } from './nested-writes.js';

const engineOf = (config) => (config.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
const openEngine = async (parts) => (await engineOf(parts.config)).open(parts);

/** Whether a server or a command has the database open. Ask before opening it. */
export const isDatabaseInUse = async (config) => (await engineOf(config)).isInUse(config);

/** A connection of its own for a worker thread, which reads and never writes. */
export async function openReader(config) {
  const { read, close } = await openEngine({ config, events: new EventEmitter(), readOnly: true });
  return { read, close };
}

/**
 * `db.read` is a Kysely for queries. `db.write(work)` runs `work(tx)` in a transaction and resolves after the
 * commit. Besides queries, `tx` offers:
 *
 * - `tx.now`: the clock's time, in milliseconds.
 * - `tx.engine`: `sqlite` or `postgres`.
 * - `tx.publish(name, detail)`: an event for every process, sent only if the write commits. Under 7 KB.
 * - `tx.signal(name, detail)`: the same for this process alone.
 *
 * `work` awaits nothing but `tx`, and may run twice after a deadlock or on a full disk. A `db.write` inside it throws.
 * `db.aside` is `db.read` for a query that must go through many rows: on SQLite it runs in another thread.
 * `db.lists` is the same for the pages that crowds read. It has threads of its own, so they never wait behind those.
 * `db.direct` is the bare writing connection, for migrations and restores alone.
 */
export async function openDatabase(parts) {
  const { clock, events } = parts;
  const { transact, broadcast, ...engine } = await openEngine(parts);
  try {
    await migrate({ ...parts, db: engine }, parts.migrations);
  } catch (error) {
    await engine.close();
    throw error;
  }

  async function write(work) {
    refuseNestedWrite();
    let messages;
    const result = await transact(async (tx) => {
      messages = [];
      tx.now = clock.now();
      tx.engine = engine.engine;
      tx.publish = (name, detail) => messages.push({ name, detail, shared: true });
      tx.signal = (name, detail) => messages.push({ name, detail });
      const value = await insideWrite(work, tx);
      const shared = messages.filter((message) => message.shared);
      if (shared.length) await broadcast(tx, shared);
      return value;
    }).catch((error) => {
      if (codeOfFault(error) === 'unavailable') events.emit('writeFailed');
      throw error;
    });
    for (const { name, detail } of messages) events.emit(name, detail);
    return result;
  }

  let writesUnderWay = 0;
  function countedWrite(work) {
    writesUnderWay++;
    return write(work).finally(() => writesUnderWay--);
  }

  return { ...engine, write: countedWrite, writesUnderWay: () => writesUnderWay };
}
