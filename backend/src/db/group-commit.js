import { setImmediate as nextTurn } from 'node:timers/promises';

const GROUP_MS = 20;

/**
 * Runs SQLite writes one after another, each under its own savepoint, and commits those that arrived
 * together with one sync to disk. No write is answered before that commit. If a group fails, each of its writes
 * runs again alone.
 */
export function groupCommits(database, tx, afterCommit) {
  const [begin, commit, rollback, mark, release, undo] = [
    'begin immediate',
    'commit',
    'rollback',
    'savepoint one',
    'release one',
    'rollback to one',
  ].map((sql) => database.prepare(sql));
  const waiting = [];
  let draining = null;

  async function runOne(write) {
    mark.run();
    try {
      const result = await write.work(tx);
      write.settle = () => write.resolve(result);
    } catch (error) {
      // Lets any query that the failed write had already started finish inside its savepoint.
      await new Promise(process.nextTick);
      // A full disk makes SQLite roll the whole group back by itself.
      if (!database.inTransaction) throw error;
      undo.run();
      write.settle = () => write.reject(error);
    }
    release.run();
  }

  async function runGroup() {
    const group = [waiting.shift()];
    const deadline = performance.now() + GROUP_MS;
    try {
      begin.run();
      for (const write of group) {
        await runOne(write);
        if (!write.alone && waiting.length && performance.now() < deadline) group.push(waiting.shift());
      }
      commit.run();
      for (const write of group) write.settle();
    } catch (error) {
      if (database.inTransaction) rollback.run();
      // A full disk often shows only at the commit, which does not say whose pages found no room.
      if (group.length > 1) waiting.unshift(...group.map((write) => ({ ...write, alone: true })));
      else group[0].reject(error);
    }
  }

  // A sync costs much the same for one write as for many, so a group waits while each turn brings more.
  async function gather() {
    const deadline = performance.now() + GROUP_MS;
    let count;
    do {
      count = waiting.length;
      await nextTurn();
    } while (waiting.length > count && performance.now() < deadline);
  }

  async function drain() {
    do {
      await gather();
      await runGroup();
      afterCommit();
    } while (waiting.length);
    draining = null;
  }

  return {
    transact: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    settled: () => draining,
  };
}
