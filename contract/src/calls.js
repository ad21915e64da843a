import * as z from 'zod';
import { features } from './features.js';

export const PRIORITIES = ['emergency', 'field', 'normal', 'low'];

/**
 * The table of calls, by name. A feature declares each with:
 *
 * - `route`: method and path under /api. A path parameter whose name ends in `Id` is a UUID.
 * - `summary`: one line for the API document.
 * - `access`: `'public'`, or a list of roles. Without it, any signed-in user may call.
 * - `input`: the query of a GET, or the body of anything else, without the path's parameters.
 * - `output`: the JSON reply. A call that sends a file gives its content type as `produces` instead.
 * - `upload`: the byte limit of a multipart call's `file`.
 * - `cache`: the tag or tags under which a reply that is the same for everyone is kept, or a function
 *   `(input, reply)` that gives them. Invalidating any one of them drops the reply.
 * - `refreshes`: the features and calls whose replies a write can change, where `changes.js` does not fit it.
 * - `priority`: what an overloaded server answers first: `emergency`, `field` (field work), `normal` or `low`,
 *   or a function of the input that gives it. A spreadsheet's download is `low` unless it says otherwise.
 * - `rate`: the name of the rate that a write counts against, or a function `(input, user)` that gives it.
 *   Without it, that is `write`, or for a public call an `address` allowance of the call's own.
 * - `whileSuspended`: a write that a suspended account may still make.
 */
export const calls = {};

for (const [feature, definitions] of Object.entries(features)) {
  for (const [name, call] of Object.entries(definitions.calls)) {
    if (calls[name]) throw new Error(`Two calls are named ${name}`);
    const [method, path] = call.route.split(' ');
    const params = (path.match(/:\w+/g) ?? []).map((param) => param.slice(1));
    const priority = call.produces === 'text/csv' ? 'low' : 'normal';
    calls[name] = {
      access: 'user',
      priority,
      input: z.object({}),
      ...call,
      name,
      feature,
      method,
      path,
      params,
    };
  }
}

/** The value of a call's field that may be a function. */
export const settingOf = (setting, ...values) =>
  typeof setting === 'function' ? setting(...values) : setting;

/** Splits a call's one flat argument into the path, with its parameters filled in, and the rest. */
export function fillPath(call, values = {}) {
  const path = call.path.replace(/:(\w+)/g, (_, param) => encodeURIComponent(values[param]));
  const rest = Object.entries(values).filter(
    ([key, value]) => !call.params.includes(key) && value !== undefined,
  );
  return { path, rest: Object.fromEntries(rest) };
}

/** The code of the error that keeps this user (or a visitor, as null) from a call, if any. */
export function accessBlocker(call, user) {
  if (call.access === 'public') return null;
  if (!user) return 'sign_in_needed';
  const open = call.access === 'user';
  if (user.suspended && !call.whileSuspended && (call.method !== 'GET' || !open)) return 'account_suspended';
  return open || call.access.some((role) => user.roles.includes(role)) ? null : 'not_allowed';
}
