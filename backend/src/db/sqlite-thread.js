import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const KEEP_WARM_MS = 60_000;

function startThread(workerData, onStop) {
  const worker = new Worker(new URL('./sqlite-worker.js', import.meta.url), {
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
    workerData,
  });
  // Answers come in the order of their questions.
  const asked = [];
  const exited = once(worker, 'exit').catch((crash) => {
    retire();
    for (const { reject } of asked.splice(0)) reject(crash);
  });
  const idle = setTimeout(() => asked.length || stop(), KEEP_WARM_MS).unref();
  let isRetired = false;

  function retire() {
    clearTimeout(idle);
    if (!isRetired) onStop();
    isRetired = true;
  }

  function stop() {
    retire();
    worker.ref();
    worker.postMessage(null);
    return exited;
  }

  worker.on('message', (answer) => {
    const { resolve, reject } = asked.shift();
    if (typeof answer === 'string') resolve({ rows: JSON.parse(answer) });
    else reject(Object.assign(new Error(answer.message), answer));
    if (asked.length || isRetired) return;
    worker.unref();
    idle.refresh();
  });

  const ask = ({ sql, parameters }) =>
    new Promise((resolve, reject) => {
      worker.postMessage({ sql, parameters });
      if (asked.push({ resolve, reject }) === 1) worker.ref();
    });
  return { ask, stop, load: () => asked.length };
}

/** Connections in up to `count` other threads, each of which lives only while it is in use. */
export function connectionsInThreads(file, options, count = 1) {
  const threads = new Set();

  function leastBusy() {
    const [first] = [...threads].sort((a, b) => a.load() - b.load());
    if (first && (!first.load() || threads.size === count)) return first;
    const thread = startThread({ file, options }, () => threads.delete(thread));
    threads.add(thread);
    return thread;
  }

  return {
    executeQuery: (query) => leastBusy().ask(query),
    waiting: () => [...threads].reduce((sum, thread) => sum + thread.load(), 0),
    close: () => Promise.all([...threads].map((thread) => thread.stop())),
  };
}
