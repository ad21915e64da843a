import { connectionInThread } from './sqlite-thread.js';

// In pages. One that is written often then reaches the main file once, not many times.
const LONG_LOG = 8000;
const FEW_LEFT = 1500;
const COPY = 'pragma wal_checkpoint(passive)';

/**
 * Copies SQLite's log into the main file from another thread, since that takes a tenth of a second. The log starts
 * afresh only if it has all been copied between two writes, so the writer copies the last few pages itself.
 */
export function checkpoints(writing) {
  const thread = connectionInThread(writing.name);
  const measure = writing.prepare('pragma wal_checkpoint(noop)');
  let isCopying = false;
  // SQLite's own checkpoint is left for when the thread cannot keep up.
  writing.pragma(`wal_autocheckpoint = ${4 * LONG_LOG}`);

  async function copyIfLong() {
    const { log, checkpointed } = measure.get();
    if (log < LONG_LOG) return;
    if (log - checkpointed <= FEW_LEFT) writing.exec(COPY);
    else await thread.executeQuery({ sql: COPY, parameters: [] });
  }

  return {
    afterCommit() {
      if (isCopying) return;
      isCopying = true;
      // A checkpoint that fails, as on a full disk, loses nothing, and the next commit tries again.
      copyIfLong()
        .catch(() => {})
        .finally(() => (isCopying = false));
    },
    close: thread.close,
  };
}
