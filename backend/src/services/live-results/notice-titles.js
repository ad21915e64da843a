export const noticeTitles = {
  race: (q, _user, ids) =>
    q.selectFrom('constituencies').select(['id', 'name as title']).where('id', 'in', ids).execute(),
};
