import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function onServer(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database on the server at `serverUrl`. Without a server, SQLite needs none. */
export async function emptyDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  if (!serverUrl) return { url: '', drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => onServer(serverUrl, `drop database ${name} with (force)`) };
}
