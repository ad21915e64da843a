import { MOST_UNREAD_COUNTED } from '@election-platform/contract/notifications';
import { isoTime } from '../../db/rows.js';
import { featureModules } from '../../platform/modules.js';
import { pageOf } from '../../platform/paging.js';

let titleFinders;

/**
 * A feature's `notice-titles.js` exports `noticeTitles: { <first word of a kind>: (q, user, ids) => rows }`, each row
 * being `{ id, title, from? }`. Titles are read with the feed, so they vanish with the subject or the reader's access.
 */
async function titlesOf(q, user, rows) {
  titleFinders ??= (await featureModules('notice-titles.js')).flatMap((module) =>
    Object.entries(module.noticeTitles),
  );
  const titles = new Map();
  for (const [subject, find] of titleFinders) {
    const ids = rows.filter(({ kind }) => kind.startsWith(`${subject}.`)).map(({ subjectId }) => subjectId);
    if (ids.length) for (const row of await find(q, user, ids)) titles.set(row.id, row);
  }
  return titles;
}

export function listNotifications({ db }, user, input) {
  const mine = db.read.selectFrom('notifications').selectAll().where('userId', '=', user.id);
  return pageOf(mine, input, { by: ['createdAt', 'id'] }, async (rows) => {
    const titles = await titlesOf(db.read, user, rows);
    return rows.map(({ id, kind, subjectId, detail, urgent, earlierCount, readAt, createdAt }) => ({
      id,
      kind,
      subjectId,
      detail: JSON.parse(detail),
      urgent: Boolean(urgent),
      title: titles.get(subjectId)?.title ?? null,
      from: titles.get(subjectId)?.from ?? null,
      earlierCount,
      read: readAt !== null,
      createdAt: isoTime(createdAt),
    }));
  });
}

export function countUnread({ db }, user) {
  const unread = db.read
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', user.id)
    .where('readAt', 'is', null)
    .limit(MOST_UNREAD_COUNTED);
  return db.read
    .selectFrom(unread.as('unread'))
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirst();
}

export async function markNotificationsRead(ctx, user, { subjectIds, upTo }) {
  await ctx.db.write((tx) =>
    tx
      .updateTable('notifications')
      .set({ readAt: tx.now })
      .where('userId', '=', user.id)
      .where('readAt', 'is', null)
      .$if(Boolean(subjectIds), (update) => update.where('subjectId', 'in', subjectIds))
      .$if(Boolean(upTo), (update) => update.where('createdAt', '<=', Date.parse(upTo)))
      .execute(),
  );
  return countUnread(ctx, user);
}
