import { useCall, useShell } from '@/lib/query';

/** The member's stations with their ballots and forms. It may be weeks before they are needed with no signal. */
export function useDuties() {
  const teams = useShell('teams');
  const isMember = teams.data?.items.some(({ memberId }) => memberId);
  const query = useCall('listDuties', {}, { enabled: Boolean(isMember), gcTime: Infinity, persist: 'first' });
  if (isMember === false) return { ...query, data: { items: [] } };
  return isMember || query.data ? query : teams;
}
