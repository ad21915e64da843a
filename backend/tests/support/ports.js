import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** A loopback port for a program that must come back on the same one, from below those that the system hands out. */
export async function freePort() {
  const port = 10_000 + Math.floor(Math.random() * 12_000);
  const probe = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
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
