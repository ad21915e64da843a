import { newId } from '../../db/rows.js';
import { sumOf } from './figures.js';

/** A station's figures as they are stored. The votes go in the ballot's order, so equal figures are equal text. */
export function stationResultRow({ constituency, results }, stationId, { votes, spoiltBallots }, now) {
  const given = results.filter(({ id }) => votes[id] != null).map(({ id }) => [id, votes[id]]);
  return {
    id: newId(),
    constituencyId: constituency.id,
    stationId,
    votes: JSON.stringify(Object.fromEntries(given)),
    spoiltBallots: spoiltBallots ?? null,
    updatedAt: now,
  };
}

const alters = (old, value) => old != null && old !== value;
const altersFigures = ({ was, is }) =>
  was &&
  (alters(was.spoiltBallots, is?.spoiltBallots) ||
    Object.keys(was.votes).some((id) => alters(was.votes[id], is?.votes[id])));

/**
 * A race after some of its stations' figures change. Each of `moves` is `{ station, was, is }`, where either side may be
 * absent. The sums move by the difference, so one station costs the same in a race of any size.
 */
export function withStationFigures(before, moves) {
  const { constituency: race } = before;
  const shift = (read) =>
    moves.reduce((sum, { was, is }) => sum + (is ? (read(is) ?? 0) : 0) - (was ? (read(was) ?? 0) : 0), 0);
  const stationsReported = race.stationsReported + shift(() => 1);
  function movedSum(sum, read) {
    const isKnown = sum !== null || moves.some(({ is }) => is && read(is) != null);
    return stationsReported && isKnown ? sum + shift(read) : null;
  }
  const summed = before.results.map((result) => ({
    ...result,
    stationVotes: movedSum(result.stationVotes, ({ votes }) => votes[result.id]),
  }));

  // Provisional totals that came whole stand until the stations catch up with them.
  const wereSums = before.results.every(({ votes, stationVotes }) => votes === stationVotes);
  const follows = race.stage !== 'final' && (wereSums || sumOf(summed, 'stationVotes') >= sumOf(summed));
  const wasStated = !follows && race.stationsCounted > race.stationsReported;
  const constituency = {
    ...race,
    stage: race.stage ?? 'provisional',
    stationsReported,
    stationsCounted: Math.max(stationsReported, wasStated ? race.stationsCounted : 0),
    stationSpoilt: movedSum(race.stationSpoilt, ({ spoiltBallots }) => spoiltBallots),
  };
  const results = follows ? summed.map((result) => ({ ...result, votes: result.stationVotes })) : summed;

  const altered = race.stage === 'final' ? moves.filter(altersFigures) : [];
  const listed = (side) =>
    altered.map((move) => ({
      name: move.station.name,
      votes: move[side]?.votes,
      spoiltBallots: move[side]?.spoiltBallots,
    }));
  return {
    before: { ...before, stations: listed('was') },
    after: { constituency, results, stations: listed('is') },
  };
}
