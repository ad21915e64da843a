import { placeNameOf } from '@election-platform/contract/ballot-rules';
import { placeIdOf } from '@election-platform/contract/election-rules';
import { extentOf } from '@election-platform/contract/geo';
import { fold, plainSpelling } from '@election-platform/contract/text';
import { contestOf, readContests, putContest } from '../../official-data/ballots.js';
import { figureProblems } from '../../official-data/figures.js';
import { racesIn, withName } from '../../official-data/races.js';
import { constituencyFinder, draftConstituency, latestBoundaries } from '../../official-data/workspace.js';
import { boundaryOfPacked, packPolygon, readPolygons } from './geometry.js';
import { withoutBlanks } from './lookup.js';
import { needColumn } from './open-table.js';
import { warnOfSameAreas } from './same-areas.js';

const COMPARED = ['name', 'registeredVoters', 'ballotsCast', 'spoiltBallots', 'statedSeats', 'boundary'];

function disagreements(t, values, first, matchBy) {
  const differs = (field) =>
    ![matchBy, 'office'].includes(field) && field in first.values && first.values[field] !== values[field];
  return Object.keys(values)
    .filter(differs)
    .map((field) =>
      t('imports:problems.disagrees', {
        row: first.row,
        field: t(`imports:fields.${field}`),
        first: first.values[field],
        value: values[field],
      }),
    );
}

/** One entry a constituency. Repeated rows merge when they agree, and each may bring a piece of the boundary. */
async function mergeRows({ table, report, t }, matchBy, extent) {
  const entries = new Map();
  for await (const { row, geometry, problems, ...record } of table.records) {
    const values = withoutBlanks(record.values);
    const { polygons = [], problem } = geometry ? readPolygons(geometry, extent, t) : {};
    const key = [values[matchBy], values.office].map((text) => plainSpelling(text ?? '')).join('\n');
    const entry = entries.get(key) ?? { row, values: {}, pieces: new Map() };
    if (problem) problems.push(problem);
    if (!values[matchBy] && matchBy in record.values) problems.push(t(`imports:problems.without.${matchBy}`));
    problems.push(...disagreements(t, values, entry, matchBy));
    if (problems.length) {
      report.reject(row, problems);
      continue;
    }
    entry.values = { ...values, ...entry.values };
    for (const polygon of polygons.map(packPolygon)) entry.pieces.set(polygon.key, polygon);
    entries.set(key, entry);
  }
  return entries.values();
}

/** Gives `raceOf(values)`: the `{ race }` that a row is about, which is drafted if it is new, or its `problem`. */
function raceFinder({ workspace, t }, ballots, matchBy) {
  const find = constituencyFinder(workspace, matchBy);
  const races = racesIn(workspace, ballots);
  const codes = new Set(
    [...workspace.areas.values(), ...workspace.constituencies.values()].map(({ code }) =>
      plainSpelling(code),
    ),
  );
  const drafted = new Map();
  const problem = (key, text) => ({ problem: t(`imports:problems.${key}`, { text }) });

  return ({ office, ...values }) => {
    const { name, code = name } = values;
    const key = plainSpelling(values[matchBy]);
    const found = find(values[matchBy]);
    if (found.length > 1) return problem('ambiguous', name ?? code);
    if (!found.length && !drafted.has(key)) {
      if (!name) return problem('newNeedsName', code);
      if (codes.has(plainSpelling(code))) return problem('codeTaken', code);
      codes.add(plainSpelling(code));
      drafted.set(key, draftConstituency(workspace.election, { code, name, sortName: fold(name) }));
    }
    const first = found[0] ?? drafted.get(key);
    return { race: races.findOrAdd(first, office) ?? first };
  };
}

function withValues(race, { code, seats, office, name, ...figures }, matchBy) {
  const place = (matchBy === 'code' && name !== race.name && name) || placeNameOf(race);
  return { ...withName(race, place, race.office), ...figures, ...(seats && { statedSeats: seats, seats }) };
}

export async function planConstituencies(q, job) {
  const { workspace, table, options, report, t } = job;
  const matchBy = table.present.includes('code') ? options.matchBy : 'name';
  needColumn(table, matchBy);
  const ballots = await readContests(q, workspace);
  const drawn = await latestBoundaries(
    q,
    workspace,
    table.format === 'geojson' ? [...workspace.areas.keys()] : [],
  );
  const raceOf = raceFinder(job, ballots, matchBy);
  const rowOf = new Map();

  for (const { row, values, pieces } of await mergeRows(job, matchBy, extentOf([...drawn.values()]))) {
    const { race: start, problem } = raceOf(values);
    if (problem || rowOf.has(start.id)) {
      report.reject(row, [problem ?? t('imports:problems.sameConstituency', { row: rowOf.get(start.id) })]);
      continue;
    }
    const before = contestOf(ballots, start);
    const constituency = withValues(start, values, matchBy);
    const after = { constituency, results: before.results };
    const problems = figureProblems(t, after);
    if (problems.length) {
      report.reject(row, problems);
      continue;
    }
    rowOf.set(start.id, row);
    if (putContest(workspace, ballots, { before, after, reason: options.reason })) report.countCorrection();

    const boundary = pieces.size && boundaryOfPacked([...pieces.values()]);
    const old = drawn.get(start.areaId);
    const isRedrawn =
      boundary && (old?.constituencyId !== placeIdOf(start) || old.geometry !== boundary.geometry);
    if (isRedrawn) workspace.changes.put('boundaries', { constituencyId: placeIdOf(start), ...boundary });
    if (!boundary && table.format === 'geojson') report.warn(t('imports:warnings.noBoundary'), start.name);
    const shown = { ...constituency, boundary: isRedrawn ? t('imports:report.redrawn') : undefined };
    report.count(start.name, workspace.constituencies.get(start.id), shown, COMPARED);
  }
  await warnOfSameAreas(q, workspace, report);
}
