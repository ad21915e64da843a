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
  const data = { account: await getMe(ctx, user), uploads: await uploadsOf(ctx.db.read, user) };
  for (const feature of await featureModules('personal-data.js'))
    Object.assign(data, await feature.exportData?.(ctx, user));
  return { name: 'my-data.json', body: JSON.stringify(data, null, 2) };
}
