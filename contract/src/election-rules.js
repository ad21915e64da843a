import { kindOfLine } from './ballot-rules.js';
import { LANGUAGES } from './languages.js';
import { DAY } from './limits.js';

const calendars = new Map();

const CLOCKS = [{}, { dayPeriod: 'short' }, { hourCycle: 'h23' }];

/** Urdu and Hindi would get "AM" in Latin letters. They name the part of the day, or else count to 24. */
function clockOf(locale) {
  if (LANGUAGES[locale.split('-')[0]]?.script === 'latin') return {};
  const sample = (clock) => new Intl.DateTimeFormat(locale, { hour: 'numeric', ...clock }).format(0);
  return CLOCKS.find((clock) => !/[a-z]/i.test(sample(clock)));
}

/** A date formatter. An old phone lacks newer zone names, such as Europe/Kyiv, and then its own zone stands in. */
export function dateFormatter(locale, { timeZone, ...fields }) {
  const style = { ...fields, ...(fields.hour && clockOf(locale)) };
  try {
    return new Intl.DateTimeFormat(locale, { ...style, timeZone });
  } catch {
    return new Intl.DateTimeFormat(locale, style);
  }
}

/** The date that it is in a time zone at a moment, as `2030-05-01`. */
export function dayIn(timeZone, now) {
  if (!calendars.has(timeZone)) {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit' };
    calendars.set(timeZone, dateFormatter('en-US', { ...digits, timeZone }));
  }
  const [month, day, year] = calendars.get(timeZone).format(now).split('/');
  return `${year}-${month}-${day}`;
}

/** Calendar days from today, in that zone, to a date. It is 0 on the day and negative after it. */
export const daysUntil = ({ date, timeZone }, now) =>
  (Date.parse(date) - Date.parse(dayIn(timeZone, now))) / DAY;

/** A postponed election is still to come, whatever day it was once set for. */
export const electionStatus = (election, now) =>
  election.schedule !== 'postponed' && daysUntil(election, now) < 0 ? 'past' : 'upcoming';

/** The constituency that holds a race's boundary, districts and stations. */
export const placeIdOf = (race) => race.firstRaceId ?? race.id;

const seatsOf = (constituency, winnerCount) => constituency.seats ?? Math.max(1, winnerCount);

/** The ballots that count towards turnout. Where voters mark several names, votes say nothing of ballots. */
export function ballotsOf(constituency, { totalVotes, winnerCount }) {
  if (!constituency.registeredVoters || constituency.stage === 'provisional') return null;
  if (constituency.ballotsCast !== null) return constituency.ballotsCast;
  return totalVotes > 0 && seatsOf(constituency, winnerCount) === 1 ? totalVotes : null;
}

function outcomeOf({ ranked, seats, totalVotes, winnerCount, isPast }) {
  if (!totalVotes) {
    const uncontested = ranked.length > 0 && ranked.length <= seats;
    if (uncontested && (winnerCount || isPast)) return 'unopposed';
    return winnerCount ? 'declared' : 'awaited';
  }
  const tied = ranked.length > seats && ranked[seats - 1].votes === ranked[seats].votes;
  if (tied && winnerCount < seats) return 'tied';
  return winnerCount ? 'declared' : 'counted';
}

/** The last winner's lead over the best loser, or null unless the winners have the most votes. */
function majorityOf(ranked) {
  const lastWinner = ranked.findLast((candidate) => candidate.isWinner);
  const bestLoser = ranked.find((candidate) => !candidate.isWinner);
  if (lastWinner?.votes == null || bestLoser?.votes == null) return null;
  return lastWinner.votes > bestLoser.votes ? lastWinner.votes - bestLoser.votes : null;
}

/** The figures of one race. `candidates` come in alphabetical order, which they keep while votes are equal or absent. */
export function countRace(constituency, candidates, isPast) {
  const totalVotes = candidates.reduce((sum, { votes }) => sum + (votes ?? 0), constituency.otherVotes ?? 0);
  const winnerCount = candidates.filter(({ isWinner }) => isWinner).length;
  const seats = seatsOf(constituency, winnerCount);
  const ranked = [...candidates].sort((a, b) => (b.votes ?? -1) - (a.votes ?? -1));
  const people = ranked.filter(({ name, isWinner }) => isWinner || kindOfLine(name) !== 'none');
  const ballots = ballotsOf(constituency, { totalVotes, winnerCount });
  const placeOf = (votes) =>
    totalVotes && votes !== null
      ? { share: votes / totalVotes, rank: ranked.findIndex((other) => other.votes === votes) + 1 }
      : { share: null, rank: null };
  return {
    outcome:
      constituency.stage === 'provisional'
        ? 'counted'
        : outcomeOf({ ranked: totalVotes ? people : ranked, seats, totalVotes, winnerCount, isPast }),
    seats,
    totalVotes,
    turnout: ballots === null ? null : ballots / constituency.registeredVoters,
    majority: majorityOf(people),
    results: ranked.map((candidate) => ({ ...candidate, ...placeOf(candidate.votes) })),
  };
}
