// Runs a command with TEST_DATABASE_URL set, starting a throwaway PostgreSQL unless it is set already.
import { spawnSync } from 'node:child_process';
import { startCluster } from '../backend/tests/support/postgres-cluster.js';

const [command, ...args] = process.argv.slice(2);
// The command gets an interrupt too, and ends, after which the cluster is still removed.
process.on('SIGINT', () => {});
const cluster = process.env.TEST_DATABASE_URL ? null : await startCluster(['fsync=off']);
const env = { ...process.env, ...(cluster && { TEST_DATABASE_URL: cluster.url }) };
process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
await cluster?.close();
