/**
 * A selection, on a query that joins `users`, of the name that a survey or gig goes out under: the organisation
 * that an administrator approved for a role still held, or else the person. A candidate always signs their own.
 */
export const publicName = (alias) => (eb) => {
  const held = eb.selectFrom('userRoles').select('role').whereRef('userRoles.userId', '=', 'users.id');
  const organisation = eb
    .selectFrom('roleRequests')
    .select('orgName')
    .whereRef('roleRequests.userId', '=', 'users.id')
    .where('roleRequests.status', '=', 'approved')
    .where('roleRequests.role', 'in', held)
    .where(eb.not(eb.exists(held.where('role', '=', 'candidate'))))
    .orderBy('roleRequests.createdAt', 'desc')
    .limit(1);
  return eb.fn.coalesce(organisation, 'users.name').as(alias);
};
