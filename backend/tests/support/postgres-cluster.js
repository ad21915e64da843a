import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports.js';

const DEBIAN = '/usr/lib/postgresql';

// Debian keeps the server's programs off PATH.
function program(name) {
  const newest =
    existsSync(DEBIAN) &&
    readdirSync(DEBIAN)
      .sort((a, b) => b - a)
      .map((version) => path.join(DEBIAN, version, 'bin', name))
      .find(existsSync);
  return newest || name;
}

// PostgreSQL will not run as root.
function ownerOf(folder) {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  chownSync(folder, uid, gid);
  return { uid, gid };
}

/** A throwaway PostgreSQL on loopback. `settings` are further `name=value` pairs. */
export async function startCluster(settings = []) {
  const folder = mkdtempSync(path.join(tmpdir(), 'election-postgres-'));
  const options = { cwd: folder, ...ownerOf(folder) };
  const run = (name, ...args) =>
    promisify(execFile)(program(name), ['-D', path.join(folder, 'data'), ...args], options);
  const port = await freePort();
  const flags = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...settings,
  ];
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', 'log', '-o', flags.map((flag) => `-c ${flag}`).join(' '));
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    close: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
