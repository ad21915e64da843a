import { RESULT_KINDS } from '@election-platform/contract/imports';
import { newId, skipExisting } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { scheduleJob } from '../../platform/jobs.js';
import { refuse } from '../../platform/refusal.js';
import { inWorker } from '../../platform/tables/in-worker.js';
import { languageOf } from '../../platform/words.js';
import { stationsChanged } from '../elections/stations.js';
import { namedElection } from '../elections/views.js';
import { recordChange } from '../official-data/elections.js';
import { scopeIn } from '../official-data/scope.js';
import { mappingToRemember } from './mappings.js';
import { publishStaged, stage } from './staging.js';
import { inTurn } from './turn.js';

const PLANNER = new URL('./plan/plan.js', import.meta.url);

/** Plans an import in a worker, handing each chunk to `keep`. Gives the planner's last word, or refuses with its report. */
async function plan({ config: { dataDir, databaseUrl }, clock }, task, keep) {
  const { options } = task;
  let outcome;
  for await (const step of inWorker(PLANNER, 'planImport', {
    ...task,
    config: { dataDir, databaseUrl },
    now: clock.now(),
  })) {
    if (step.report) outcome = step;
    else await keep({ ...step, progress: Math.min(step.progress, 1) });
  }

  const extra = { ...outcome.report, imported: 0 };
  const { rejectedCount: count, imported, changes } = outcome.report;
  if (count && !(options.skipRejected && imported)) refuse('import_rejected', { values: { count }, extra });
  if (!imported) refuse('nothing_to_import', { field: 'file', extra });
  if (changes.corrected && !options.reason && !options.dryRun)
    refuse('correction_needs_reason', { field: 'reason', extra });
  return outcome;
}

/** A dry run needs no turn. While it lasts it has a row that says how far it has come. */
async function tryOut(ctx, task, record) {
  const row = { ...record, holder: newId() };
  const own = (query) => query.where((eb) => eb.and({ id: row.id, holder: row.holder }));
  let shown = 0;
  async function show({ progress }) {
    if (progress === 1 || progress < shown + 0.01) return;
    shown = progress;
    await ctx.db.write(async (tx) => {
      await skipExisting(tx.insertInto('imports').values({ ...row, updatedAt: tx.now })).execute();
      await own(tx.updateTable('imports').set({ progress, updatedAt: tx.now })).execute();
    });
  }
  try {
    return (await plan(ctx, task, show)).report;
  } finally {
    if (shown) await ctx.db.write((tx) => own(tx.deleteFrom('imports')).execute());
  }
}

/** The app, the API and the command line all import through this. The command line has no `user` or `req`. */
export async function importFile(ctx, user, { id = newId(), electionId, kind, options, file }, req = {}) {
  await namedElection(ctx.db.read, electionId, 'electionId');
  const scope = await scopeIn(ctx.db.read, user, electionId);
  if (scope && !RESULT_KINDS.includes(kind)) refuse('not_allowed');
  const task = { path: file.path, electionId, kind, options, scope, language: languageOf(req) };
  const fileName = file.name.replaceAll('\0', '').slice(0, 200).toWellFormed();
  const record = { id, electionId, kind, fileName, actorId: user?.id ?? null };
  if (options.dryRun) return tryOut(ctx, task, record);

  return inTurn(ctx.db, record, async ({ write, edition }) => {
    const changed = new Set();
    function keep(chunk) {
      if (chunk.rows?.length) changed.add(chunk.table);
      return write((tx) => chunk.table && stage(tx, edition, chunk), { progress: chunk.progress });
    }
    const { report, moved, headers } = await plan(ctx, task, keep);
    const publish = async (tx) => {
      if (!changed.size) return;
      // An officer's appointment may have ended while the file was read.
      if (String(await scopeIn(tx, user, electionId)) !== String(scope)) refuse('not_allowed');
      await publishStaged(tx);
      if (changed.has('stations') || changed.has('districts')) stationsChanged(tx);
      if (changed.has('boundaries')) {
        invalidate(tx, 'boundaries');
        await scheduleJob(tx, 'drawOverview', { electionId });
      }
      await recordChange(tx, user, electionId, `import.${kind}`, options.reason, { moved });
    };
    await write(publish, {
      edition,
      progress: 1,
      report: JSON.stringify(report),
      ...mappingToRemember(kind, headers, options),
    });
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
