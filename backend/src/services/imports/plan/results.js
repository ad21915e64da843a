import { hasTrailingWinner, isOnBallot, kindOfLine } from '@election-platform/contract/ballot-rules';
import { groupBy } from '../../../db/rows.js';
import { contestOf, putContest, readContests } from '../../official-data/ballots.js';
import {
  contestProblems,
  hasFigures,
  isCancelled,
  sumOf,
  winnersOf,
  withMostVotesWinning,
} from '../../official-data/figures.js';
import { racesIn } from '../../official-data/races.js';
import { constituencyLookup } from './lookup.js';
import { rejectRace } from './report.js';
import { overlay, raceFigures, resultsMeant, unnamedTotal } from './result-lines.js';

const COMPARED = ['name', 'party', 'votes', 'isWinner', 'candidateCode'];
const RACE_COMPARED = ['stage', 'office', 'spoiltBallots', 'otherVotes', 'stationsCounted'];
const NO_FIGURES = {
  votes: null,
  isWinner: null,
  validVotes: null,
  otherVotes: null,
  stationsCounted: null,
  stage: null,
};

const isCounted = ({ votes }) => votes != null;

async function readLines({ workspace, table, options, report, t }) {
  const lookUp = constituencyLookup(workspace, options.matchBy, t);
  const lines = [];
  const incomplete = new Set();
  for await (const { row, values, problems } of table.records) {
    const { constituency, problem } = values.constituency ? lookUp(values.constituency) : {};
    const label = values.name ?? values.party ?? '';
    const kind = kindOfLine(label, values.party);
    if (kind === 'none') Object.assign(values, { name: label, party: null, partyShort: null });
    if (kind === 'remark' || (problem && kindOfLine(values.constituency) === 'total')) {
      report.warn(t('imports:warnings.leftOut'), kind === 'remark' ? label : values.constituency);
    } else if (problem || problems.length) {
      report.reject(row, problems.concat(problem ?? []));
      incomplete.add(constituency?.areaId);
    } else lines.push({ ...values, ...(options.candidatesOnly && NO_FIGURES), row, kind, constituency });
  }
  return { lines, incomplete };
}

/** Marks a race's winners. `isComplete` is false when one of its rows was rejected, which may be the winner's. */
function decide({ workspace, table, options, report, t }, race, pairs, kept, isComplete) {
  const marked = pairs.some(({ line }) => line.isWinner);
  const bar = isCancelled(workspace.election, race)
    ? 'cancelled'
    : options.stage === 'provisional' && 'provisional';
  if (bar && marked) report.warn(t(`imports:warnings.noWinner.${bar}`), race.name);
  const bringsVotes = pairs.some(({ line }) => isCounted(line));
  // A list of candidates says nothing of a count that is under way.
  const way =
    bar || options.candidatesOnly || (race.stage === 'provisional' && !bringsVotes && !marked)
      ? null
      : options.winners;
  const winnersStated = way === 'column' && table.present.includes('isWinner');
  const results = pairs
    .map(({ line, result }) =>
      winnersStated ? { ...result, isWinner: Number(Boolean(line.isWinner)) } : result,
    )
    .concat(kept);
  return {
    ...(way === 'most-votes' && isComplete ? withMostVotesWinning(results, race.seats ?? 1) : { results }),
    stage: bringsVotes || (way && marked) ? options.stage : race.stage,
    winnersStated,
    bringsVotes,
  };
}

/** Provisional votes never turn final by being left out of the final file. */
function unfinishedProblem(t, before, { constituency }, pairs) {
  if (before.constituency.stage !== 'provisional' || constituency.stage !== 'final') return [];
  const given = new Set(pairs.filter(({ line }) => isCounted(line)).map(({ result }) => result.id));
  const names = before.results
    .filter((result) => isCounted(result) && !given.has(result.id))
    .map(({ name }) => name);
  return names.length ? [t('imports:problems.unfinished', { names: names.join(', ') })] : [];
}

function warnAbout({ report, t }, { constituency, results }, kept, undecided) {
  const warn = (key, name = constituency.name) => report.warn(t(`imports:warnings.${key}`), name);
  const isFinal = constituency.stage === 'final';
  if (undecided) warn(`undecided.${undecided}`);
  else if (isFinal && hasFigures(results) && !winnersOf(results).length) warn('unmarked');
  if (!undecided && results.some(isCounted) && !results.every(isCounted)) warn('someUncounted');
  if (hasTrailingWinner(results)) warn('trailing');
  if (isFinal && results.some(({ votes, stationVotes }) => votes < stationVotes)) warn('belowStations');
  for (const result of kept) warn('kept', `${result.name} (${constituency.name})`);
}

