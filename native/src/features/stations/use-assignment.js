import { useKeptCall } from '@/features/elections/use-kept-call';
import { useVoterPlan } from '@/features/elections/voter-plan';

const MOST_KEPT = 4;

/** Reads the stations of the district that this voter chose in an election. It is null until they choose one. */
export function useAssignment(electionId) {
  const chosen = useVoterPlan().districts[electionId];
  const input = { electionId, district: chosen?.code, constituencyId: chosen?.constituencyId };
  const query = useKeptCall('getMyStation', input, { enabled: Boolean(chosen), most: MOST_KEPT });
  return chosen ? query : null;
}
