import { extentOf } from '@election-platform/contract/geo';
import { fold } from '@election-platform/contract/text';
import { refuse } from '../../../platform/refusal.js';
import { contestOf, readContests, putContest } from '../../official-data/ballots.js';
import { figureProblems } from '../../official-data/figures.js';
import { constituencyFinder, draftConstituency, latestBoundaries } from '../../official-data/workspace.js';
import { boundaryOf, readPolygons } from './geometry.js';
import { ambiguous, withoutBlanks } from './lookup.js';
import { inWords } from './report.js';
import { warnOfSameAreas } from './same-areas.js';

const COMPARED = ['name', 'registeredVoters', 'ballotsCast', 'spoiltBallots', 'statedSeats', 'boundary'];

function disagreements(values, first, matchBy) {
  return Object.keys(values)
    .filter((field) => field !== matchBy && field in first.values && first.values[field] !== values[field])
    .map(
      (field) =>
        `Row ${first.row} gives this constituency's ${inWords(field)} as “${first.values[field]}”, not “${values[field]}”.`,
    );
}

/** One entry a constituency. Repeated rows merge when they agree, and each may bring a piece of the boundary. */
async function mergeRows({ table, report, t }, matchBy, extent) {
  const entries = new Map();
  for await (const { row, geometry, problems, ...record } of table.records) {
    const values = withoutBlanks(record.values);
    const { polygons = [], problem } = geometry ? readPolygons(geometry, extent, t) : {};
    const key = fold(values[matchBy] ?? '');
    const entry = entries.get(key) ?? { row, values: {}, pieces: new Map() };
    if (problem) problems.push(problem);
    if (!key && matchBy in record.values) problems.push(`This row has no ${matchBy}.`);
    problems.push(...disagreements(values, entry, matchBy));
    if (problems.length) {
      report.reject(row, problems);
      continue;
    }
    entry.values = { ...values, ...entry.values };
    for (const polygon of polygons)
      entry.pieces.set(`${polygon[0].length} ${polygon[0].slice(0, 4)}`, polygon);
    entries.set(key, entry);
  }
  return entries.values();
}

function startingPoint(workspace, found, { code, name }, codes) {
  if (found.length)
    return found.length === 1 ? { constituency: found[0] } : { problem: ambiguous(name ?? code) };
  if (!name) return { problem: `No constituency has the code “${code}”, and a new one needs a name.` };
  const area = { code: code ?? name, name, sortName: fold(name) };
  if (codes.has(fold(area.code))) return { problem: `Another constituency has the code “${area.code}”.` };
  codes.add(fold(area.code));
  return { constituency: draftConstituency(workspace.election, area) };
}

function withValues(constituency, { code, seats, ...values }, matchBy) {
  const name = (matchBy === 'code' && values.name) || constituency.name;
  const stated = seats ? { statedSeats: seats, seats } : {};
  return { ...constituency, ...values, ...stated, name, sortName: fold(name) };
}

export async function planConstituencies(q, job) {
  const { workspace, table, options, report } = job;
  const matchBy = table.present.includes('code') ? options.matchBy : 'name';
  if (!table.present.includes(matchBy))
    refuse('missing_column', {
      field: 'file',
      values: { column: matchBy, headers: table.headers.join(', ') },
    });
  const ballots = await readContests(q, workspace);
  const drawn = await latestBoundaries(
    q,
    workspace,
    table.format === 'geojson' ? [...workspace.areas.keys()] : [],
  );
  const find = constituencyFinder(workspace, matchBy);
  const codes = new Set(
    [...workspace.areas.values(), ...workspace.constituencies.values()].map(({ code }) => fold(code)),
  );
  const rowOf = new Map();

  for (const { row, values, pieces } of await mergeRows(job, matchBy, extentOf([...drawn.values()]))) {
    const { constituency: start, problem } = startingPoint(workspace, find(values[matchBy]), values, codes);
    if (problem || rowOf.has(start.id)) {
      report.reject(row, [problem ?? `Row ${rowOf.get(start.id)} is about the same constituency.`]);
      continue;
    }
    const before = contestOf(ballots, start);
    const constituency = withValues(start, values, matchBy);
    const problems = figureProblems(constituency, before.results);
    if (problems.length) {
      report.reject(row, problems);
      continue;
    }
    rowOf.set(start.id, row);
    const after = { constituency, results: before.results };
    if (putContest(workspace, ballots, { before, after, reason: options.reason })) report.countCorrection();

    const boundary = pieces.size && boundaryOf([...pieces.values()]);
    const old = drawn.get(start.areaId);
    const isRedrawn = boundary && (old?.constituencyId !== start.id || old.geometry !== boundary.geometry);
    if (isRedrawn) workspace.changes.put('boundaries', { constituencyId: start.id, ...boundary });
    if (!boundary && table.format === 'geojson') report.warn('These features have no boundary', start.name);
    const shown = { ...constituency, boundary: isRedrawn ? 'redrawn' : undefined };
    report.count(start.name, workspace.constituencies.get(start.id), shown, COMPARED);
  }
  await warnOfSameAreas(q, workspace, report);
}
