import { namesIn } from '../../db/rows.js';
import { viewOfWorkStation } from '../polling/directory.js';
import { pageOfList } from '../polling/list-page.js';
import { openScope } from '../polling/scope.js';
import { peopleAt } from './people.js';
import { boardOf, narrowBoard, tallyOf } from './states.js';

export async function boardRows(q, scope, { stateOf, sample }, stations) {
  const peopleOf = await peopleAt(
    q,
    scope,
    stations.map(({ id }) => id),
  );
  const nameOf = await namesIn(
    q,
    'constituencies',
    stations.map(({ constituencyId }) => constituencyId),
  );
  return stations.map((station) => ({
    constituencyName: nameOf(station.constituencyId),
    state: stateOf(station),
    isSampled: sample.has(station.id),
    people: peopleOf(station.id),
    ...viewOfWorkStation(station),
  }));
}

export async function getBoard(ctx, user, input) {
  const scope = await openScope(ctx, user, input);
  const board = await boardOf(ctx, scope, input);
  const listed = await narrowBoard(ctx, scope, board, input);
  const { items, nextCursor } = pageOfList(listed.stations, input, ({ rank }) => rank);
  return { items: await boardRows(ctx.db.read, scope, listed, items), nextCursor, tally: tallyOf(board) };
}
