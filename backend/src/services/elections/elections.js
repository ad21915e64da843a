import { dayIn, electionStatus } from '@election-platform/contract/election-rules';
import { DAY } from '@election-platform/contract/limits';
import { groupBy } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { candidatesIn } from './candidates.js';
import { constituenciesOf, containingWords, isDecided, resultsOf } from './queries.js';
import { summaryOf } from './summary.js';
import { electionRow, viewOfConstituency, viewOfElection } from './views.js';

/** A condition on `elections`. Only those dated within a day of today in UTC depend on their own zone. */
async function hasStatus({ db, clock }, status) {
  const now = clock.now();
  const [from, to] = [dayIn('UTC', now - DAY), dayIn('UTC', now + DAY)];
  const near = await db.read
    .selectFrom('elections')
    .select(['id', 'date', 'timeZone', 'schedule'])
    .where((eb) => eb.between('date', from, to))
    .execute();
  const matching = near.filter((election) => electionStatus(election, now) === status);
  return (eb) =>
    eb.or([
      status === 'past'
        ? eb('date', '<', from).and('elections.schedule', '!=', 'postponed')
        : eb('date', '>', to).or('elections.schedule', '=', 'postponed'),
      ...matching.map(({ id }) => eb('elections.id', '=', id)),
    ]);
}

export async function listElections(ctx, _visitor, { status, level, ...paging }) {
  const decided = (eb) => resultsOf(eb, eb.ref('elections.id')).select('results.id').where(isDecided);
  const counting = (eb) =>
    constituenciesOf(eb, eb.ref('elections.id'))
      .select('stage')
      .where('stage', '=', 'provisional')
      .where('constituencies.schedule', '!=', 'cancelled');
  let elections = ctx.db.read
    .selectFrom('elections')
    .selectAll()
    .select((eb) => [eb.exists(decided(eb)).as('hasResults'), eb.exists(counting(eb)).as('isCounting')]);
  if (status) elections = elections.where(await hasStatus(ctx, status));
  if (level) elections = elections.where('level', '=', level);
  const order = { by: ['date', 'id'], direction: status === 'upcoming' ? 'asc' : 'desc' };
  return pageOf(elections, paging, order, (rows) =>
    rows.map((row) => ({
      ...viewOfElection(row, ctx.clock.now()),
      hasResults: Boolean(row.hasResults),
      isCounting: Boolean(row.isCounting),
    })),
  );
}

/** Elections still to come. Those held in these areas lead, then those open to the general public, each soonest first. */
export async function upcomingElections(ctx, { areaIds = [], limit = 5 } = {}) {
  const heldIn = (eb) =>
    eb.exists(constituenciesOf(eb, eb.ref('elections.id')).select('areaId').where('areaId', 'in', areaIds));
  const rows = await ctx.db.read
    .selectFrom('elections')
    .selectAll()
    .where(await hasStatus(ctx, 'upcoming'))
    .orderBy((eb) => eb('schedule', '=', 'cancelled'))
    .$if(areaIds.length > 0, (query) => query.orderBy(heldIn, 'desc'))
    .orderBy((eb) => eb('level', 'in', ['national', 'provincial', 'local']), 'desc')
    .orderBy((eb) => eb('schedule', '=', 'postponed'))
    .orderBy('date')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => viewOfElection(row, ctx.clock.now()));
}

export async function getElection(ctx, _visitor, { electionId }) {
  const election = viewOfElection(await electionRow(ctx.db.read, electionId), ctx.clock.now());
  return { ...election, summary: await summaryOf(ctx, electionId) };
}

export async function listConstituencies(ctx, _visitor, { electionId, q, ...paging }) {
  await electionRow(ctx.db.read, electionId);
  const matching = containingWords(constituenciesOf(ctx.db.read, electionId).selectAll(), q, 'code');
  return pageOf(matching, paging, { by: ['sortName', 'id'], direction: 'asc' }, async (rows) => {
    const winners = groupBy(await candidatesIn(ctx, rows, { winnersOnly: true }), 'constituencyId');
    return rows.map((row) => ({ ...viewOfConstituency(row), winners: winners.get(row.id) ?? [] }));
  });
}
