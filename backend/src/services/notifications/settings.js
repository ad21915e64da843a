import { TOPICS } from '@election-platform/contract/notice-topics';
import { insertRows, skipExisting } from '../../db/rows.js';

export async function getNotificationSettings({ db }, user) {
  const muted = await db.read
    .selectFrom('mutedTopics')
    .select('topic')
    .where('userId', '=', user.id)
    .execute();
  const mutedSenders = await db.read
    .selectFrom('mutedSenders')
    .innerJoin('users', 'users.id', 'mutedSenders.senderId')
    .select(['users.id', 'users.name'])
    .where('userId', '=', user.id)
    .orderBy('users.name')
    .execute();
  const isOn = (name) => !muted.some(({ topic }) => topic === name);
  return { push: Object.fromEntries(TOPICS.map((topic) => [topic, isOn(topic)])), mutedSenders };
}

export async function updateNotificationSettings(ctx, user, { push }) {
  const on = TOPICS.filter((topic) => push[topic] === true);
  const off = TOPICS.filter((topic) => push[topic] === false).map((topic) => ({ userId: user.id, topic }));
  await ctx.db.write(async (tx) => {
    if (on.length)
      await tx.deleteFrom('mutedTopics').where('userId', '=', user.id).where('topic', 'in', on).execute();
    await insertRows(tx, 'mutedTopics', off, skipExisting);
  });
  return getNotificationSettings(ctx, user);
}
