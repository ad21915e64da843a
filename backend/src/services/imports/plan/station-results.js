import { chunksOf } from '../../../db/rows.js';
import { stationFigures } from '../../elections/station-results.js';
import { putContest, readContests } from '../../official-data/ballots.js';
import { figureProblems } from '../../official-data/figures.js';
import { stationResultRow, withStationFigures } from '../../official-data/station-sums.js';
import { CHUNK_ROWS } from './chunks.js';
import { needColumn } from './open-table.js';
import { rejectRace } from './report.js';
import { totalProblem } from './result-lines.js';
import { readSheets } from './station-sheets.js';

const READING_SHARE = 0.6;

/** A sheet laid over what its station has stored. A blank keeps the stored figure. */
function moveOf({ results }, station, sheet, was) {
  const votes = {};
  for (const [place, { id }] of results.entries()) {
    const figure = sheet.votes[place] ?? was?.votes[id];
    if (figure != null) votes[id] = figure;
  }
  return {
    station,
    sheet,
    was,
    is: { votes, spoiltBallots: sheet.spoiltBallots ?? was?.spoiltBallots ?? null },
  };
}

// Authorities list the stations that have yet to report with blanks.
const isBlank = ({ is }) => is.spoiltBallots === null && !Object.keys(is.votes).length;
const isChanged = ({ was, is }) =>
  was?.spoiltBallots !== is.spoiltBallots ||
  Object.keys(is.votes).some((id) => was.votes[id] !== is.votes[id]);

function addsUp(job, { station, sheet, is }) {
  const sum =
    sheet.totals && Object.values(is.votes).reduce((total, votes) => total + votes, sheet.otherVotes);
  const problems = sheet.totals
    ?.map((total) => totalProblem(job.t, total, sum, is.spoiltBallots))
    .filter(Boolean);
  if (problems?.length) rejectRace(job, station, sheet.rows, problems);
  return !problems?.length;
}

function countFigures(report, { results }, { station, sheet, was, is }) {
  for (const [place, { id, name }] of results.entries()) {
    if (sheet.votes[place] == null) continue;
    const stored = was?.votes[id] != null && { votes: was.votes[id] };
    report.count(stored && `${name} (${station.name})`, stored, { votes: is.votes[id] }, ['votes']);
  }
  if (sheet.spoiltBallots !== null)
    report.count(station.name, was?.spoiltBallots != null && was, is, ['spoiltBallots']);
}

/** Plans a race's new totals, and gives the stations whose figures change. */
async function planRace(q, job, ballots, { before, sheets }) {
  const { workspace, options, report, t } = job;
  const { constituency: race } = before;
  const stored = await stationFigures(q, race.id);
  const moves = [...sheets]
    .map(([station, sheet]) => moveOf(before, station, sheet, stored.get(station.id)))
    .filter((move) => !isBlank(move) && addsUp(job, move));
  const changed = moves.filter(isChanged);
  const contest = withStationFigures(before, changed);
  const problems = figureProblems(t, contest.after, 'stationVotes');
  if (problems.length) {
    rejectRace(
      job,
      race,
      moves.flatMap(({ sheet }) => sheet.rows),
      problems,
    );
    return [];
  }

  if (changed.length && putContest(workspace, ballots, { ...contest, reason: options.reason }))
    report.countCorrection();
  if (race.stage === 'final' && contest.after.results.some(({ votes, stationVotes }) => votes < stationVotes))
    report.warn(t('imports:warnings.belowStations'), race.name);
  for (const move of moves) countFigures(report, before, move);
  return changed;
}

export async function* planStationResults(q, job) {
  needColumn(job.table, 'votes');
  const ballots = await readContests(q, job.workspace);
  const chunkOf = (moves, progress) => ({
    table: 'stationResults',
    rows: moves.map(({ before, station, is }) => stationResultRow(before, station.id, is, job.workspace.now)),
    replaced: moves.filter(({ was }) => was).map(({ was }) => was.id),
    progress,
  });

  const reading = readSheets(q, job, ballots);
  let step;
  while (!(step = await reading.next()).done) yield chunkOf([], step.value * READING_SHARE);

  const races = step.value;
  for (const [index, race] of races.entries()) {
    const moves = (await planRace(q, job, ballots, race)).map((move) => ({ ...move, before: race.before }));
    race.sheets.clear();
    let done = 0;
    for (const some of chunksOf(moves, CHUNK_ROWS)) {
      done += some.length;
      yield chunkOf(
        some,
        READING_SHARE + ((1 - READING_SHARE) * (index + done / moves.length)) / races.length,
      );
    }
  }
}
