import { readableBy } from './readers.js';

export const noticeTitles = {
  report: (q, user, ids) =>
    q
      .selectFrom('reports')
      .leftJoin('users', 'users.id', 'senderId')
      .select(['reports.id', 'reports.text as title', 'users.name as from'])
      .where('reports.id', 'in', ids)
      .where(readableBy(user))
      .execute(),
};
