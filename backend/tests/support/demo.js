import { createWorld } from '../../src/demo/world.js';
import { modulesIn } from '../../src/platform/modules.js';
import { startSession } from '../../src/services/accounts/sessions.js';
import { startTestServer } from './server.js';

/**
 * A test server that holds the demo's country, so that a test meets the records of every feature.
 * `signIn(user)` gives a client for one of `world`'s people. `prepare(world)` runs before any are made.
 */
export async function startDemoServer(prepare) {
  const clock = { offset: 0, now: () => Date.now() + clock.offset };
  const server = await startTestServer({ parts: { clock } });
  const world = await createWorld(server.ctx);
  prepare?.(world);
  for (const { addToDemo } of await modulesIn('demo/parts')) await addToDemo(world);

  async function signIn({ id }) {
    const { token, user } = await server.ctx.db.write((tx) => startSession(tx, id));
    return { ...server.as(token), id, user };
  }
  return { ...server, world, signIn };
}
