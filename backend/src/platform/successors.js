import { insertTerms } from './search.js';

// A former id is one more term by which its successor is found.
const scope = 'former-id';

/** Lets links to a record that is merged away lead to the one that stays. */
export const noteSuccessor = (tx, formerId, successorId) =>
  insertTerms(tx, [{ scope, term: formerId, subjectTime: tx.now, subjectId: successorId }]);

async function successorOf(q, term) {
  const latest = await q
    .selectFrom('searchTerms')
    .select('subjectId')
    .where((eb) => eb.and({ scope, term }))
    .orderBy('subjectTime', 'desc')
    .executeTakeFirst();
  return latest?.subjectId;
}

/** What `find` gives for an id, or else for whatever that record was merged into. */
export async function findOrSuccessor(q, id, find) {
  const tried = new Set();
  for (let next = id; next && !tried.has(next); next = await successorOf(q, next)) {
    const record = await find(next);
    if (record) return record;
    tried.add(next);
  }
  return undefined;
}
