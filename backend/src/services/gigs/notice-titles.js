export const noticeTitles = {
  gig: (q, _user, ids) =>
    q
      .selectFrom('gigs')
      .select(['id', 'task as title'])
      .where('id', 'in', ids)
      .where('hiddenAt', 'is', null)
      .execute(),
};
