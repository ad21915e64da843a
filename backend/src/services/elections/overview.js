import { electionTag } from '@election-platform/contract/cache-tags';
import { groupBy } from '../../db/rows.js';
import { keep, resultsOf } from './queries.js';
import { topologyOf } from './topology.js';
import { electionRow } from './views.js';

export function leadingParty(winners) {
  if (!winners) return null;
  const [first, second] = [...groupBy(winners, 'partyId')].sort(([, a], [, b]) => b.length - a.length);
  return first[1].length === second?.[1].length ? 'shared' : (first[0] ?? 'no-party');
}

async function buildOverview(ctx, electionId) {
  await electionRow(ctx.db.read, electionId);
  const { topology, named } = await topologyOf(ctx, electionId);
  const winners = groupBy(
    await resultsOf(ctx.db.read, electionId)
      .select(['constituencyId', 'partyId'])
      .where('isWinner', '=', 1)
      .execute(),
    'constituencyId',
  );
  return {
    topology,
    constituencies: named.map((area) => ({ ...area, wonBy: leadingParty(winners.get(area.id)) })),
  };
}

export function getOverview(ctx, _visitor, { electionId }) {
  const size = ({ constituencies }) => 500 + constituencies.length * 300;
  return keep(ctx, `overview:${electionId}`, size, () => buildOverview(ctx, electionId), [
    electionTag(electionId),
  ]);
}
