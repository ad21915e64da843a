import { useElectionDay } from '@/features/elections/use-election-day';
import { useVoterPlan } from '@/features/elections/voter-plan';

/** The voter's own constituency in an election, or null. It is undefined until known. */
export function useOwnConstituency(electionId) {
  const { areaIds } = useVoterPlan();
  const { data } = useElectionDay(electionId);
  if (areaIds.length === 0) return null;
  return data?.awaitsBallots ? (data.constituency ?? undefined) : data?.constituency;
}
