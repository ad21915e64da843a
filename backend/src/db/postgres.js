import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { NamingClient } from './postgres-client.js';

const CHANNEL = 'election_platform';
const RELISTEN_MS = 500;
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 5;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Hears the other processes' events. What was sent while the line was down is unknown, hence `reset`. */
async function listen({ connection, origin, events, log }) {
  let client;
  let retry;
  let closed = false;

  async function connect() {
    client = new pg.Client({ ...connection, keepAlive: true });
    client.on('error', (err) => log.warn({ err }, 'Lost the event connection'));
    client.on('notification', ({ payload }) => {
      const [sender, name, detail] = JSON.parse(payload);
      if (sender !== origin) events.emit(name, detail);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', reconnect);
    events.emit('reset');
  }

  function reconnect() {
    if (closed) return;
    events.emit('reset');
    retry = setTimeout(() => connect().catch(reconnect), RELISTEN_MS);
  }

  await connect();
  return async () => {
    closed = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres({ config, events, log }) {
  const connection = { connectionString: config.databaseUrl, connectionTimeoutMillis: 10_000 };
  const origin = randomUUID();
  const stopListening = await listen({ connection, origin, events, log });
  const pool = new pg.Pool({ ...connection, max: 10, Client: NamingClient });
  // A dropped connection also fails its query, which is where it is reported.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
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
    direct: db,
    transact,
    async broadcast(tx, messages) {
      const payloads = messages.map(({ name, detail }) => JSON.stringify([origin, name, detail]));
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        tx,
      );
    },
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
