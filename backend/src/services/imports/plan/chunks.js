export const CHUNK_ROWS = 400;
const CHUNK_CHARACTERS = 500_000;

/** Rows in pieces that each make a short write, however large their boundaries. */
export function* chunksBySize(rows) {
  let chunk = [];
  let characters = 0;
  for (const row of rows) {
    characters += row.geometry?.length ?? 0;
    if (chunk.push(row) < CHUNK_ROWS && characters < CHUNK_CHARACTERS) continue;
    yield chunk;
    [chunk, characters] = [[], 0];
  }
  if (chunk.length) yield chunk;
}
