import { openReader } from '../../../db/database.js';
import { translator } from '../../../platform/words.js';
import { namedElection } from '../../elections/views.js';
import { inheritBoundaries, loadWorkspace } from '../../official-data/workspace.js';
import { chunksBySize } from './chunks.js';
import { planConstituencies } from './constituencies.js';
import { planDistricts } from './districts.js';
import { openTable } from './open-table.js';
import { createReport } from './report.js';
import { planResults } from './results.js';
import { planStationResults } from './station-results.js';
import { planStations } from './stations.js';

// These yield their rows as they go, since a country's are too many to hold.
const STREAMED = { stations: planStations, districts: planDistricts, stationResults: planStationResults };

async function* chunksFor(q, kind, job) {
  if (STREAMED[kind]) yield* STREAMED[kind](q, job);
  else await (kind === 'results' ? planResults : planConstituencies)(q, job);
  await inheritBoundaries(q, job.workspace);

  const tables = job.workspace.changes.byTable();
  const chunks = tables.flatMap(([table, rows]) =>
    [...chunksBySize(rows)].map((part) => ({ table, rows: part })),
  );
  for (const [index, chunk] of chunks.entries()) {
    yield { ...chunk, progress: STREAMED[kind] ? 1 : (index + 1) / chunks.length };
  }
}

/**
 * Runs in a worker: reads a file, compares it with what is stored, and yields the rows to write as
 * `{ table, rows, progress }`, then the `{ report, moved }`. It yields no rows that are sure to be thrown away.
 */
export async function* planImport({ config, path, electionId, kind, options, now, language, scope }) {
  const table = await openTable(path, kind, { ...options, language });
  const db = await openReader(config);
  try {
    const t = translator(language);
    const workspace = await loadWorkspace(db.read, await namedElection(db.read, electionId, 'electionId'), {
      now,
      t,
      scope,
    });
    const report = createReport(t);
    for (const warning of table.warnings) report.warn(warning);
    const job = { workspace, table, report, t, options: { ...options, reason: options.reason ?? '' } };
    for await (const chunk of chunksFor(db.read, kind, job)) {
      const isKept = !options.dryRun && (options.skipRejected || !report.hasRejected());
      yield isKept ? chunk : { progress: chunk.progress };
    }
    const { headers, unreadColumns } = table;
    yield { report: { ...report.finish(), unreadColumns }, moved: workspace.moved, headers };
  } finally {
    await db.close();
  }
}
