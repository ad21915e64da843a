import iconv from 'iconv-lite';
import { refuseFile } from './refuse-file.js';

const MARKS = { fffe: 'utf-16le', feff: 'utf-16be' };

function decoderFor(encoding) {
  if (/^utf-(8|16[lb]e)$/.test(encoding)) {
    const decoder = new TextDecoder(encoding, { fatal: true });
    return (bytes) => decoder.decode(bytes, { stream: Boolean(bytes) });
  }
  // Node 20's own decoder gets the curly quotes of Windows-1252 wrong.
  const decoder = iconv.getDecoder(encoding);
  return (bytes) => {
    const text = (bytes ? decoder.write(bytes) : decoder.end()) ?? '';
    if (text.includes('\ufffd')) throw new TypeError(`The bytes are not ${encoding}`);
    return text;
  };
}

/** Text a piece at a time. `read()` gives the bytes, in pieces, from their start. */
export async function* textPieces(read, encoding) {
  const decode = decoderFor(encoding);
  for await (const bytes of read()) yield decode(bytes);
  yield decode();
}

async function decodes(read, encoding) {
  const pieces = textPieces(read, encoding);
  try {
    while (!(await pieces.next()).done);
    return true;
  } catch (error) {
    if (error instanceof TypeError) return false;
    throw error;
  }
}

export async function firstPiece(pieces) {
  for await (const piece of pieces) return piece;
  return Buffer.alloc(0);
}

/**
 * The encoding of some bytes: Unicode if they are that, else the `stated` code page. Bytes do not say which page
 * they are in, so without one the refusal carries the likely ones, for a person to choose from.
 */
export async function encodingOf(read, stated) {
  if (stated && !iconv.encodingExists(stated)) refuseFile('unknown_encoding', { encoding: stated });
  const start = await firstPiece(read());
  const marked = MARKS[start.toString('hex', 0, 2)];
  // Several zero bytes belong to a picture, or to UTF-16 that has lost its mark.
  if (!marked && start.subarray(0, 64).filter((byte) => !byte).length > 2) refuseFile('unreadable_file');
  for (const encoding of marked ? [marked] : ['utf-8', stated].filter(Boolean)) {
    if (await decodes(read, encoding)) return encoding;
  }
  const encodings = marked ? [] : await (await import('./code-pages.js')).likelyPages(read);
  if (!encodings.length) refuseFile('unreadable_file');
  return refuseFile('not_unicode', encodings[0], { encodings });
}

export async function wholeText(read, stated) {
  let text = '';
  for await (const piece of textPieces(read, await encodingOf(read, stated))) text += piece;
  return text;
}
