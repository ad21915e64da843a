import { IMPORT_FIELDS } from '@election-platform/contract/imports';
import { fold } from '@election-platform/contract/text';
import { cellText } from '../../../platform/tables/cells.js';
import { headerKey } from '../../../platform/tables/headers.js';
import { openSource } from '../../../platform/tables/open-source.js';

const PREVIEW_ROWS = 5;
const SAMPLE_ROWS = 200;
const PLACE = '(constituency|division|district|ward|area|riding|seat)';
const STATION = '(station|pollingplace|pollingunit|centre|center|venue)';

// Tried in order against headers with their case and spacing removed. A pair is joined with a space.
const LIKELY = {
  constituencies: {
    code: [`${PLACE}(code|id|number|no|uri)$`, '(code|cd)\\d*$', '^[a-z]{0,3}id$'],
    name: [`${PLACE}(name|nm|label)?$`, '(name|nm)\\d*$'],
    registeredVoters: ['electorate|electors|registered|enrol|voterreg'],
    ballotsCast: ['(ballots|votes)cast|^ballots$', '^validvotes$'],
    spoiltBallots: ['^(spoil|invalid|informal|rejected)'],
    seats: ['^(numberof)?(seats|vacancies)$'],
  },
  results: {
    constituency: [`${PLACE}(code|id|name|nm|label)?$`],
    candidateCode: ['(candidate|person)(id|code|number|no)$'],
    name: ['^(candidate)?fullname$', ['(first|given|fore)(names?|nm)$', '(sur|last|family)name$']],
    party: ['party(name|nm|label)?$'],
    partyShort: ['party(ab|short|acronym|code)'],
    votes: ['^(total)?votes(won|received|polled)?$'],
    isWinner: ['^(is)?(elected|winner|won)$'],
  },
  stations: {
    code: [`${STATION}(code|id|number|no)$`, '^id$'],
    name: [`${STATION}(name|nm)?$`],
    address: ['address'],
    booths: ['booths'],
    opens: ['^open'],
    closes: ['^clos'],
    accessibility: ['access'],
  },
};

function likelyColumn(headers, [name, field], patterns = []) {
  const matching = (pattern) => headers.find((header) => new RegExp(pattern).test(headerKey(header)));
  const exact = [name, ...(field.headers ?? [])].map((header) => `^${headerKey(header)}$`);
  return [...exact, ...patterns]
    .map((pattern) => [pattern].flat().map(matching))
    .find((found) => found.every(Boolean));
}

/** The column whose cells are most often the code or name of a known constituency, if most of them are. */
function constituencyColumn(headers, rows, known) {
  const tries = ['code', 'name'].flatMap((matchBy) => {
    const values = new Set(known.map((area) => fold(area[matchBy])));
    const hitsIn = (column) => rows.filter((cells) => values.has(fold(cells[column]))).length;
    return headers.map((header, column) => ({ matchBy, header, hits: hitsIn(column) }));
  });
  const [best] = tries.sort((a, b) => b.hits - a.hits);
  return best?.hits > rows.length / 2 ? best : null;
}

/** Runs in a worker thread, and yields what the import screen shows before anything is chosen. */
export async function* inspectFile({ path, kind, known }) {
  const fields = Object.entries(IMPORT_FIELDS[kind]);
  const expected = fields.flatMap(([name, field]) => [name, ...(field.headers ?? [])]);
  const { format, total, headers, ...source } = await openSource(path, expected);
  const rows = [];
  for await (const { cells } of source.rows) {
    if (cells.some(cellText)) rows.push(headers.map((_, column) => cellText(cells[column]).slice(0, 200)));
    if (rows.length === SAMPLE_ROWS) break;
  }

  const columns = Object.fromEntries(
    fields.map((entry) => [entry[0], likelyColumn(headers, entry, LIKELY[kind][entry[0]]) ?? null]),
  );
  const { matchBy = 'code', header } = constituencyColumn(headers, rows, known) ?? {};
  if (header) columns[kind === 'constituencies' ? matchBy : 'constituency'] = [header];
  yield { format, total, headers, rows: rows.slice(0, PREVIEW_ROWS), columns, matchBy };
}
