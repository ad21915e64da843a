import { readdirSync } from 'node:fs';

const APP = new URL('../../native/src/app/', import.meta.url);

/** Every screen's path, with its parameters still in brackets. */
export const routes = readdirSync(APP, { recursive: true })
  .filter((file) => file.endsWith('.js') && !/_layout|\+native-intent/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index\.js$|\.js$/g, '')}`)
  .sort();

/** Gives a function that fills a route's parameters with records of the demo that its candidate can open. */
export async function demoPaths({ ctx, world }) {
  const first = async (table, where = {}) =>
    (
      await ctx.db.read
        .selectFrom(table)
        .select('id')
        .where((eb) => eb.and(where))
        .orderBy('id')
        .executeTakeFirst()
    ).id;
  const { upcoming, past, counting } = world.elections;
  const records = {
    alert: () => first('alerts', { senderId: world.candidate.id }),
    complaint: () => first('complaints', { areaId: world.areas[0].id, status: 'in_progress' }),
    constituency: () => first('constituencies', { electionId: past.id }),
    election: (route) => (({ admin: upcoming, live: counting })[route.split('/')[1]] ?? past).id,
    gig: () => first('gigs'),
    member: () => world.team.lead.memberId,
    news: () => first('articles'),
    party: () => first('parties'),
    profile: () => world.candidate.profileId,
    report: () => first('reports', { teamId: world.team.id }),
    request: () => first('roleRequests'),
    station: () => first('stations', { electionId: counting.id }),
    survey: () => first('surveys', { ownerId: world.candidate.id }),
    task: () => first('tasks', { teamId: world.team.id }),
    team: () => world.team.id,
    topic: () => 'eligibility',
    user: () => world.citizen.id,
    voter: () => first('voters'),
  };

  return async (route) => {
    let path = route;
    for (const [whole, folder, param] of route.matchAll(/(?<=([\w-]+)\/|\/)\[(\w+)\]/g)) {
      const name =
        param === 'id' ? folder.replace(/ies$/, 'y').replace(/(?<!new)s$/, '') : param.replace(/Id$/, '');
      if (!records[name]) throw new Error(`Name a demo record for ${whole} of ${route}`);
      path = path.replace(whole, await records[name](route));
    }
    return path;
  };
}
