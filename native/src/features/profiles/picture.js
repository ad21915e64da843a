import { api } from '@/lib/api';

/** A stored picture as the value of a `PhotosField`. */
export const pictureValue = (url) => (url ? [{ id: url, uri: url, stored: true }] : []);

async function urlOf(photo) {
  if (photo.stored) return photo.uri;
  return (await api.uploadMedia({ id: photo.id, purpose: 'profile', file: photo })).url;
}

/** A `FormScreen`'s `prepare`, which uploads the form's `picture` and sends its URL as `field`. */
export const sendingPictureAs =
  (field) =>
  async ({ picture: [photo] }) => ({ [field]: photo ? await urlOf(photo) : null });
