import { useKeptCall } from './use-kept-call';
import { useVoterPlan } from './voter-plan';

const MOST_KEPT = 6;

/**
 * The election, its dates and what to bring are the same for everyone, so a reply saved before the voter chose another
 * constituency still serves. It loses the ballots that are no longer theirs, and is marked as `awaitsBallots`.
 */
function savedDay(replies, { constituencyIds, electionId }) {
  const wanted =
    electionId ?? (replies.find(({ input }) => !input.electionId) ?? replies[0])?.data.election?.id;
  const fitting = replies.filter(({ data }) => data.election?.id === wanted);
  const exact = fitting.find(({ input }) => input.constituencyIds === constituencyIds);
  if (exact || !fitting.length) return exact?.data;

  const [{ data }] = fitting;
  const isMine = (race) => constituencyIds.split(',').some((id) => id === race?.areaId || id === race?.id);
  return {
    ...data,
    constituency: isMine(data.constituency) ? data.constituency : null,
    ballots: data.ballots?.filter(({ constituency }) => isMine(constituency)),
    awaitsBallots: constituencyIds !== '',
  };
}

/** This voter's next election, or a chosen one. Every voting page reads it here, so that each opens offline. */
export function useElectionDay(electionId, { enabled } = {}) {
  const input = { constituencyIds: useVoterPlan().areaIds.join(), electionId };
  return useKeptCall('getElectionDay', input, { enabled, standIn: savedDay, most: MOST_KEPT, persist: true });
}
