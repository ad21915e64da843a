import { showing } from '@election-platform/contract/cache-tags';
import { trendingComplaints } from '../complaints/trending.js';
import { upcomingElections } from '../elections/elections.js';
import { waitingPetitions } from '../inbox/waiting.js';
import { countingElections } from '../live-results/count.js';
import { newsForHome } from '../news/articles.js';
import { surveysForHome } from '../surveys/answering.js';
import { openOffers } from '../team-changes/offers.js';

const SHOWN = { elections: 6, complaints: 3, surveys: 3, news: 12 };
const MOST_COUNTED = 100;

async function needsTeam(q, user) {
  if (!user?.roles.includes('candidate')) return false;
  const member = await q
    .selectFrom('teams')
    .innerJoin('teamMembers', 'teamMembers.teamId', 'teams.id')
    .select('teamMembers.id')
    .where('teams.ownerId', '=', user.id)
    .limit(1)
    .executeTakeFirst();
  return !member;
}

async function waitingRoleRequests(q, user) {
  if (!user?.roles.includes('admin')) return 0;
  return (
    await q
      .selectFrom('roleRequests')
      .select('id')
      .where('status', '=', 'pending')
      .limit(MOST_COUNTED)
      .execute()
  ).length;
}

function electionsFor(ctx, areaIds) {
  return ctx.cache.get(`home elections ${areaIds}`, { tag: showing('elections') }, () =>
    upcomingElections(ctx, { areaIds, limit: SHOWN.elections }),
  );
}

export async function getHome(ctx, user) {
  const q = ctx.db.read;
  return {
    elections: await electionsFor(ctx, user?.areaIds ?? []),
    counting: await ctx.cache.get('home counts', { tag: showing('elections') }, () => countingElections(ctx)),
    ...(await trendingComplaints(q, user, SHOWN.complaints)),
    surveys: user ? await surveysForHome(ctx, user, SHOWN.surveys) : [],
    news: await newsForHome(ctx, SHOWN.news),
    needsTeam: await needsTeam(q, user),
    isInvited: Boolean(user) && (await openOffers(q, user.id, ctx.clock.now())).length > 0,
    waitingPetitions: await waitingPetitions(ctx, user),
    waitingRoleRequests: await waitingRoleRequests(q, user),
  };
}
