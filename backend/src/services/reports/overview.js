import { sql } from 'kysely';
import { groupBy, isoTime } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { inBranch, pathUnder } from '../teams/paths.js';
import { requireMembership } from '../teams/membership.js';
import { listEmergencies } from './emergencies.js';

const MOST_GROUPS = 8;

function peopleUnder(q, user, { branch }) {
  return q.selectFrom('teamMembers').where(inBranch(branch)).where('userId', '!=', user.id);
}

const quietSince = (since) => (eb) =>
  eb.or([eb('lastReportAt', 'is', null), eb('lastReportAt', '<', Date.parse(since))]);

/** Task counts by the branch that starts one level under the caller, area and status. */
function countTasks(q, { manages, branch }, now) {
  const head = sql`substr("teamMembers".path, 1, ${sql.lit(pathUnder(branch.path, 0).length)})`;
  return q
    .selectFrom('tasks')
    .leftJoin('teamMembers', 'teamMembers.id', 'assigneeId')
    .select(({ fn, and, eb }) => [
      head.as('head'),
      'tasks.areaKey',
      'status',
      fn.min('area').as('area'),
      fn.countAll().as('count'),
      fn
        .countAll()
        .filterWhere(and([eb('isDone', '=', 0), eb('dueAt', '<', now)]))
        .as('overdue'),
    ])
    .where('tasks.teamId', '=', branch.teamId)
    .$if(!manages, (query) => query.where(inBranch(branch)))
    .groupBy([head, 'tasks.areaKey', 'status'])
    .execute();
}

function totalsOf(counts) {
  const totals = { todo: 0, doing: 0, blocked: 0, done: 0 };
  for (const { status, count } of counts) totals[status] += count;
  return totals;
}

/** The groups with most left to do, named by `nameOf(row)`, then one without a name for all the rest. */
async function progressBy(counts, field, namerFor) {
  const left = ({ todo, doing, blocked }) => todo + doing + blocked;
  const groups = [...groupBy(counts, field)]
    .filter(([key]) => key)
    .map(([key, rows]) => ({ key, first: rows[0], totals: totalsOf(rows) }))
    .sort((a, b) => left(b.totals) - left(a.totals) || (a.key < b.key ? -1 : 1))
    .slice(0, MOST_GROUPS);
  const keys = groups.map(({ key }) => key);
  const nameOf = keys.length && (await namerFor(keys));
  const rest = counts.filter((row) => !keys.includes(row[field]));
  return [
    ...groups.map(({ first, totals }) => ({ name: nameOf(first), ...totals })),
    ...(rest.length ? [{ name: null, ...totalsOf(rest) }] : []),
  ];
}

export async function getTeamOverview(ctx, user, { teamId, since }) {
  const q = ctx.db.read;
  const membership = await requireMembership(q, teamId, user);
  const [emergencies, people, counts] = await Promise.all([
    listEmergencies(ctx, user, { teamId }),
    peopleUnder(q, user, membership)
      .select(({ fn }) => [
        fn.countAll().as('memberCount'),
        fn.countAll().filterWhere(quietSince(since)).as('quietCount'),
      ])
      .executeTakeFirst(),
    countTasks(ctx.db.aside, membership, ctx.clock.now()),
  ]);

  async function headNamer(paths) {
    const heads = await q
      .selectFrom('teamMembers')
      .select(['path', 'name'])
      .where('teamId', '=', teamId)
      .where('path', 'in', paths)
      .execute();
    return (row) => heads.find(({ path }) => path === row.head)?.name ?? null;
  }

  return {
    emergencies,
    ...people,
    overdueCount: counts.reduce((sum, { overdue }) => sum + overdue, 0),
    branches: await progressBy(counts, 'head', headNamer),
    areas: await progressBy(counts, 'areaKey', () => (row) => row.area),
  };
}

export async function listQuietMembers({ db }, user, input) {
  const quiet = peopleUnder(db.read, user, await requireMembership(db.read, input.teamId, user))
    .select(['id', 'name', 'sortName', 'areaName', 'phone', 'lastReportAt'])
    .where(quietSince(input.since));
  return pageOf(quiet, input, { by: ['sortName', 'id'], direction: 'asc' }, (rows) =>
    rows.map(({ sortName, ...member }) => ({ ...member, lastReportAt: isoTime(member.lastReportAt) })),
  );
}
