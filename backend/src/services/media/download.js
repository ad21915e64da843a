import { featureModules } from '../../platform/modules.js';
import { found, refuse } from '../../platform/refusal.js';
import { smallKeyOf } from './files.js';

let rules;

// A feature's `media-access.js` exports `mediaAccess`: `{ purpose: (ctx, user, media) => boolean }`, which is
// asked about attached files. `user` is null for a visitor.
async function mayOpen(ctx, user, media) {
  if (!media.subjectId) return Boolean(user) && media.ownerId === user.id;
  if (media.hiddenAt) return Boolean(user?.roles.includes('admin'));
  rules ??= Object.assign(
    {},
    ...(await featureModules('media-access.js')).map((module) => module.mediaAccess),
  );
  return Boolean(await rules[media.purpose]?.(ctx, user, media));
}

export async function getMedia(ctx, user, { mediaId, small }) {
  const media = found(
    await ctx.db.read.selectFrom('media').selectAll().where('id', '=', mediaId).executeTakeFirst(),
  );
  if (!(await mayOpen(ctx, user, media))) refuse('not_found');
  const isPhoto = media.contentType === 'image/jpeg';
  const isPrivate = ['proof', 'report', 'count'].includes(media.purpose);
  return {
    body: found(await ctx.files.get(small && isPhoto ? smallKeyOf(media.fileKey) : media.fileKey)),
    type: media.contentType,
    name: isPhoto ? undefined : 'proof.pdf',
    // Phones are shared, so private files stay out of the browser's cache. It asks again for a public one, which
    // can be hidden at any moment.
    cacheControl: isPrivate ? 'no-store' : 'private, no-cache',
    etag: media.fileKey,
  };
}
