import { fold } from '@election-platform/contract/text';

const foldedAgain = (column, ...tables) =>
  tables.map((table) => [table, (row) => ({ ...row, [column]: fold(row[column]) })]);

/**
 * Every deliberate change that a migration makes to what a release stored, as `[table, (row) => what it becomes]`, in
 * the migrations' order. Leave a dropped column out of the result, and give null for a dropped row.
 */
export const CHANGES = [
  // Search merges more letters.
  ...foldedAgain('sortName', 'areas', 'constituencies', 'newsSources', 'parties', 'profiles'),
  ...foldedAgain('sortName', 'stationRows', 'teamMembers', 'voters'),
  ...foldedAgain('areaKey', 'tasks', 'teamMembers'),
  ...foldedAgain('term', 'searchTerms'),
  // A suspension over a nameless item no longer shows on its author's account.
  ['users', (row) => (row.email === 'nameless@demo.example' ? { ...row, suspendedAt: null } : row)],
];

/** The reply fields that can now hold another type. The changelog must name each. */
export const WIDENED_FIELDS = ['before', 'after'].map(
  (side) => `getResults.json.corrections.changes.${side}`,
);

/** Codes that are no longer sent. The first two only ever chose the words for a field's problem. */
export const RETIRED_ERRORS = ['too_few', 'too_many', 'closing_was_reopened'];
