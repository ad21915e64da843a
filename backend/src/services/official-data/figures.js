import {
  hasTrailingWinner,
  isIndependent,
  isOnBallot,
  kindOfLine,
} from '@election-platform/contract/ballot-rules';
import { plainSpelling } from '@election-platform/contract/text';

const exceeds = (value, limit) => value != null && limit != null && value > limit;

export const byVotes = (results) => results.toSorted((a, b) => (b.votes ?? -1) - (a.votes ?? -1));
export const sumOf = (results, field = 'votes') =>
  results.reduce((sum, result) => sum + (result[field] ?? 0), 0);
export const winnersOf = (results) => results.filter((result) => result.isWinner);
export const seatsOf = (constituency, results) =>
  constituency.statedSeats ?? (winnersOf(results).length || 1);
export const hasFigures = (results) => results.some((result) => result.votes != null || result.isWinner);
export const isCancelled = (election, constituency) =>
  [election, constituency].some(({ schedule }) => schedule === 'cancelled');

export const isSamePerson = (a, b) =>
  a.candidateCode && b.candidateCode
    ? a.candidateCode === b.candidateCode
    : plainSpelling(a.name) === plainSpelling(b.name) && a.partyId === b.partyId;

/** Why a race's figures cannot all be true, as sentences. `field` picks its totals or its stations' sums. */
export function figureProblems(t, { constituency, results }, field = 'votes') {
  const { registeredVoters, ballotsCast, spoiltBallots, otherVotes } = constituency;
  const seats = seatsOf(constituency, results);
  const limit = ballotsCast ?? registeredVoters;
  const total = sumOf(results, field) + (otherVotes ?? 0);
  const leader = results.find((result) => exceeds(result[field], limit));
  const winners = winnersOf(results).length;
  const over = (key, values) =>
    t(`results:over.${ballotsCast == null ? 'voters' : 'ballots'}.${key}`, { limit, ...values });
  return [
    exceeds(ballotsCast, registeredVoters) &&
      t('results:problems.ballots', { ballotsCast, registeredVoters }),
    exceeds(spoiltBallots, limit) && over('spoilt', { spoiltBallots }),
    leader && over('candidate', { name: leader.name, votes: leader[field] }),
    !leader && exceeds(total / seats, limit) && over('total', { total, seats }),
    winners > seats && t('results:problems.winners', { winners, seats }),
  ].filter(Boolean);
}

// Only new and changed lines are looked at, so that an old fault does not block every other edit.
function nameProblems(t, parties, before, after) {
  const stored = new Map(before.results.map((result) => [result.id, result]));
  const isTouched = ({ id, name, partyId }) =>
    stored.get(id)?.name !== name || stored.get(id).partyId !== partyId;
  const problems = after.results.filter(isTouched).map((result) => {
    if (!isOnBallot(kindOfLine(result.name, parties.get(result.partyId)?.name)))
      return t('results:problems.notCandidate', { name: result.name });
    const isRepeated = after.results.some((other) => other !== result && isSamePerson(other, result));
    return (
      isRepeated &&
      !isIndependent(parties.get(result.partyId)?.name) &&
      t('results:problems.twice', { name: result.name })
    );
  });
  return [...new Set(problems.filter(Boolean))];
}

/**
 * Why a race cannot go from `before` to `after`. Files, forms and the API all pass through here.
 * `winnersStated` says that whoever sent the votes also said who won with them.
 */
export function contestProblems({ t, election }, { parties }, { before, after, winnersStated }) {
  const hasWinner = winnersOf(after.results).length > 0;
  const lostTheLead = hasTrailingWinner(after.results) && !hasTrailingWinner(before.results);
  return [
    ...nameProblems(t, parties, before, after),
    ...figureProblems(t, after),
    hasWinner && after.constituency.stage === 'provisional' && t('results:problems.provisionalWinner'),
    hasWinner && isCancelled(election, before.constituency) && t('results:problems.cancelledWinner'),
    lostTheLead && !winnersStated && t('results:problems.lostTheLead'),
  ].filter(Boolean);
}

/** Marks those with the most votes. A tie for the last seat, or a lead for "None of the above", needs a decision. */
export function withMostVotesWinning(results, seats) {
  const people = results.filter(({ name }) => kindOfLine(name) !== 'none');
  const mark = (wins) =>
    results.map((result) => ({
      ...result,
      isWinner: Number(people.includes(result) && Boolean(wins(result))),
    }));
  if (results.length <= seats && people.length === results.length) return { results: mark(() => true) };
  if (results.some(({ votes }) => votes === null))
    return { results, undecided: hasFigures(results) && 'uncounted' };

  const firstLoser = byVotes(people)[seats]?.votes ?? -1;
  const none = byVotes(results).find((result) => !people.includes(result))?.votes ?? -1;
  const isClear = ({ votes }) => votes > Math.max(firstLoser, none);
  const wasChosen = (result) => !isClear(result) && result.isWinner && result.votes >= firstLoser;
  const free = Math.min(seats, people.length) - people.filter(isClear).length;
  const isDecided = people.filter(wasChosen).length === free;
  return {
    results: mark((result) => isClear(result) || (isDecided && wasChosen(result))),
    undecided: free > 0 && !isDecided && (none > firstLoser ? 'none' : 'tie'),
  };
}
