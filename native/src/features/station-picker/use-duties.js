import { useCall, useShell } from '@/lib/query';

/** The member's stations with their ballots and forms. It may be weeks before they are needed with no signal. */
export function useDuties() {
  const isMember = useShell('teams').data?.items.some(({ memberId }) => memberId);
  const query = useCall('listDuties', {}, { enabled: Boolean(isMember), gcTime: Infinity, persist: 'first' });
  return isMember === false ? { ...query, data: { items: [] } } : query;
}
