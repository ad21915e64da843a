/**
 * Leaves out of a query what this user has blocked; a visitor's is unchanged. The columns are named with their
 * table. An item whose author's name is hidden goes only when it is blocked itself: if it went with the author's
 * signed items, that would reveal who wrote it. Rows that meet the condition `unless` always stay.
 */
export function withoutBlocked(query, user, { id, authorId, hideName, unless }) {
  if (!user) return query;
  return query.where((eb) => {
    const author = hideName
      ? eb.case().when(hideName, '=', 0).then(eb.ref(authorId)).end()
      : eb.ref(authorId);
    const block = eb
      .selectFrom('blocks')
      .select('blocks.targetId')
      .where('blocks.userId', '=', user.id)
      .where('blocks.targetId', 'in', [eb.ref(id), author]);
    const notBlocked = eb.not(eb.exists(block));
    return unless ? eb.or([unless, notBlocked]) : notBlocked;
  });
}
