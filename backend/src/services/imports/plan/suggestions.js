import { IMPORT_FIELDS } from '@election-platform/contract/imports';
import { fold } from '@election-platform/contract/text';
import { cellText } from '../../../platform/tables/cells.js';
import { headerKey } from '../../../platform/tables/headers.js';
import { openSource } from '../../../platform/tables/open-source.js';

const PREVIEW_ROWS = 5;
const SAMPLE_ROWS = 1000;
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
    booths: ['booths'],
    opens: ['^open'],
    closes: ['^clos'],
    accessibility: ['access'],
  },
  districts: {
    code: ['(district|precinct|block|^pd)(code|id|number|no|ref)$', '^pollingdistrict$'],
    name: ['(district|precinct|block|area)(name|nm)$', '^(village|ward)(name)?$'],
    station: [`${STATION}(code|id|number|no)$`, `${STATION}(name|nm)?$`],
    registeredVoters: ['electorate|electors|registered|voters$'],
  },
};

const ADDRESS_PART = /address|premises(name|nm)|suburb|town$|postcode/;
const MOST_JOINED = 8;

function likelyColumn(headers, [name, field], patterns = []) {
  const matching = (pattern) => headers.find((header) => new RegExp(pattern).test(headerKey(header)));
  const exact = [name, ...(field.headers ?? [])].map((header) => `^${headerKey(header)}$`);
  return [...exact, ...patterns]
    .map((pattern) => [pattern].flat().map(matching))
    .find((found) => found.every(Boolean));
}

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
  const addressParts = headers.filter((header) => ADDRESS_PART.test(headerKey(header)));
  if (columns.address === null && addressParts.length) columns.address = addressParts.slice(0, MOST_JOINED);
  const { matchBy = 'code', header } = constituencyColumn(headers, rows, known) ?? {};
  if (header) columns[kind === 'constituencies' ? matchBy : 'constituency'] = [header];
  yield { format, total, headers, rows: rows.slice(0, PREVIEW_ROWS), columns, matchBy };
}
