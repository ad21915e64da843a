import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { CODE_PAGES } from '@election-platform/contract/tables';

const PAGES = Object.keys(CODE_PAGES);
// No code page uses these bytes inside a letter.
const CELL_END = /[,;"<>\t\r\n]| {2,}/;
const LONGEST_CELL = 4096;
const CELLS_TO_RANK_BY = 100;
const MOST_NAMES_SHOWN = 3;
const SHOWN_EACH_SIDE = 24;

/** The first cells with letters beyond ASCII, and every later one that brings a byte not met before. */
async function tellingCells(read) {
  const cells = new Set();
  const met = new Set();
  function consider(cell) {
    const before = met.size;
    const letters = cell.match(/[\x80-\xff]/g) ?? [];
    for (const letter of letters) met.add(letter);
    if (met.size > before || (letters.length && cells.size < CELLS_TO_RANK_BY)) cells.add(cell);
  }
  let rest = '';
  for await (const bytes of read()) {
    const found = (rest + bytes.toString('latin1')).split(CELL_END);
    rest = found.pop().slice(-LONGEST_CELL);
    found.forEach(consider);
  }
  consider(rest);
  return [...cells].map((cell) => Buffer.from(cell, 'latin1'));
}

function byLikelihood(cells) {
  const sample = Buffer.concat(cells.flatMap((cell) => [cell, Buffer.from('\n')]));
  const ranked = chardet
    .detectAll(sample, { ignoreThreshold: true })
    .filter(({ encoding }) => encoding && iconv.encodingExists(encoding))
    .map(({ encoding }) => PAGES.find((page) => iconv.getCodec(page) === iconv.getCodec(encoding)));
  return [...new Set([...ranked.filter(Boolean), ...PAGES])];
}

/** The positions of the few cells that best tell the readings apart. "Zoë" alone is the same in several pages. */
function cellsToShow(readings) {
  const spread = (shown) => new Set(readings.map(({ names }) => shown.map((at) => names[at]).join())).size;
  let shown = [];
  while (!shown.length || (shown.length < MOST_NAMES_SHOWN && spread(shown) < readings.length)) {
    const tries = readings[0].names.map((_, at) => [...shown, at]);
    shown = tries.reduce((best, other) => (spread(other) > spread(best) ? other : best));
  }
  return shown;
}

function shortened(name) {
  const at = name.search(/\P{ASCII}/u);
  return name.slice(Math.max(0, at - SHOWN_EACH_SIDE), at + SHOWN_EACH_SIDE).trim();
}

/** Each way of reading some bytes as `{ encoding, sample }`, likeliest first. Pages that agree throughout are one. */
export async function likelyPages(read) {
  const cells = await tellingCells(read);
  const readings = new Map();
  for (const encoding of byLikelihood(cells)) {
    const names = cells.map((cell) => iconv.decode(cell, encoding));
    const all = names.join();
    if (!readings.has(all) && !/[\ufffd\p{Cc}]/u.test(all)) readings.set(all, { encoding, names });
  }
  if (!readings.size) return [];
  const shown = cellsToShow([...readings.values()]);
  return [...readings.values()].map(({ encoding, names }) => ({
    encoding,
    sample: shown.map((at) => shortened(names[at])).join(' · '),
  }));
}
