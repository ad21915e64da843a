import { IMPORT_FIELDS } from '@election-platform/contract/imports';
import { openReader } from '../../../db/database.js';
import { openRecords } from '../../../platform/tables/records.js';
import { translator } from '../../../platform/words.js';
import { namedElection } from '../../official-data/elections.js';
import { inheritBoundaries, loadWorkspace } from '../../official-data/workspace.js';
import { chunksBySize } from './chunks.js';
import { planConstituencies } from './constituencies.js';
import { planDistricts } from './districts.js';
import { createReport } from './report.js';
import { planResults } from './results.js';
import { planStations } from './stations.js';

// These yield their rows as they go, since a country's are too many to hold.
const STREAMED = { stations: planStations, districts: planDistricts };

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
 * Runs in a worker thread: reads a file, compares it with what is stored, and yields the rows to write as
 * `{ table, rows, progress }`, then the `{ report }`. It yields no rows that are sure to be thrown away.
 */
export async function* planImport({ config, path, electionId, kind, options, now, language }) {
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
    const job = {
      workspace,
      table,
      report,
      t: translator(language),
      options: { ...options, reason: options.reason ?? '' },
    };
    for await (const chunk of chunksFor(db.read, kind, job)) {
      if (!options.dryRun && (options.skipRejected || !report.hasRejected())) yield chunk;
    }
    yield { report: report.finish() };
  } finally {
    await db.close();
  }
}
