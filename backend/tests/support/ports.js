import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const FIRST_PORT = 10_000;
const PORTS = 6000;

async function listenOn(port) {
  const server = net.createServer().listen(port, '127.0.0.1').unref();
  await once(server, 'listening');
  return server;
}

/**
 * A loopback port for a program that must come back on the same one, from below those that the system hands out.
 * A port lies unused until its program starts, so this process holds a twin port as its claim against every other caller.
 */
export async function freePort() {
  const port = FIRST_PORT + Math.floor(Math.random() * PORTS);
  try {
    await listenOn(port + PORTS);
    await once((await listenOn(port)).close(), 'close');
    return port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return freePort();
  }
}

/** Gives the first truthy result of `check`, trying again while it is falsy or throws. */
export async function eventually(what, check, seconds = 90) {
  let last;
  for (const deadline = Date.now() + seconds * 1000; Date.now() < deadline; await sleep(100)) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      last = error;
    }
  }
  throw new Error(`Gave up waiting for ${what}`, { cause: last });
}
