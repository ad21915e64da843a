import { useVoterPlan } from '@/features/elections/voter-plan';
import { useCall } from '@/lib/query';

/** The voter's own constituency in an election, or null. It is undefined until known. */
export function useOwnConstituency(electionId) {
  const { areaIds } = useVoterPlan();
  const input = { constituencyIds: areaIds.join(), electionId };
  const { data } = useCall('getElectionDay', input, { enabled: areaIds.length > 0 });
  return areaIds.length > 0 ? data?.constituency : null;
}
