import { IMPORT_FIELDS } from '@election-platform/contract/imports';
import { openReader } from '../../../db/database.js';
import { openRecords } from '../../../platform/tables/records.js';
import { namedElection } from '../../official-data/elections.js';
import { inheritBoundaries, loadWorkspace } from '../../official-data/workspace.js';
import { planConstituencies } from './constituencies.js';
import { createReport } from './report.js';
import { planResults } from './results.js';
import { planStations } from './stations.js';

const CHUNK_ROWS = 400;
const CHUNK_CHARACTERS = 500_000;

function* chunksBySize(rows) {
  let chunk = [];
  let characters = 0;
  for (const row of rows) {
    characters += row.geometry?.length ?? 0;
    if (chunk.push(row) < CHUNK_ROWS && characters < CHUNK_CHARACTERS) continue;
    yield chunk;
    [chunk, characters] = [[], 0];
  }
  if (chunk.length) yield chunk;
}

async function* chunksFor(q, kind, job) {
  if (kind === 'stations') yield* planStations(q, job);
  else await (kind === 'results' ? planResults : planConstituencies)(q, job);
  await inheritBoundaries(q, job.workspace);

  const tables = job.workspace.changes.byTable();
  const chunks = tables.flatMap(([table, rows]) =>
    [...chunksBySize(rows)].map((part) => ({ table, rows: part })),
  );
  for (const [index, chunk] of chunks.entries()) {
    yield { ...chunk, progress: kind === 'stations' ? 1 : (index + 1) / chunks.length };
  }
}

/**
 * Runs in a worker thread: reads a file, compares it with what is stored, and yields the rows to write as
 * `{ table, rows, progress }`, then the `{ report }`. It yields no rows that are sure to be thrown away.
 */
export async function* planImport({ config, path, electionId, kind, options, now }) {
  const table = await openRecords(path, { fields: IMPORT_FIELDS[kind], ...options });
  const db = await openReader(config);
  try {
    const workspace = await loadWorkspace(
      db.read,
      await namedElection(db.read, electionId, 'electionId'),
      now,
    );
    const report = createReport();
    for (const warning of table.warnings) report.warn(warning);
    const job = { workspace, table, report, options: { ...options, reason: options.reason ?? '' } };
    for await (const chunk of chunksFor(db.read, kind, job)) {
      if (!options.dryRun && (options.skipRejected || !report.hasRejected())) yield chunk;
    }
    yield { report: report.finish() };
  } finally {
    await db.close();
  }
}
