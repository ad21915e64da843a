import {
  forgetWords,
  planNewestSearch,
  planSearch,
  queueWords,
  reindexWords,
} from '../../platform/search.js';

const SCOPE = 'complaint';
const entryOf = ({ id, title, body, place, createdAt }) => [id, `${title} ${body} ${place ?? ''}`, createdAt];

export const indexComplaint = (tx, complaint) => queueWords(tx, SCOPE, entryOf(complaint));
export const reindexComplaint = (tx, complaint) => reindexWords(tx, SCOPE, [entryOf(complaint)]);
export const forgetComplaint = (tx, complaintId) => forgetWords(tx, SCOPE, [complaintId]);

export const planComplaintSearch = (q, text) => planSearch(q, SCOPE, text);
export const planNewestComplaintSearch = (q, text) => planNewestSearch(q, SCOPE, text);
