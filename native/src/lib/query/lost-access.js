import { calls } from '@election-platform/contract/calls';
import { ownerOf, queryClient } from './client';

/** Features whose replies come through a team without always naming it. */
const TEAM_FEATURES = ['tasks', 'reports', 'inbox', 'voters', 'alerts', 'notifications'];

const rightsIn = ({ role, readsInbox, usesVoterLists }) => [
  role === 'manager',
  role !== 'member',
  readsInbox,
  usesVoterLists,
];
const hasShrunk = (before, now) => !now || rightsIn(before).some((had, at) => had && !rightsIn(now)[at]);
const teamOf = ({ queryKey, state }) => queryKey[1]?.teamId ?? state.data?.teamId;

function forget(teamIds) {
  const isOfThem = (query) => teamIds.includes(teamOf(query));
  const mayBe = (query) =>
    ownerOf(query) && !teamOf(query) && TEAM_FEATURES.includes(calls[query.queryKey[0]]?.feature);
  queryClient.removeQueries({ type: 'inactive', predicate: (query) => isOfThem(query) || mayBe(query) });
  queryClient.resetQueries({ predicate: isOfThem });
}

/** Drops a team's stored replies once the shell shows that the user has left it, or may read less of it. */
export function forgetTeamsOnceLost() {
  const known = new WeakMap();
  return queryClient.getQueryCache().subscribe(({ query }) => {
    const teams = query.queryKey[0] === 'getShell' && query.state.data?.teams.items;
    if (!teams) return;
    const lost = (known.get(query) ?? []).filter((team) =>
      hasShrunk(
        team,
        teams.find(({ id }) => id === team.id),
      ),
    );
    known.set(query, teams);
    if (lost.length) forget(lost.map(({ id }) => id));
  });
}
