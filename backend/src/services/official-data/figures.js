const COUNTS = ['registeredVoters', 'ballotsCast', 'spoiltBallots'];

const number = (value) => value.toLocaleString('en');
const exceeds = (value, limit) => value != null && limit != null && value > limit;
const byVotes = (results) => results.toSorted((a, b) => (b.votes ?? -1) - (a.votes ?? -1));

export const winnersOf = (results) => results.filter((result) => result.isWinner);
export const seatsOf = (constituency, results) =>
  constituency.statedSeats ?? (winnersOf(results).length || 1);
export const isPublished = (results) => results.some((result) => result.votes !== null || result.isWinner);

/** Why a constituency's figures cannot all be true, as sentences. */
export function figureProblems(constituency, results) {
  const { registeredVoters, ballotsCast, spoiltBallots } = constituency;
  const seats = seatsOf(constituency, results);
  const voters = ballotsCast ?? registeredVoters;
  const allowance =
    voters != null && `${number(voters)} ${ballotsCast == null ? 'registered voters' : 'ballots cast'}`;
  const total = results.reduce((sum, { votes }) => sum + (votes ?? 0), 0);
  const [leader] = byVotes(results);
  const problems = [];

  if (exceeds(ballotsCast, registeredVoters))
    problems.push(`${allowance} is more than the ${number(registeredVoters)} registered voters.`);
  if (exceeds(spoiltBallots, voters))
    problems.push(`${number(spoiltBallots)} spoilt ballots is more than the ${allowance}.`);
  if (exceeds(leader?.votes, voters))
    problems.push(`${leader.name} has ${number(leader.votes)} votes, more than the ${allowance}.`);
  else if (exceeds(total / seats, voters))
    problems.push(
      `The votes add up to ${number(total)}, more than ${allowance} allow with seats set to ${seats}.`,
    );
  if (winnersOf(results).length > seats)
    problems.push(`${winnersOf(results).length} winners are marked, but seats is set to ${seats}.`);
  return problems;
}

/** Whether someone who lost has more votes than someone who won, as preference systems allow. */
export function hasTrailingWinner(results) {
  const lowest = byVotes(winnersOf(results)).at(-1);
  return results.some((result) => !result.isWinner && exceeds(result.votes, lowest?.votes));
}

/** Marks those with the most votes. In a tie for the last seat only an earlier decision makes a winner. */
export function withMostVotesWinning(results, seats) {
  const mark = (wins) => results.map((result) => ({ ...result, isWinner: Number(Boolean(wins(result))) }));
  if (results.length <= seats) return { results: mark(() => true) };
  if (results.some(({ votes }) => votes === null))
    return { results, undecided: isPublished(results) && 'uncounted' };

  const firstLoser = byVotes(results)[seats].votes;
  const free = seats - results.filter(({ votes }) => votes > firstLoser).length;
  const isDecided = winnersOf(results).filter(({ votes }) => votes === firstLoser).length === free;
  return {
    results: mark(
      ({ votes, isWinner }) => votes > firstLoser || (isDecided && isWinner && votes === firstLoser),
    ),
    undecided: free > 0 && !isDecided && 'tie',
  };
}

function snapshotOf({ constituency, results }) {
  return JSON.stringify({
    ...Object.fromEntries(COUNTS.map((name) => [name, constituency[name]])),
    results: byVotes(results).map(({ id, name, votes, isWinner }) => ({
      id,
      name,
      votes,
      isWinner: Boolean(isWinner),
    })),
  });
}

function changesPublishedFigures(before, after) {
  if (!isPublished(before.results)) return false;
  const now = new Map(after.results.map((result) => [result.id, result]));
  const known = new Set(before.results.map(({ id }) => id));
  const differs = (old, value) => old !== null && old !== value;
  return (
    COUNTS.some((name) => differs(before.constituency[name], after.constituency[name])) ||
    before.results.some(({ id, votes }) => differs(votes, now.get(id)?.votes)) ||
    winnersOf(before.results).some(({ id }) => !now.get(id)?.isWinner) ||
    after.results.some(({ id, votes }) => votes !== null && !known.has(id))
  );
}

/** The record to keep when a change alters what was published, or null. Filling in a blank is no correction. */
export function correctionOf(before, after) {
  if (!changesPublishedFigures(before, after)) return null;
  return {
    constituencyId: after.constituency.id,
    previous: snapshotOf(before),
    corrected: snapshotOf(after),
  };
}
