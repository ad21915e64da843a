export async function uploadPart({ uri, name, type, blob }) {
  return new File([blob ?? (await (await fetch(uri)).blob())], name, { type });
}
