import { isoTime } from '../../db/rows.js';
import { featureModules } from '../../platform/modules.js';
import { mediaUrlOf } from '../media/attachments.js';
import { getMe } from './users.js';

async function uploadsOf(q, user) {
  const rows = await q
    .selectFrom('media')
    .select(['id', 'purpose', 'createdAt'])
    .where('ownerId', '=', user.id)
    .execute();
  return rows.map(({ id, purpose, createdAt }) => ({
    url: mediaUrlOf(id),
    purpose,
    createdAt: isoTime(createdAt),
  }));
}

export async function exportMe(ctx, user) {
  await ctx.rates.spend('export', user.id);
  // Each feature reads all that it holds of this person, however much that is.
  const unhurried = { ...ctx, db: { ...ctx.db, read: ctx.db.aside } };
  const data = { account: await getMe(ctx, user), uploads: await uploadsOf(ctx.db.aside, user) };
  for (const feature of await featureModules('personal-data.js'))
    Object.assign(data, await feature.exportData?.(unhurried, user));
  return { name: 'my-data.json', body: JSON.stringify(data, null, 2) };
}
