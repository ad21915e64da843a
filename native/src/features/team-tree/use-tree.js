import { useCallback, useEffect, useMemo, useState } from 'react';
import { usePagedCall } from '@/lib/query';

export const useBranch = (teamId, under) => usePagedCall('listMembers', { teamId, under, limit: 100 });

// Hooks cannot be called in a loop, so each open branch has a component that reads it and draws nothing.
function BranchReader({ teamId, under, report }) {
  const { items, data, hasNextPage, fetchNextPage, refetch, error } = useBranch(teamId, under);
  const isLoaded = Boolean(data);
  useEffect(() => {
    const loadMore = () =>
      isLoaded ? fetchNextPage({ cancelRefetch: false }) : refetch({ cancelRefetch: false });
    report(under, { items, hasMore: hasNextPage || !isLoaded, loadMore, error });
  }, [report, under, items, isLoaded, hasNextPage, fetchNextPage, refetch, error]);
  return null;
}

function flatten(members, depth, isOpen, branches, rows = []) {
  for (const member of members) {
    const open = member.directCount > 0 && isOpen(member);
    rows.push({ id: member.id, member, depth, open });
    if (!open) continue;
    const { items = [], hasMore = true, ...more } = branches[member.id] ?? {};
    flatten(items, depth + 1, isOpen, branches, rows);
    if (hasMore) rows.push({ id: `more-${member.id}-${items.length}`, more, depth: depth + 1 });
  }
  return rows;
}

/**
 * The visible rows of a tree whose branches load as they are opened. A row has a `member`, or `more` where a
 * branch goes on. Render `readers` anywhere. The seat `startOpen` needs no tap.
 */
export function useTree(teamId, top, startOpen) {
  const [chosen, setChosen] = useState({});
  const [branches, setBranches] = useState({});
  const report = useCallback((under, branch) => setBranches((all) => ({ ...all, [under]: branch })), []);
  const toggle = useCallback((id, open) => setChosen((all) => ({ ...all, [id]: open })), []);
  const rows = useMemo(
    () => flatten(top, 0, ({ id }) => chosen[id] ?? id === startOpen, branches),
    [top, chosen, startOpen, branches],
  );
  const readers = rows
    .filter((row) => row.open)
    .map(({ id }) => <BranchReader key={id} teamId={teamId} under={id} report={report} />);
  return { rows, toggle, readers };
}
