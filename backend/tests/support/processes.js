import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { eventually, freePort } from './ports.js';

const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

// Nothing of the caller's own settings gets through, so a test can never reach a real database or service.
const environment = (env) => ({ PATH: process.env.PATH, PUSH: 'off', LOG_LEVEL: 'warn', ...env });

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'election-test-'));
  return { path: folder, remove: () => rm(folder, { recursive: true, force: true }) };
}

export const runCommand = (args, env) =>
  promisify(execFile)(process.execPath, [CLI, ...args], { env: environment(env) });

/** A program that can be stopped and started again. `isReady` is asked until it says yes. */
export function restartable(command, args, env, isReady) {
  let child;
  let exited;
  const handle = {
    output: '',
    pid: () => child.pid,
    async start(moreEnv) {
      child = spawn(command, args, { env: environment({ ...env, ...moreEnv }) });
      exited = once(child, 'exit');
      for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (handle.output += text));
      const died = exited.then(() =>
        Promise.reject(new Error(`${command} ended early:\n${handle.output.slice(-2000)}`)),
      );
      await Promise.race([eventually(command, () => child.exitCode !== null || isReady()), died]);
      return handle;
    },
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
  return handle;
}

/** The real server as a process of its own. `launch` is the command line that serves. */
export async function serverProcess(
  env,
  { nodeFlags = [], launch = [process.execPath, ...nodeFlags, CLI, 'serve'] } = {},
) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const isReady = () => fetch(`${url}/api/health`);
  return Object.assign(
    await restartable(launch[0], launch.slice(1), { ...env, PORT: port }, isReady).start(),
    { url },
  );
}
