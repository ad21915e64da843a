import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

const KEEP_WARM_MS = 30_000;

/** A connection in another thread, which lives only while it is in use. Its statements run one at a time. */
export function connectionInThread(file, options) {
  const inTurn = pLimit(1);
  let worker;
  let idle;

  async function stop() {
    clearTimeout(idle);
    if (!worker) return;
    const exited = once(worker, 'exit');
    worker.ref();
    worker.postMessage(null);
    worker = undefined;
    await exited;
  }

  async function ask({ sql, parameters }) {
    clearTimeout(idle);
    const workerData = { file, options };
    worker ??= new Worker(new URL('./sqlite-worker.js', import.meta.url), { execArgv: [], workerData });
    worker.ref();
    worker.postMessage({ sql, parameters });
    const [{ rows, fault }] = await once(worker, 'message').catch((crash) => {
      worker = undefined;
      throw crash;
    });
    worker.unref();
    idle = setTimeout(() => inTurn(stop), KEEP_WARM_MS).unref();
    if (fault) throw Object.assign(new Error(fault.message), fault);
    return { rows };
  }

  return { executeQuery: (query) => inTurn(ask, query), close: () => inTurn(stop) };
}
