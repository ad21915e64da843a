import { isoTime } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { ballotsAt } from '../counts/ballots.js';
import { talliesAt } from '../counts/tallies.js';
import { stationFigures } from '../elections/station-results.js';
import { requireStation } from '../polling/directory.js';
import { sampledIds } from '../polling/samples.js';
import { findWork, openScope } from '../polling/scope.js';
import { boardRows } from './board.js';
import { countsFor, repliesFor, turnoutFor } from './records.js';
import { alarmedIds, withAlarm } from './states.js';

async function racesAt(ctx, scope, station) {
  const tallies = await talliesAt(ctx, scope, [station.id]);
  async function withFigures(ballot) {
    const { outcome = null, figures = null } =
      tallies.find((tally) => tally.constituencyId === ballot.id) ?? {};
    const published = (await stationFigures(ctx.db.read, ballot.id, [station.id])).get(station.id);
    const official = published
      ? {
          votes: published.votes,
          spoiltBallots: published.spoiltBallots,
          updatedAt: isoTime(published.updatedAt),
        }
      : null;
    return { ...ballot, outcome, figures, official };
  }
  return Promise.all((await ballotsAt(ctx, station.constituencyId)).map(withFigures));
}

/** A lead may open the stations of their branch, and those that nobody has yet. */
export async function getStationWork(ctx, user, { stationId, ...input }) {
  const q = ctx.db.read;
  const station = await requireStation(ctx, stationId);
  const scope = await openScope(ctx, user, { ...input, electionId: station.electionId });
  const work = await findWork(q, scope.roundId, stationId);
  const board = { stateOf: () => work?.state, sample: await sampledIds(q, scope.deployment) };
  const [row] = await boardRows(q, scope, board, [station]);
  if (row.people.length && row.people.every(({ isOutside }) => isOutside)) refuse('outside_branch');

  const state = row.state ?? (row.people.length ? 'awaited' : 'empty');
  const viewsOf = async (read) =>
    (await read(q, scope.membership, work ? [work.id] : [])).map(({ view }) => view);
  return {
    ...row,
    state: (await alarmedIds(q, scope)).includes(stationId) ? withAlarm(state) : state,
    electionId: station.electionId,
    rehearsalId: input.rehearsal ? scope.roundId : null,
    version: String(work?.revision ?? 0),
    hasProblem: work?.hasProblem === 1,
    races: await racesAt(ctx, scope, station),
    counts: await viewsOf(countsFor),
    replies: await viewsOf(repliesFor),
    turnout: await viewsOf(turnoutFor),
  };
}
