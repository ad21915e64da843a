import { isOnBallot, kindOfLine } from '@election-platform/contract/ballot-rules';
import { placeIdOf } from '@election-platform/contract/election-rules';
import { fold } from '@election-platform/contract/text';
import { contestOf } from '../../official-data/ballots.js';
import { racesIn } from '../../official-data/races.js';
import { constituencyLookup, remembering } from './lookup.js';
import { resultsMeant } from './result-lines.js';

const ROWS_PER_REPORT = 5000;

// A spreadsheet drops the zeros that lead a code.
const looseKey = (text) => fold(text).replace(/^0+(?=.)/, '');

/** Gives `find(text)`: the station with this code, or failing that the only one that it could mean. */
async function stationFinder(q, constituencyId) {
  const stations = await q
    .selectFrom('stations')
    .select(['id', 'code', 'name'])
    .where('constituencyId', '=', constituencyId)
    .execute();
  const byCode = new Map(stations.map((station) => [station.code, station]));
  const loosely = remembering(() => {
    const sole = new Map();
    for (const station of stations)
      for (const key of new Set([station.code, station.name].filter(Boolean).map(looseKey)))
        sole.set(key, sole.has(key) ? null : station);
    return sole;
  });
  return (text) => byCode.get(text) ?? loosely().get(looseKey(text));
}

/** Gives `find(line)`: what kind of line it is, and the places on the ballot that it could mean. */
function candidateFinder({ parties }, results) {
  // A party's column may also be headed "None of the above".
  function labelsOf({ name, partyId }) {
    const party = parties.get(partyId);
    return [name, party?.name, party?.importedName, party?.shortName].filter(Boolean).map(fold);
  }
  const find = remembering((_, { candidateCode, name, party }) => {
    const isOfParty = (result) => party && labelsOf(result).includes(fold(party));
    const named =
      name || candidateCode ? resultsMeant(results, { candidateCode, name }) : results.filter(isOfParty);
    const meant = named.some(isOfParty) ? named.filter(isOfParty) : named;
    return {
      kind: meant.length ? 'candidate' : kindOfLine(name ?? party ?? ''),
      places: meant.map((result) => results.indexOf(result)),
    };
  });
  return (line) => find(`${line.candidateCode}\n${line.name}\n${line.party}`, line);
}

/** Writes a line on its station's sheet, or gives why it cannot go there. Namesakes come in the ballot's order. */
function enter(sheet, { kind, places }, { votes }) {
  if (kind === 'spoilt')
    sheet.spoiltBallots = votes === null ? sheet.spoiltBallots : sheet.spoiltBallots + votes;
  else if (kind === 'total') (sheet.totals ??= []).push(votes);
  else if (kind === 'others') sheet.otherVotes += votes;
  else {
    const place = places.find((each) => sheet.votes[each] === undefined);
    if (place === undefined) return 'repeatedAtStation';
    sheet.votes[place] = votes;
  }
  return null;
}

function sheetOf({ sheets, before }, station) {
  if (!sheets.has(station))
    sheets.set(station, {
      rows: [],
      votes: new Array(before.results.length),
      spoiltBallots: null,
      otherVotes: 0,
      totals: null,
    });
  return sheets.get(station);
}

function readLine({ report, t }, count, { row, values, problems }) {
  const station = values.station && count.findStation(values.station);
  const candidate = count.findCandidate(values);
  const name = values.name ?? values.party ?? values.candidateCode ?? '';
  if (candidate.kind === 'remark') return report.warn(t('imports:warnings.leftOut'), name);
  if (!station && kindOfLine(values.station ?? '') === 'total')
    return report.warn(t('imports:warnings.leftOut'), values.station);

  const add = (key) =>
    problems.push(
      t(`imports:problems.${key}`, { name, station: values.station, race: count.before.constituency.name }),
    );
  if (values.station && !station) add('unknownStation');
  if (isOnBallot(candidate.kind) && !candidate.places.length && (name || !problems.length))
    add(name ? 'notOnBallot' : 'nameless');
  if (problems.length) return report.reject(row, problems);
  if (candidate.kind === 'others') report.warn(t('imports:warnings.leftOut'), name);
  const sheet = sheetOf(count, station);
  const fault = enter(sheet, candidate, values);
  if (fault) add(fault);
  else if (sheet.rows.at(-1) !== row) sheet.rows.push(row);
  return fault && report.reject(row, problems);
}

/**
 * Gathers a file's rows, in whatever order they come, into one small sheet for each station of each race. It yields how
 * much it has read, and returns each race as `{ before, sheets }`. A sheet's votes are in the order of the ballot.
 */
export async function* readSheets(q, job, ballots) {
  const { workspace, table, options, report, t } = job;
  const lookUp = constituencyLookup(workspace, options.matchBy, t);
  const races = racesIn(workspace, ballots);
  const counts = new Map();
  let reported = 0;

  async function start(race) {
    const before = contestOf(ballots, race);
    const findStation = await stationFinder(q, placeIdOf(race));
    counts.set(race, {
      before,
      sheets: new Map(),
      findStation,
      findCandidate: candidateFinder(ballots, before.results),
    });
  }

  for await (const record of table.records) {
    const { row, values, problems } = record;
    if (row >= reported + ROWS_PER_REPORT) yield (reported = row) / table.total;
    const { constituency, problem } = values.constituency ? lookUp(values.constituency) : {};
    const race = constituency && races.find(constituency, values.office);
    if (race) {
      if (!counts.has(race)) await start(race);
      readLine(job, counts.get(race), record);
    } else if (problem && kindOfLine(values.constituency) === 'total')
      report.warn(t('imports:warnings.leftOut'), values.constituency);
    else
      report.reject(row, problems.concat(constituency ? t('imports:problems.whichOffice') : (problem ?? [])));
  }
  return [...counts.values()].map(({ before, sheets }) => ({ before, sheets }));
}
