export const noticeTitles = {
  survey: (q, _user, ids) =>
    q
      .selectFrom('surveys')
      .select(['id', 'title'])
      .where('id', 'in', ids)
      .where('hiddenAt', 'is', null)
      .execute(),
};
