import { opensItsSubject } from '@election-platform/contract/notice-kinds';
import { prepared } from '../../db/prepared.js';
import { chunksOf, insertRows, newId } from '../../db/rows.js';
import { tellUsers } from '../../platform/live.js';
import { queuePushes } from './push-queue.js';

async function whoMuted(tx, senderId, userIds) {
  const rows = await tx
    .selectFrom('mutedSenders')
    .select('userId')
    .where('senderId', '=', senderId)
    .where('userId', 'in', userIds)
    .union(
      tx
        .selectFrom('blocks')
        .select('userId')
        .where('userId', 'in', userIds)
        .where('targetId', '=', senderId),
    )
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

const deleteUnread = prepared((tx, { userIds, alike }) =>
  tx
    .deleteFrom('notifications')
    .where('userId', 'in', userIds)
    .where('readAt', 'is', null)
    .where('urgent', '=', 0)
    .where((eb) => eb.and(alike))
    .returning(['userId', 'earlierCount']),
);

/** Removes the unread notices that a new one stands for, and gives how many each user had. */
async function takeEarlier(tx, userIds, { kind, subjectId, detail, urgent }) {
  const counts = new Map();
  if (urgent || !userIds.length) return counts;
  const alike = { subjectId, kind, ...(!opensItsSubject(kind) && { detail }) };
  for (const { userId, earlierCount } of await deleteUnread(tx, { userIds, alike }))
    counts.set(userId, (counts.get(userId) ?? 0) + earlierCount + 1);
  return counts;
}

/**
 * Gives each user a feed entry, a socket event and a push. For more than a few hundred people, use `notifyMany`.
 * The entry replaces their unread ones of the same kind and subject.
 *
 * - `kind`: a row of the contract's NOTICE_KINDS.
 * - `detail`: ids and codes, never names or contacts.
 * - `urgent`: an emergency, whose push goes ahead of all others and ignores toggles.
 * - `isFirst`: the subject is new, so there is nothing to replace.
 * - `senderId`: leaves out those who muted or blocked this user.
 */
export async function notify(tx, userIds, notice) {
  const { kind, subjectId, detail = {}, urgent = false, senderId } = notice;
  const entry = {
    kind,
    subjectId,
    detail: JSON.stringify(detail),
    urgent: Number(urgent),
    createdAt: tx.now,
  };
  for (const chunk of chunksOf([...new Set(userIds)].filter(Boolean))) {
    const muted = senderId ? await whoMuted(tx, senderId, chunk) : new Set();
    const recipients = chunk.filter((userId) => !muted.has(userId));
    const earlier = notice.isFirst ? new Map() : await takeEarlier(tx, recipients, entry);
    await insertRows(
      tx,
      'notifications',
      recipients.map((userId) => ({ id: newId(), userId, ...entry, earlierCount: earlier.get(userId) ?? 0 })),
    );
    tellUsers(tx, recipients, { type: kind, subjectId });
    await queuePushes(tx, recipients, notice);
  }
}

/** Pushes an emergency again, with no second feed entry. */
export async function repeatPush(tx, userIds, notice) {
  for (const chunk of chunksOf([...new Set(userIds)]))
    await queuePushes(tx, chunk, { ...notice, urgent: true });
}
