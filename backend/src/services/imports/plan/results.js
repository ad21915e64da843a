import { fold } from '@election-platform/contract/text';
import { groupBy, newId } from '../../../db/rows.js';
import { contestOf, isSamePerson, readContests, putContest } from '../../official-data/ballots.js';
import {
  figureProblems,
  hasTrailingWinner,
  isPublished,
  winnersOf,
  withMostVotesWinning,
} from '../../official-data/figures.js';
import { constituencyLookup, withoutBlanks } from './lookup.js';

const COMPARED = ['name', 'party', 'votes', 'winner', 'candidateCode'];
const UNDECIDED = {
  tie: 'A tie for the last seat is left for you to decide in',
  uncounted: 'No winner was worked out, as some candidates have no votes yet, in',
};
const NOT_A_PERSON =
  /^(informal|(grand |sub)?total|spoilt|spoiled|invalid|rejected|turnout|electorate)( \1| votes| ballots| papers)?$/i;
const LEAD_CHANGED =
  'With these votes the marked winner no longer leads. Add a winner column, or let the most votes win.';

async function readLines({ workspace, table, options, report }) {
  const lookUp = constituencyLookup(workspace, options.matchBy);
  const lines = [];
  const incomplete = new Set();
  for await (const { row, values, problems } of table.records) {
    const { constituency, problem } = values.constituency ? lookUp(values.constituency) : {};
    if (problem) problems.push(problem);
    if (problems.length) {
      report.reject(row, problems);
      incomplete.add(constituency);
    } else lines.push({ ...values, row, constituency });
  }
  for (const name of new Set(lines.map((line) => line.name).filter((name) => NOT_A_PERSON.test(name))))
    report.warn('These would be listed as candidates. If they are totals, leave their rows out', name);
  return { lines, incomplete };
}

// A file with no party column still finds a candidate whose name is alone on this ballot.
function storedResult(results, line, namesParties) {
  const coded = line.candidateCode && results.find((result) => result.candidateCode === line.candidateCode);
  if (coded) return [coded];
  const namesakes = results.filter((result) => fold(result.name) === fold(line.name));
  return namesakes.filter((result) =>
    isSamePerson(result, namesParties ? line : { ...line, partyId: result.partyId }),
  );
}

/** Lays a constituency's lines over its stored ballot. Gives each line's result by row. */
function overlay({ table, options, report }, ballots, before, lines) {
  const namesParties = table.present.some((field) => field.startsWith('party'));
  const marksWinners = table.present.includes('isWinner') && options.winners === 'column';
  const blank = {
    constituencyId: before.constituency.id,
    candidateCode: null,
    partyId: null,
    votes: null,
    isWinner: 0,
  };
  const byRow = new Map();
  for (const { row, name, candidateCode, votes, ...rest } of lines) {
    const line = { name, candidateCode, votes, partyId: ballots.partyOf(rest)?.id ?? null };
    const stored = storedResult(before.results, line, namesParties);
    const result = { ...(stored[0] ?? { id: newId(), ...blank }), ...withoutBlanks(line) };
    if (namesParties) result.partyId = line.partyId;
    if (marksWinners) result.isWinner = Number(Boolean(rest.isWinner));

    const [earlierRow] =
      [...byRow].find(([, other]) => other.id === result.id || isSamePerson(other, result)) ?? [];
    const advice = 'Give namesakes different candidate codes.';
    if (earlierRow)
      report.reject(row, [`Row ${earlierRow} has the same candidate in this constituency. ${advice}`]);
    else if (stored.length > 1)
      report.reject(row, [`Several candidates here are called “${name}”. ${advice}`]);
    else byRow.set(row, result);
  }
  return { byRow, marksWinners };
}

const isCounted = ({ votes }) => votes !== null;

function warnAbout(report, { constituency, results }, kept, undecided) {
  const { name } = constituency;
  if (undecided) report.warn(UNDECIDED[undecided], name);
  else if (isPublished(results) && !winnersOf(results).length) report.warn('No winner is marked in', name);
  if (!undecided && results.some(isCounted) && !results.every(isCounted))
    report.warn('Some candidates have no votes in', name);
  if (hasTrailingWinner(results))
    report.warn('Check that the winner is right, as it lacks the most votes in', name);
  for (const result of kept)
    report.warn('These candidates are not in the file, and stay as they are', `${result.name} (${name})`);
}

function planContest(job, ballots, before, lines, isComplete) {
  const { workspace, options, report } = job;
  const { constituency } = before;
  const { byRow, marksWinners } = overlay(job, ballots, before, lines);
  const listed = new Set([...byRow.values()].map(({ id }) => id));
  const kept = before.results.filter(({ id }) => !listed.has(id));
  const merged = [...byRow.values(), ...kept];
  // A rejected row may be the winner's.
  const computes = options.winners === 'most-votes' && isComplete && byRow.size === lines.length;
  const { results, undecided } = computes
    ? withMostVotesWinning(merged, constituency.seats ?? 1)
    : { results: merged };

  const problems = figureProblems(constituency, results);
  if (!marksWinners && hasTrailingWinner(results) && !hasTrailingWinner(before.results))
    problems.push(LEAD_CHANGED);
  if (problems.length) {
    for (const row of byRow.keys())
      report.reject(
        row,
        problems.map((problem) => `${constituency.name}: ${problem}`),
      );
    return;
  }

  const after = { constituency, results };
  if (putContest(workspace, ballots, { before, after, reason: options.reason })) report.countCorrection();
  warnAbout(report, after, kept, undecided);
  const shown = (result) =>
    result && {
      ...result,
      party: ballots.parties.get(result.partyId)?.name,
      winner: result.isWinner ? 'yes' : 'no',
    };
  for (const result of results.filter(({ id }) => listed.has(id))) {
    const stored = before.results.find(({ id }) => id === result.id);
    report.count(`${result.name} (${constituency.name})`, shown(stored), shown(result), COMPARED);
  }
}

export async function planResults(q, job) {
  const { lines, incomplete } = await readLines(job);
  const ballots = await readContests(q, job.workspace, { lines });
  for (const [constituency, ownLines] of groupBy(lines, 'constituency')) {
    planContest(job, ballots, contestOf(ballots, constituency), ownLines, !incomplete.has(constituency));
  }
}
