import { keptPhotoUri } from './photo-store';

/** A photo as the app passes it around, ready to show or to upload as a call's `file`. */
export const photoAt = (id, uri) => ({ id, uri, name: 'photo.jpg', type: 'image/jpeg' });

export async function keptPhoto(owner, id) {
  const uri = await keptPhotoUri(owner, id);
  return uri && photoAt(id, uri);
}
