import { groupBy } from '../../db/rows.js';
import { constituenciesOf } from '../elections/queries.js';
import { pageOfList } from '../polling/list-page.js';
import { openScope, seatsOf } from '../polling/scope.js';
import { listMembers, listTeamAreas } from '../teams/members.js';
import { seatInReach } from '../teams/membership.js';
import { boardMaker, boardOf, tallyOf } from './states.js';

async function byConstituency(ctx, _user, scope, input) {
  const board = await boardOf(ctx, scope, input);
  const byPlace = groupBy(board.stations, 'constituencyId');
  const places = await constituenciesOf(ctx.db.read, scope.deployment.electionId)
    .select(['id', 'name'])
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const page = pageOfList(
    places.filter(({ id }) => byPlace.has(id)),
    input,
  );
  return {
    ...page,
    items: page.items.map((place) => ({
      ...place,
      tally: tallyOf({ ...board, stations: byPlace.get(place.id) }),
    })),
  };
}

async function tallied(ctx, scope, input, page, groupOf) {
  const boardOfSeats = await boardMaker(ctx, scope, input);
  const items = [];
  for (const item of page.items) {
    const { id, seats } = await groupOf(item);
    items.push({ id, name: item.name, tally: tallyOf(await boardOfSeats(seats)) });
  }
  return { items, nextCursor: page.nextCursor };
}

async function byArea(ctx, user, scope, input) {
  const { teamId, cursor, limit } = input;
  const page = await listTeamAreas(ctx, user, { teamId, cursor, limit, of: 'members' });
  return tallied(ctx, scope, input, page, ({ name }) => ({ id: name, seats: seatsOf(scope.branch, name) }));
}

async function byBranch(ctx, user, scope, input) {
  const { teamId, cursor, limit, branchOf, area } = input;
  const { membership } = scope;
  const under = branchOf ?? (membership.manages ? 'top' : membership.member.id);
  const page = await listMembers(ctx, user, { teamId, cursor, limit, under });
  return tallied(ctx, scope, input, page, async ({ id }) => ({
    id,
    seats: seatsOf(await seatInReach(ctx.db.read, membership, id), area),
  }));
}

const GROUPINGS = { constituency: byConstituency, area: byArea, branch: byBranch };

export async function listBoardGroups(ctx, user, input) {
  return GROUPINGS[input.by](ctx, user, await openScope(ctx, user, input), input);
}
