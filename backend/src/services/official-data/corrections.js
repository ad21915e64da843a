import { byVotes, winnersOf } from './figures.js';

const COUNTS = ['registeredVoters', 'ballotsCast', 'spoiltBallots', 'otherVotes'];
const KEPT = [...COUNTS, 'seats', 'stage'];

/** `stations` lists the figures of any stations that the change touches. */
export function snapshotOf({ constituency, results, stations }, parties) {
  return JSON.stringify({
    ...Object.fromEntries(KEPT.map((name) => [name, constituency[name]])),
    results: byVotes(results).map(({ id, name, partyId, votes, isWinner }) => {
      return { id, name, party: parties?.get(partyId)?.name, votes, isWinner: Boolean(isWinner) };
    }),
    stations,
  });
}

/** Whether a change alters anything final. Filling in a blank or mending a name does not. */
export function isCorrection(before, after) {
  const [was, is] = [before.constituency, after.constituency];
  if (was.stage !== 'final') return false;
  const now = new Map(after.results.map((result) => [result.id, result]));
  const known = new Set(before.results.map(({ id }) => id));
  const won = winnersOf(before.results);
  const differs = (old, value) => old !== null && old !== value;
  return (
    is.stage !== 'final' ||
    before.stations?.length > 0 ||
    COUNTS.some((name) => differs(was[name], is[name])) ||
    (was.seats !== is.seats && (won.length > 0 || was.statedSeats !== is.statedSeats)) ||
    before.results.some(({ id, votes }) => differs(votes, now.get(id)?.votes)) ||
    before.results.some(({ id, partyId }) => now.has(id) && now.get(id).partyId !== partyId) ||
    won.some(({ id }) => !now.get(id)?.isWinner) ||
    after.results.some(({ id, votes }) => votes !== null && !known.has(id))
  );
}
