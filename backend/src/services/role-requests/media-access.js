export const mediaAccess = {
  proof: (_ctx, user, media) => user && (media.ownerId === user.id || user.roles.includes('admin')),
};
