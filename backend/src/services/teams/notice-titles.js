export const noticeTitles = {
  team: (q, user, ids) =>
    q
      .selectFrom('teamMembers')
      .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
      .select(['teams.id', 'teams.name as title'])
      .where('userId', '=', user.id)
      .where('teamId', 'in', ids)
      .execute(),
};
