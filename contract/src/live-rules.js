import { hasTrailingWinner, kindOfLine } from './ballot-rules.js';

/** How long after election day the app points to the live page. */
export const COUNT_DAYS = 14;
const MOST_SHOWN = 6;

/**
 * Where a counted race stands. `ahead` are its winners once it is declared, and before that whoever would be elected
 * on these votes; nobody leads for a place that is tied.
 */
export function leadersOf({ seats, totalVotes, results }) {
  const people = results.slice(0, seats + 2).filter(({ name }) => kindOfLine(name) !== 'none');
  const winners = results.filter(({ isWinner }) => isWinner);
  const nextVotes = people[seats]?.votes ?? 0;
  const isDecidedByVotes =
    totalVotes > 0 && people.length > seats && !(winners.length && hasTrailingWinner(results));
  return {
    declared: winners.length > 0,
    ahead: winners.length ? winners : people.slice(0, seats).filter(({ votes }) => votes > nextVotes),
    margin: isDecidedByVotes ? people[seats - 1].votes - nextVotes : null,
  };
}

/** A race, as `getResults` gives it, cut down to what a card shows. Its winners are never cut for a loser. */
export function briefOf(race) {
  const { constituency, seats, totalVotes, stationCount, figuresAt, results } = race;
  const { id, name, stage, stationsCounted } = constituency;
  const { declared, margin } = leadersOf(race);
  const top = [...results]
    .sort((a, b) => b.isWinner - a.isWinner)
    .slice(0, Math.min(seats + 1, MOST_SHOWN))
    .map((each) => {
      const { party, colour, votes, share, isWinner } = each;
      return { id: each.id, name: each.name, party, colour, votes, share, isWinner };
    });
  return {
    id,
    name,
    stage,
    seats,
    declared,
    stationsCounted,
    stationCount,
    totalVotes,
    margin,
    figuresAt,
    top,
  };
}

/** "12 of 61 stations counted", or null where no station has been. */
export function stationsLine(t, counted, total) {
  if (!counted) return null;
  return total >= counted
    ? t('liveResults:stationsOf', { counted, count: total })
    : t('liveResults:stations', { count: counted });
}
