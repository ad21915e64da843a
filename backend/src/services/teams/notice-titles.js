export const noticeTitles = {
  team(q, user, ids) {
    const withMe = (column) => q.selectFrom('teamMembers').select('teamId').where(column, '=', user.id);
    return q
      .selectFrom('teams')
      .select(['id', 'name as title'])
      .where('id', 'in', ids)
      .where((eb) =>
        eb.or([
          eb('ownerId', '=', user.id),
          eb('id', 'in', withMe('userId')),
          eb('id', 'in', withMe('offeredToId')),
        ]),
      )
      .execute();
  },
};
