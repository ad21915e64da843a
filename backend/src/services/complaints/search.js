import { matchingWordsOfMany, reindexWords } from '../../platform/search.js';

export function indexComplaint(tx, { id, title, body, place }) {
  return reindexWords(tx, 'complaint', [[id, `${title} ${body} ${place ?? ''}`]]);
}

/** Resolves to the query, narrowed to the complaints in which each word of `text` starts a word. */
export function matchingComplaints(q, query, text) {
  return matchingWordsOfMany(q, query, { scope: 'complaint', idColumn: 'complaints.id', text });
}
