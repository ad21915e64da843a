import { refuse } from '../../platform/refusal.js';

const SILENCE_MS = 15_000;

/** Frees the turn of an import whose process died. What it staged goes when the next turn starts. */
export async function endAbandonedImports(tx) {
  const silent = (eb) => eb('updatedAt', '<', tx.now - SILENCE_MS);
  await tx.deleteFrom('imports').where('edition', 'is', null).where(silent).execute();
  await tx.updateTable('imports').set({ running: null }).where('running', '=', 1).where(silent).execute();
}

/** An import plans from what it read at its start, so edits by hand wait until it ends. */
export async function refuseWhileImporting(tx, setId) {
  await endAbandonedImports(tx);
  const running = await tx
    .selectFrom('imports')
    .innerJoin('elections', 'elections.id', 'imports.electionId')
    .select('imports.id')
    .where('running', '=', 1)
    .where('setId', '=', setId)
    .executeTakeFirst();
  if (running) refuse('import_running');
}