function countChanges({ workspace, report, t }, ballots, before, after, pairs) {
  const shown = (race, result) =>
    result && {
      ...race,
      ...result,
      stage: race.stage && t(`results:stage.${race.stage}`),
      party: ballots.parties.get(result.partyId)?.name,
      isWinner: t(result.isWinner ? 'imports:report.yes' : 'imports:report.no'),
    };
  const was = workspace.constituencies.get(before.constituency.id);
  for (const {
    result: { id, name },
  } of pairs) {
    const [stored, planned] = [before, after].map(({ results }) =>
      results.find((result) => result.id === id),
    );
    report.count(
      `${name} (${after.constituency.name})`,
      shown(was, stored),
      shown(after.constituency, planned),
      [...COMPARED, ...RACE_COMPARED],
    );
  }
}

function planContest(job, ballots, before, lines, isComplete) {
  const { workspace, options, report, t } = job;
  const race = before.constituency;
  if (race.stage === 'final' && options.stage === 'provisional')
    return report.warn(t('imports:warnings.alreadyFinal'), race.name);

  // A party's column holds 0 where it did not stand.
  const stood = (line) =>
    line.name ||
    line.votes !== 0 ||
    resultsMeant(before.results, { partyId: ballots.partyOf(line)?.id }).length;
  const candidates = lines.filter((line) => isOnBallot(line.kind) && stood(line));
  for (const { kind, name, party } of lines)
    if (!isOnBallot(kind)) report.warn(t('imports:warnings.notCandidates'), name ?? party);
  const pairs = overlay(job, ballots, before, candidates);
  const kept = before.results.filter(({ id }) => !pairs.some(({ result }) => result.id === id));
  const isWhole = isComplete && pairs.length === candidates.length;
  const { results, stage, undecided, winnersStated, bringsVotes } = decide(job, race, pairs, kept, isWhole);
  const { figures, problems = [] } = bringsVotes && isWhole ? raceFigures(t, lines, sumOf(results)) : {};
  const stationsCounted = Math.max(figures?.stationsCounted ?? race.stationsCounted, race.stationsReported);
  const after = { constituency: { ...race, ...figures, stage, stationsCounted }, results };

  const total = unnamedTotal(
    before,
    candidates,
    lines.filter(({ kind }) => kind === 'spoilt'),
  );
  if (total) problems.push(t('imports:problems.likeTotal', { name: total.name }));
  problems.push(...unfinishedProblem(t, before, after, pairs));
  problems.push(...contestProblems(workspace, ballots, { before, after, winnersStated }));
  if (problems.length)
    return rejectRace(
      job,
      race,
      lines.map(({ row }) => row),
      problems,
    );

  if (putContest(workspace, ballots, { before, after, reason: options.reason })) report.countCorrection();
  warnAbout(job, after, kept, undecided);
  return countChanges(job, ballots, before, after, pairs);
}

/** A race that the file itself calls provisional stays so, though the file's other races are final. */
const atStageOf = (job, lines) =>
  lines.some(({ stage }) => stage?.toLowerCase() === 'provisional')
    ? { ...job, options: { ...job.options, stage: 'provisional' } }
    : job;

export async function planResults(q, job) {
  const { workspace, report, t } = job;
  const { lines, incomplete } = await readLines(job);
  const ballots = await readContests(
    q,
    workspace,
    lines.filter(({ kind }) => kind === 'candidate'),
  );
  const races = racesIn(workspace, ballots);
  for (const [first, inArea] of groupBy(lines, 'constituency')) {
    for (const [office, own] of groupBy(inArea, 'office')) {
      const race = races.findOrAdd(
        first,
        office,
        own.map(({ name }) => name),
      );
      for (const line of own) line.race = race;
    }
    for (const [race, own] of groupBy(inArea, 'race')) {
      if (race)
        planContest(
          atStageOf(job, own),
          ballots,
          contestOf(ballots, race),
          own,
          !incomplete.has(first.areaId),
        );
      else for (const { row } of own) report.reject(row, [t('imports:problems.whichOffice')]);
    }
  }
}
