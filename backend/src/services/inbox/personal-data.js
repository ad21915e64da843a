import { withIsoTimes } from '../../db/rows.js';

const profileOf = (q, user) => q.selectFrom('profiles').select('id').where('userId', '=', user.id);

export async function exportData({ db: { read: q } }, user) {
  const notes = q.selectFrom('inboxNotes').select(['complaintId', 'action', 'text', 'createdAt']);
  const replies = q.selectFrom('savedReplies').select(['title', 'text']);
  return {
    inboxNotes: withIsoTimes(await notes.where('authorId', '=', user.id).execute()),
    savedReplies: await replies.where('profileId', 'in', profileOf(q, user)).execute(),
  };
}

// A profile that was on a ballot outlives its account, but its office's private papers do not.
export async function erase(tx, user) {
  for (const table of ['inboxNotes', 'savedReplies'])
    await tx.deleteFrom(table).where('profileId', 'in', profileOf(tx, user)).execute();
}
