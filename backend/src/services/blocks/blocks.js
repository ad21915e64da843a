/** As much of a user, or a visitor, as a prepared query needs to choose what they see. */
export const readerOf = (user) => user && { id: user.id, areaIds: user.areaIds };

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
    const blocks = eb.selectFrom('blocks').select('blocks.targetId').where('blocks.userId', '=', user.id);
    const block = blocks.where('blocks.targetId', 'in', [eb.ref(id), author]);
    // Most people block nobody, which is worked out once and spares a search for every row.
    return eb.or([eb.not(eb.exists(blocks)), ...(unless ? [unless] : []), eb.not(eb.exists(block))]);
  });
}
