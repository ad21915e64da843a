import { readdirSync } from 'node:fs';
import { calls } from '@election-platform/contract/calls';

const files = readdirSync(import.meta.dirname).filter((name) => name.startsWith('expect-'));

/** Each `expect-*.js` exports `expected`, and may export `addToScene(scene)`, which makes records and gives their ids. */
export const expectationFiles = await Promise.all(files.sort().map((name) => import(`./${name}`)));

/**
 * Who may make each call, as `[readers, input?, options?]`. Everyone else must be refused.
 *
 * - `input` is valid input, or `(scene, me)` that gives it and makes any record that the call uses up. A path
 *   parameter that it leaves out names the scene's own record.
 * - `options.refusal` is a rule's status, where a rule keeps the others out. Where they get an empty
 *   success, `options.isIntact(scene, input)` says that the record is still there.
 * - `options.endsSession` and `options.last` are for calls that the cast would not survive.
 */
const written = Object.assign({}, ...expectationFiles.map(({ expected }) => expected));

export const withoutExpectation = Object.keys(calls).filter((name) => !written[name]);

function expectationOf([name, [readers, input = {}, options]]) {
  const call = calls[name];
  async function inputFor(scene, reader) {
    const params = Object.fromEntries(call.params.map((param) => [param, scene.ids[param]]));
    return { ...params, ...(typeof input === 'function' ? await input(scene, scene.cast[reader]) : input) };
  }
  const clientFor = (scene, reader) =>
    options?.endsSession && reader !== 'visitor'
      ? scene.anotherSession(scene.cast[reader])
      : scene.cast[reader];
  return { name, call, readers, inputFor, clientFor, ...options };
}

// Reads follow the writes, so that they meet all that was written.
const turnOf = ({ call, last }) => (last ? 2 : Number(call.method === 'GET'));

export const expectations = Object.entries(written)
  .map(expectationOf)
  .sort((a, b) => turnOf(a) - turnOf(b));

export const isReplayable = ({ call }) => call.method !== 'GET' && 'id' in call.input.shape;
