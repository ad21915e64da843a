import { createContext, use, useId, useLayoutEffect, useState } from 'react';

const MOST_PRESSING_FIRST = [
  'unsentCount',
  'stuck',
  'questionedCount',
  'banner',
  'account',
  'rehearsal',
  'advice',
];
const Contest = createContext(null);

/** Of all the `Notice`s inside it, only the most pressing shows. */
export function OneNotice({ children }) {
  const [entries, setEntries] = useState([]);
  const [first] = MOST_PRESSING_FIRST.flatMap((kind) => entries.filter((entry) => entry.kind === kind));
  return <Contest value={{ shownId: first?.id, setEntries }}>{children}</Contest>;
}

/** Outside a `OneNotice` it always shows. */
export function Notice({ kind, children }) {
  const id = useId();
  const contest = use(Contest);
  const setEntries = contest?.setEntries;
  useLayoutEffect(() => {
    setEntries?.((entries) => [...entries, { id, kind }]);
    return () => setEntries?.((entries) => entries.filter((entry) => entry.id !== id));
  }, [setEntries, id, kind]);
  return !contest || contest.shownId === id ? children : null;
}
