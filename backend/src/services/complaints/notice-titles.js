import { listedComplaints } from './lists.js';

export const noticeTitles = {
  petition: (q, user, ids) =>
    listedComplaints(q, user).select(['id', 'title']).where('id', 'in', ids).execute(),
};
