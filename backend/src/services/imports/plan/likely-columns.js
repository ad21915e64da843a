import { IMPORT_FIELDS } from '@election-platform/contract/imports';
import { headerKey } from '../../../platform/tables/headers.js';

const PLACE = '(constituency|division|district|ward|area|riding|seat)';
const STATION = '(station|pollingplace|pollingunit|centre|center|venue)';

// Tried in order against headers with their case and spacing removed. A pair is joined with a space.
const RESULTS = {
  constituency: [`${PLACE}(code|id|number|no)$`, `${PLACE}(name|nm|label)?$`],
  candidateCode: ['(candidate|person)(id|code|number|no)$'],
  name: ['^(candidate)?fullname$', ['(first|given|fore)(names?|nm)$', '(sur|last|family)name$']],
  party: ['party(name|nm|label)?$'],
  partyShort: ['party(ab|short|acronym|code)'],
  votes: ['^(total)?votes(won|received|polled)?$'],
  office: ['^(post|officename|contest(name)?)$'],
  validVotes: ['^(total)?(valid(ated)?|formal)votes$'],
  otherVotes: ['^(remainder|others?)votes$'],
  stationsCounted: ['(stations|precincts|places|units)(counted|report(ed|ing))$'],
  isWinner: ['^(is)?(elected|winner|won)$'],
};
const LIKELY = {
  constituencies: {
    code: [`${PLACE}(code|id|number|no|uri)$`, '(code|cd)\\d*$', '^[a-z]{0,3}id$'],
    name: [`${PLACE}(name|nm|label)?$`, '(name|nm)\\d*$'],
    registeredVoters: ['electorate|electors|registered|enrol|voterreg'],
    ballotsCast: ['(ballots|votes)cast|^ballots$'],
    spoiltBallots: ['^(spoil|invalid|informal|rejected)', '^votes(rejected|disq)'],
    seats: ['^(numberof)?(seats|vacancies)$'],
  },
  results: RESULTS,
  stationResults: {
    ...RESULTS,
    station: [
      `(${STATION}|precinct|booth|^pu|^ps)(code|id|number|no)$`,
      `(${STATION}|precinct|booth)(name|nm)?$`,
    ],
    votes: [...RESULTS.votes, '^ordinaryvotes$'],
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

/** The headers that seem to hold each field of this kind of file, or null. */
export function likelyColumns(kind, headers) {
  const columns = Object.fromEntries(
    Object.entries(IMPORT_FIELDS[kind]).map((entry) => [
      entry[0],
      likelyColumn(headers, entry, LIKELY[kind][entry[0]]) ?? null,
    ]),
  );
  const addressParts = headers.filter((header) => ADDRESS_PART.test(headerKey(header)));
  if (columns.address === null && addressParts.length) columns.address = addressParts.slice(0, MOST_JOINED);
  return columns;
}

export const namesStations = (headers) => Boolean(likelyColumns('stationResults', headers).station);
