import { Directory, File, Paths } from 'expo-file-system';

// Android empties the cache folder where pickers leave photos, so the ones we still need move out of it.
// Only ids are saved, since iOS moves the documents folder when the app is updated.
const folderOf = (owner) => new Directory(Paths.document, 'photos', owner);
const fileOf = (owner, id) => new File(folderOf(owner), `${id}.jpg`);

export async function keepPhoto(owner, photo) {
  const copy = fileOf(owner, photo.id);
  if (copy.exists) return;
  folderOf(owner).create({ intermediates: true, idempotent: true });
  // An app killed during the copy must not leave half a photo under the final name.
  const partial = new File(folderOf(owner), `${photo.id}.part`);
  await new File(photo.uri).copy(partial, { overwrite: true });
  await partial.move(copy);
}

/** The address of a kept photo, or null if it is gone. */
export async function keptPhotoUri(owner, id) {
  const file = fileOf(owner, id);
  return file.exists ? file.uri : null;
}

export async function dropPhotos(owner) {
  const folder = folderOf(owner);
  if (folder.exists) folder.delete();
}
