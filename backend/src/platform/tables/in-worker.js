import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { refuse } from '../refusal.js';

const HEAP_MB = 1024;
const SILENCE_MS = 120_000;
const KEEP_WARM_MS = 10_000;
const turns = pLimit(3);
// Starting a thread costs more than reading a small file, and files tend to come one after another.
let spare = null;

const takeTurn = () => new Promise((granted) => turns(() => new Promise(granted)));

function startWorker() {
  const options = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: HEAP_MB } };
  const worker = new Worker(new URL('./worker-thread.js', import.meta.url), options);
  // A thread can run out of memory between two questions, when nothing else is listening.
  return worker.on('error', (crash) => (worker.crash = crash));
}

function takeWorker() {
  const worker = spare && !spare.worker.crash ? spare.worker : startWorker();
  clearTimeout(spare?.timer);
  spare = null;
  worker.ref();
  return worker;
}

function dropSpare() {
  clearTimeout(spare?.timer);
  spare?.worker.terminate();
  spare = null;
}

function putBack(worker) {
  dropSpare();
  worker.unref();
  spare = { worker, timer: setTimeout(dropSpare, KEEP_WARM_MS).unref() };
}

/**
 * Runs the async generator that `module` exports as `name` in another thread, and yields what it yields. The
 * thread keeps one value ahead of the caller, so a large file never piles up in memory.
 */
export async function* inWorker(module, name, input) {
  const endTurn = await takeTurn();
  const worker = takeWorker();
  const ask = (message) => {
    if (worker.crash) return { crash: worker.crash };
    worker.postMessage(message);
    return once(worker, 'message', { signal: AbortSignal.timeout(SILENCE_MS) }).then(
      ([reply]) => reply,
      (crash) => ({ crash }),
    );
  };
  let pending = ask({ start: { module: String(module), name, input } });
  try {
    for (;;) {
      const { value, done, refusal, crash } = await pending;
      if (['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(crash?.code))
        refuse('file_too_heavy', { field: 'file' });
      if (crash) throw crash;
      if (refusal) refuse(refusal.code, refusal);
      if (done) return;
      pending = ask({});
      yield value;
    }
  } finally {
    if (!(await pending).crash && !(await ask({ stop: true })).crash) putBack(worker);
    else await worker.terminate();
    endTurn();
  }
}
