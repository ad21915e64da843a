import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { NamingClient } from './postgres-client.js';
import { CHANNEL, hasListeners, listen } from './postgres-listener.js';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 5;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const connectionOf = (config) => ({ connectionString: config.databaseUrl, connectionTimeoutMillis: 10_000 });

export const isInUse = (config) => hasListeners(connectionOf(config));

export async function open({ config, events, log, readOnly }) {
  const connection = connectionOf(config);
  const origin = randomUUID();
  const pool = new pg.Pool({ ...connection, max: 10, Client: NamingClient });
  const clients = new Set();
  // A dropped connection also fails its query, which is where it is reported.
  pool.on('error', () => {});
  pool.on('connect', (client) => clients.add(client.on('error', () => {})));
  pool.on('remove', (client) => clients.delete(client));
  // Whatever silenced one connection has probably silenced them all, and their queries would wait for ever.
  const onSilence = () => clients.forEach((client) => client.connection.stream.destroy());
  const listener = readOnly ? undefined : await listen({ connection, origin, events, log, onSilence });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  async function transact(work, tries = DEADLOCK_TRIES) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (error.code !== DEADLOCK || tries === 1) throw error;
      return transact(work, tries - 1);
    }
  }

  return {
    engine: 'postgres',
    pool,
    read: db,
    aside: db,
    lists: db,
    direct: db,
    readsWaiting: () => pool.waitingCount,
    transact,
    hearsOthers: () => listener.isListening(),
    async broadcast(tx, messages) {
      const payloads = messages.map(({ name, detail }) => JSON.stringify([origin, name, detail]));
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        tx,
      );
    },
    async close() {
      listener?.close();
      await db.destroy();
    },
  };
}
