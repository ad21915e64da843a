import { showing } from '@election-platform/contract/cache-tags';
import { LIMITS } from '@election-platform/contract/limits';
import { getMe } from '../accounts/users.js';
import { getOperator } from '../admin/operator.js';
import { countUnread } from '../notifications/feed.js';
import { listEmergencies } from '../reports/emergencies.js';
import { listTasks } from '../tasks/lists.js';
import { listTeams } from '../teams/teams.js';

const WITHOUT_A_TEAM = { emergencies: { items: [], count: 0 }, tasks: { items: [], nextCursor: null } };

async function teamWork(ctx, user) {
  return {
    emergencies: await listEmergencies(ctx, user, {}),
    tasks: await listTasks(ctx, user, { limit: LIMITS.pageItems }),
  };
}

export async function getShell(ctx, user) {
  const teams = await listTeams(ctx, user);
  return {
    user: await getMe(ctx, user),
    unreadCount: (await countUnread(ctx, user)).count,
    operator: await ctx.cache.get('shell operator', { tag: showing('operator') }, () => getOperator(ctx)),
    teams,
    ...(teams.items.length > 0 ? await teamWork(ctx, user) : WITHOUT_A_TEAM),
  };
}
