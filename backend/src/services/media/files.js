export const smallKeyOf = (fileKey) => `${fileKey}-small`;

export async function removeFiles({ files }, keys) {
  for (const key of keys) await Promise.all([files.remove(key), files.remove(smallKeyOf(key))]);
}
