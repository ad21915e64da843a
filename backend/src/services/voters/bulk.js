import { VOTER_LIMITS } from '@election-platform/contract/voters';
import { groupBy } from '../../db/rows.js';
import { pageOf } from '../../platform/paging.js';
import { openList, openOwnList } from './access.js';
import { BY_NAME, votersOf } from './queries.js';

const ROWS_PER_WRITE = 250;

/** The ids of a selection, a few at a time, so that other writes get their turn between the steps. */
async function* selectedIds(db, list, { voterIds, matching }) {
  let query = votersOf(db.aside, list, matching).select(BY_NAME.by);
  if (voterIds) query = query.where('id', 'in', voterIds);
  let cursor = null;
  do {
    const page = await pageOf(query, { cursor, limit: ROWS_PER_WRITE }, BY_NAME);
    if (page.items.length) yield page.items.map(({ id }) => id);
    cursor = page.nextCursor;
  } while (cursor);
}

function marksAfter(voter, { contactStatus, addTag, removeTag, matching }, outcome) {
  // Someone's wish not to be contacted is never undone by a sweep that did not single such people out.
  const isKept = voter.contactStatus === 'do_not_contact' && matching && !matching.contactStatus;
  if (isKept && contactStatus && contactStatus !== voter.contactStatus) outcome.keptDoNotContact++;
  const tags = JSON.parse(voter.tags).filter((tag) => tag !== removeTag);
  if (addTag && !tags.includes(addTag)) {
    if (tags.length < VOTER_LIMITS.tags) tags.push(addTag);
    else outcome.fullOfTags++;
  }
  return { contactStatus: (!isKept && contactStatus) || voter.contactStatus, tags: JSON.stringify(tags) };
}

async function markSome(tx, ids, input) {
  const outcome = { changed: 0, keptDoNotContact: 0, fullOfTags: 0 };
  // Updating the rows locks them.
  const voters = await tx
    .updateTable('voters')
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', 'in', ids)
    .returning(['id', 'contactStatus', 'tags'])
    .execute();
  const changed = voters
    .map(({ id, ...marks }) => ({
      id,
      before: JSON.stringify(marks),
      after: JSON.stringify(marksAfter(marks, input, outcome)),
    }))
    .filter(({ before, after }) => before !== after);
  for (const [marks, alike] of groupBy(changed, 'after')) {
    const alikeIds = alike.map(({ id }) => id);
    await tx.updateTable('voters').set(JSON.parse(marks)).where('id', 'in', alikeIds).execute();
  }
  return { ...outcome, changed: changed.length };
}

export async function updateVoters({ db }, user, input) {
  const list = await openList(db.read, user, input.ownerId);
  const total = { changed: 0, keptDoNotContact: 0, fullOfTags: 0 };
  for await (const ids of selectedIds(db, list, input)) {
    const outcome = await db.write((tx) => markSome(tx, ids, input));
    for (const name of Object.keys(total)) total[name] += outcome[name];
  }
  return total;
}

export async function deleteVoters({ db }, user, input) {
  let deleted = 0;
  for await (const ids of selectedIds(db, await openOwnList(db.read, user, input.ownerId), input)) {
    const outcome = await db.write((tx) => tx.deleteFrom('voters').where('id', 'in', ids).executeTakeFirst());
    deleted += Number(outcome.numDeletedRows);
  }
  return { deleted };
}
