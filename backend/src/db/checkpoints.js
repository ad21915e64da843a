import { open } from 'node:fs/promises';
import { connectionsInThreads } from './sqlite-thread.js';

// A page that is written often then reaches the main file once, not many times.
const LONG_LOG_BYTES = 64 * 2 ** 20;
const FEW_LEFT_BYTES = 4 * 2 ** 20;
const COPY = 'pragma wal_checkpoint(passive)';

/**
 * Copies SQLite's log into the main file from another thread, since that takes a tenth of a second. The log starts
 * afresh only if it has all been copied between two writes, so the writer copies the last few pages itself.
 */
export function checkpoints(writing, pagesIn) {
  const [longLog, fewLeft] = [LONG_LOG_BYTES, FEW_LEFT_BYTES].map(pagesIn);
  const thread = connectionsInThreads(writing.name);
  const measure = writing.prepare('pragma wal_checkpoint(noop)');
  let file;
  let copying;
  // SQLite's own checkpoint is left for when the thread cannot keep up.
  writing.pragma(`wal_autocheckpoint = ${4 * longLog}`);

  async function copyIfLong() {
    const { log, checkpointed } = measure.get();
    if (log < longLog) return;
    if (log - checkpointed <= fewLeft) return void writing.exec(COPY);
    await thread.executeQuery({ sql: COPY, parameters: [] });
    // SQLite syncs the file only when the whole log is copied, which would leave that wait to the writer.
    file ??= await open(writing.name, 'r+');
    await file.datasync();
  }

  return {
    afterCommit() {
      // A checkpoint that fails, as on a full disk, loses nothing, and the next commit tries again.
      copying ??= copyIfLong()
        .catch(() => {})
        .finally(() => (copying = undefined));
    },
    /** `closeConnections` runs before the file is closed, since closing it drops all this process's locks on it. */
    async close(closeConnections) {
      await copying;
      await thread.close();
      closeConnections();
      await file?.close();
    },
  };
}
