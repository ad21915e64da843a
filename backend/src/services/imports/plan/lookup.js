import { isInScope } from '../../official-data/scope.js';
import { constituencyFinder } from '../../official-data/workspace.js';

const MOST_REMEMBERED = 50_000;

/** A file's blank cell leaves what is stored as it is. */
export const withoutBlanks = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value != null));

/** A large file names the same few things on row after row, so each is worked out once. */
export function remembering(work) {
  const known = new Map();
  return (key, ...rest) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, work(key, ...rest));
    return known.get(key);
  };
}

/** Gives `lookUp(text)`: `{ constituency }`, or a `problem` that says how to put the row right. */
export function constituencyLookup(workspace, matchBy, t) {
  const other = matchBy === 'code' ? 'name' : 'code';
  const [find, findOtherwise] = [matchBy, other].map((way) => constituencyFinder(workspace, way));

  function faultOf(found, text) {
    if (found.length > 1) return 'ambiguous';
    if (found.length) return !isInScope(workspace.scope, found[0]) && 'notYours';
    if (!workspace.areas.size) return 'noConstituencies';
    return `${findOtherwise(text).length ? 'matchOtherwise' : 'unknown'}.${matchBy}`;
  }

  return remembering((text) => {
    const found = find(text);
    const fault = faultOf(found, text);
    return fault ? { problem: t(`imports:problems.${fault}`, { text }) } : { constituency: found[0] };
  });
}
