import { IMPORT_FIELDS, RESULT_KINDS } from '@election-platform/contract/imports';
import { fold } from '@election-platform/contract/text';
import { cellText } from '../../../platform/tables/cells.js';
import { openSource } from '../../../platform/tables/open-source.js';
import { likelyColumns, namesStations } from './likely-columns.js';
import { likelyGroups } from './likely-groups.js';

const PREVIEW_ROWS = 5;
const SAMPLE_ROWS = 1000;
// Somebody who stands twice may be spelt in two ways.
const MOST_NAMES_PER_CODE = 1.2;

/** The column whose cells most often hold a known constituency's code or name, with the one that each row means. */
function bestColumn(headers, rows, known, matchBy) {
  const areas = new Map(known.map((area) => [fold(area[matchBy]), area]));
  const tries = headers.map((header, column) => {
    const meant = rows.map((cells) => areas.get(fold(cells[column])));
    return { matchBy, header, meant, hits: meant.filter(Boolean).length };
  });
  const [best] = tries.sort((a, b) => b.hits - a.hits);
  return best?.hits > rows.length / 2 ? best : null;
}

/** Codes are safer than names, unless they are another agency's, which may overlap ours and mean other places. */
function constituencyColumn(headers, rows, known) {
  if (!known.length) return null;
  const [byCode, byName] = ['code', 'name'].map((way) => bestColumn(headers, rows, known, way));
  if (!byCode || !byName) return byCode ?? byName;
  const agreeing = byName.meant.filter((area, row) => area && area === byCode.meant[row]).length;
  return agreeing > byName.hits / 2 ? byCode : byName;
}

/** Whether a column gives one code to several people, as numbers on the ballot do by starting again in each race. */
function isSharedByPeople(headers, rows, { candidateCode, name }) {
  const distinct = (some, columns) =>
    new Set(some.map((cells) => columns.map((header) => cells[headers.indexOf(header)]).join())).size;
  const coded = rows.filter((cells) => cells[headers.indexOf(candidateCode[0])]);
  return distinct(coded, [...candidateCode, ...name]) > distinct(coded, candidateCode) * MOST_NAMES_PER_CODE;
}

/** Runs in a worker, and yields what the import screen shows before anything is chosen. */
export async function* inspectFile({ path, kind, encoding, known }) {
  const expected = Object.entries(IMPORT_FIELDS[kind]).flatMap(([name, field]) => [
    name,
    ...(field.headers ?? []),
  ]);
  const { format, total, headers, ...source } = await openSource(path, expected, { encoding });
  const rows = [];
  for await (const { cells } of source.rows) {
    if (cells.some(cellText)) rows.push(headers.map((_, column) => cellText(cells[column]).slice(0, 200)));
    if (rows.length === SAMPLE_ROWS) break;
  }

  const columns = likelyColumns(kind, headers);
  if (columns.candidateCode && columns.name && isSharedByPeople(headers, rows, columns))
    columns.candidateCode = null;
  const { matchBy = 'code', header } = constituencyColumn(headers, rows, known.areas) ?? {};
  if (header) columns[kind === 'constituencies' ? matchBy : 'constituency'] = [header];
  const wide = RESULT_KINDS.includes(kind) && !columns.name ? likelyGroups(headers, known) : [];
  const byStation = kind === 'results' && namesStations(headers);
  yield { format, total, headers, rows: rows.slice(0, PREVIEW_ROWS), columns, wide, matchBy, byStation };
}
