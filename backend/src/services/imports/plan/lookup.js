import { constituencyFinder } from '../../official-data/workspace.js';

/** A file's blank cell leaves what is stored as it is. */
export const withoutBlanks = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value != null));

export const ambiguous = (text) => `Several constituencies are called “${text}”. Match by code instead.`;

/** Gives `lookUp(text)`: `{ constituency }`, or a `problem` that says how to put the row right. */
export function constituencyLookup(workspace, matchBy) {
  const other = matchBy === 'code' ? 'name' : 'code';
  const [find, findOtherwise] = [matchBy, other].map((way) => constituencyFinder(workspace, way));
  return (text) => {
    const found = find(text);
    if (found.length) return found.length === 1 ? { constituency: found[0] } : { problem: ambiguous(text) };
    if (!workspace.areas.size)
      return { problem: 'This election has no constituencies yet. Import them first.' };
    const advice = findOtherwise(text).length ? ` One has that ${other}: match by ${other} instead.` : '';
    return { problem: `No constituency has the ${matchBy} “${text}”.${advice}` };
  };
}
