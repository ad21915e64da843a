/** React Native's XMLHttpRequest streams a part of this shape from disk. Android refuses one without a type. */
export const uploadPart = async ({ uri, name, type }) => ({
  uri,
  name,
  type: type || 'application/octet-stream',
});
