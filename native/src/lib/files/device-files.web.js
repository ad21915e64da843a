export const describePicked = ({ uri, name, mimeType, file }) => ({
  uri,
  name,
  type: mimeType,
  size: file.size,
  blob: file,
});

/** Offers text or bytes as a download. */
export async function saveFile({ name, type, content }) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser keeps no copies of its own for the app. */
export const forgetCachedFiles = async () => {};
