import { newId } from '../../db/rows.js';
import { scheduleJob } from '../../platform/jobs.js';
import { refuse } from '../../platform/refusal.js';
import { inWorker } from '../../platform/tables/in-worker.js';
import { stationsChanged } from '../elections/stations.js';
import { namedElection, recordChange } from '../official-data/elections.js';
import { publishStaged, stage } from './staging.js';
import { inTurn } from './turn.js';

const PLANNER = new URL('./plan/plan.js', import.meta.url);

/** Plans an import in a worker thread, handing each chunk to `keep`. Gives the report, or refuses with it. */
async function plan({ config, clock }, { file, electionId, kind, options }, keep) {
  const { dataDir, databaseUrl } = config;
  const job = {
    config: { dataDir, databaseUrl },
    path: file.path,
    electionId,
    kind,
    options,
    now: clock.now(),
  };
  let report;
  for await (const step of inWorker(PLANNER, 'planImport', job)) {
    if (step.report) report = step.report;
    else await keep(step);
  }

  const extra = { ...report, imported: 0 };
  const { rejectedCount: count, imported, changes } = report;
  if (count && !(options.skipRejected && imported)) refuse('import_rejected', { values: { count }, extra });
  if (!imported) refuse('nothing_to_import', { field: 'file', extra });
  if (changes.corrected && !options.reason && !options.dryRun)
    refuse('correction_needs_reason', { field: 'reason', extra });
  return report;
}

/** The app, the API and the command line all import through this. The command line has no `user`. */
export async function importFile(ctx, user, input) {
  const { id = newId(), electionId, kind, options, file } = input;
  await namedElection(ctx.db.read, electionId, 'electionId');
  if (options.dryRun) return plan(ctx, input);

  const fileName = file.name.replaceAll('\0', '').slice(0, 200).toWellFormed();
  const record = { id, electionId, kind, fileName, actorId: user?.id ?? null };
  return inTurn(ctx.db, record, async ({ write, edition }) => {
    const changed = new Set();
    function keep(chunk) {
      if (chunk.rows.length) changed.add(chunk.table);
      return write((tx) => stage(tx, edition, chunk), { progress: Math.min(chunk.progress, 1) });
    }
    const report = await plan(ctx, input, keep);
    const publish = async (tx) => {
      if (!changed.size) return;
      await publishStaged(tx);
      if (changed.has('stations') || changed.has('districts')) stationsChanged(tx);
      if (changed.has('boundaries')) await scheduleJob(tx, 'drawOverview', { electionId });
      await recordChange(tx, user, electionId, `import.${kind}`, options.reason);
    };
    await write(publish, { edition, progress: 1, report: JSON.stringify(report) });
    return report;
  });
}

export async function getImportProgress({ db }, _user, { importId }) {
  const row = await db.read
    .selectFrom('imports')
    .select('progress')
    .where('id', '=', importId)
    .executeTakeFirst();
  return row ?? { progress: 0 };
}
