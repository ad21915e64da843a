/** The team's tree is candidate → lead → worker, with the manager and the aide on branches of their own. */
export const MANAGERS = ['candidate', 'manager'];
export const ABOVE_WORKER = [...MANAGERS, 'lead'];
export const WORKERS_CHAIN = [...ABOVE_WORKER, 'worker'];
export const TEAM = [...WORKERS_CHAIN, 'aide'];

/** The aide alone has been given the inbox and the voter lists. */
export const OFFICE = ['candidate', 'aide'];
export const RIVALS = ['candidate', 'rival'];
export const POSTERS = ['observer', 'organisation', 'news'];
export const SURVEYORS = [...RIVALS, ...POSTERS];
export const ADMIN = ['admin'];

/** The author hides their name. The freelancer supports the author's complaints and works on the observer's gig. */
const CITIZENS = ['citizen', 'author', 'freelancer'];
export const ACTIVE = [...CITIZENS, ...TEAM, 'rival', 'rivalsAide', 'exMember', ...POSTERS, ...ADMIN];
export const SIGNED_IN = [...ACTIVE, 'suspended'];
export const EVERYONE = [...SIGNED_IN, 'visitor'];

export const except = (readers, ...left) => readers.filter((reader) => !left.includes(reader));

/** Expects the same readers for each of these calls, which need no input beyond their path. */
export const each = (readers, names) => Object.fromEntries(names.split(' ').map((name) => [name, [readers]]));
