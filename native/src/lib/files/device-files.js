import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const DOWNLOADS = 'downloads';
const PRIVATE_FOLDERS = [DOWNLOADS, 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export const describePicked = ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType,
  size: new File(uri).size,
});

/** Offers text or bytes as a file, through the share sheet. */
export async function saveFile({ name, type, content }) {
  const file = new File(Paths.cache, DOWNLOADS, name.replace(/[\\/]/g, '-'));
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: type });
}

/** Removes the photos, picked documents and downloads that a user leaves in the phone's cache. */
export async function forgetCachedFiles() {
  for (const name of PRIVATE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
