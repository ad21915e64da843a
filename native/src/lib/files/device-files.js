import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const describePicked = ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType,
  size: new File(uri).size,
});

/** Offers text or bytes as a file, through the share sheet. */
export async function saveFile({ name, type, content }) {
  const file = new File(Paths.cache, name.replace(/[\\/]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: type });
}
