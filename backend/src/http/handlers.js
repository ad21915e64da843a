import { accessBlocker, calls } from '@election-platform/contract/calls';
import { modulesIn } from '../platform/modules.js';
import { parseInput, refuseIf } from '../platform/refusal.js';

/** What answers each call: the export of the same name in `routes/`. */
export const handlers = Object.assign({}, ...(await modulesIn('routes')));

/** Makes a call from inside the process, with the same checks as over HTTP. The demo and commands use it. */
export function invoke(ctx, user, name, { file, ...values } = {}) {
  const call = calls[name];
  refuseIf(accessBlocker(call, user));
  const params = Object.fromEntries(call.params.map((param) => [param, values[param]]));
  return handlers[name](
    ctx,
    user,
    { ...parseInput(call.input, values), ...params, ...(file && { file }) },
    { ip: 'local' },
  );
}
