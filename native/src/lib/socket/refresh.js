import { calls } from '@election-platform/contract/calls';
import { changedByEvent } from '@election-platform/contract/changes';
import { queryClient } from '../query/client';

const REFRESH_GAP = 1000;
// A reply that the server keeps for everyone costs it little, so no crowd need wait long for one.
const LONGEST_WAIT_FOR_CACHED = 2500;

let due = [];
let refreshing = false;

/** Refetches the queries that pass a test, or all of them. A burst costs one refresh at a time. */
export async function refreshSoon(isChanged = () => true) {
  due.push(isChanged);
  if (refreshing) return;
  refreshing = true;
  while (due.length) {
    const tests = due;
    const predicate = ({ queryKey: [name, input] }) => tests.some((test) => test(name, input));
    // A request already under way may have been answered before the event.
    due = queryClient.isFetching({ predicate }) ? [...tests] : [];
    await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
    await new Promise((resolve) => setTimeout(resolve, REFRESH_GAP));
  }
  refreshing = false;
}

const planned = new Set();

// Later events join the refresh that is planned, or a busy subject would undo the spreading.
function refreshWithin(ms, key, isChanged) {
  if (planned.has(key)) return;
  planned.add(key);
  setTimeout(() => {
    planned.delete(key);
    refreshSoon(isChanged);
  }, Math.random() * ms);
}

export const applyOwnEvent = ({ type }) => refreshSoon(changedByEvent(type));

/** Shows the figures that a public subject's event carries, or else refetches at a moment of this app's own. */
export function applyPublicEvent({ subjectId, figures, spreadMs }, also) {
  if (figures) {
    const predicate = ({ state }) => state.data?.id === subjectId && !state.error;
    for (const query of queryClient.getQueryCache().findAll({ predicate }))
      query.setState({ data: { ...query.state.data, ...figures } });
    return;
  }
  const isAbout = (name, input) => also.includes(name) || Object.values(input ?? {}).includes(subjectId);
  const isCached = (name) => Boolean(calls[name]?.cache);
  if (spreadMs <= LONGEST_WAIT_FOR_CACHED) return void refreshWithin(spreadMs, subjectId, isAbout);
  refreshWithin(
    LONGEST_WAIT_FOR_CACHED,
    `cached ${subjectId}`,
    (name, input) => isAbout(name, input) && isCached(name),
  );
  refreshWithin(spreadMs, `own ${subjectId}`, (name, input) => isAbout(name, input) && !isCached(name));
}
