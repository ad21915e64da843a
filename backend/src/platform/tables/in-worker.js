import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { refuse } from '../refusal.js';

const SILENCE_MS = 120_000;
const KEEP_WARM_MS = 10_000;
const KEEP_WARM_BYTES = 200 * 1024 * 1024;

const newLane = (workers, heapMb) => ({ turns: pLimit(workers), heapMb, spare: null });
// Work waits only behind its own kind, so nothing that a member sends can delay an official import.
const LANES = {
  official: newLane(2, 512),
  maps: newLane(1, 512),
  members: newLane(2, 384),
  photos: newLane(1, 128),
};
const accountTurns = new Map();

/** Waits for a turn, and gives the function that ends it. */
const takeTurn = (turns) => new Promise((granted) => turns(() => new Promise(granted)));

async function takeAccountTurn(account) {
  if (!accountTurns.has(account)) accountTurns.set(account, { turns: pLimit(1), wanted: 0 });
  const queue = accountTurns.get(account);
  queue.wanted++;
  const endTurn = await takeTurn(queue.turns);
  return () => {
    if (!--queue.wanted) accountTurns.delete(account);
    endTurn();
  };
}

function startWorker({ heapMb }) {
  const child = fork(new URL('./worker-process.js', import.meta.url), {
    execArgv: [`--max-old-space-size=${heapMb}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  let answer;
  const worker = { child, end: null, kill: () => child.kill('SIGKILL') };
  function finish(end) {
    worker.end = end;
    answer?.(end);
  }
  child.on('message', (reply) => answer(reply));
  child.on('error', (fault) => finish({ fault }));
  child.on('exit', () => finish({ refusal: { code: 'file_too_heavy', field: 'file' } }));

  worker.ask = async (message) => {
    if (worker.end) return worker.end;
    const deadline = setTimeout(worker.kill, SILENCE_MS);
    // A message that cannot be sent is followed by the exit, which answers it.
    child.send(message, () => {});
    const reply = await new Promise((resolve) => (answer = resolve));
    clearTimeout(deadline);
    return reply;
  };
  return worker;
}

function takeSpare(lane) {
  const { worker, timer } = lane.spare ?? {};
  clearTimeout(timer);
  lane.spare = null;
  worker?.child.ref();
  return worker?.end ? undefined : worker;
}

// Starting a process costs more than reading a small file, and files tend to come one after another.
function keepWarm(lane, worker) {
  takeSpare(lane)?.kill();
  worker.child.unref();
  worker.child.channel?.unref();
  lane.spare = { worker, timer: setTimeout(() => takeSpare(lane)?.kill(), KEEP_WARM_MS).unref() };
}

/**
 * Runs the async generator that `module` exports as `name` in another process, where running out of memory cannot
 * end the server, and yields what it yields. The process keeps one value ahead of the caller, so a large file never
 * piles up in memory. An `account` has one turn in a lane at a time.
 */
export async function* inWorker(module, name, input, { lane: laneName = 'official', account } = {}) {
  const lane = LANES[laneName];
  const endAccountTurn = account && (await takeAccountTurn(`${laneName} ${account}`));
  const endTurn = await takeTurn(lane.turns);
  try {
    yield* valuesFrom(lane, { module: String(module), name, input });
  } finally {
    endTurn();
    endAccountTurn?.();
  }
}

async function* valuesFrom(lane, start) {
  const worker = takeSpare(lane) ?? startWorker(lane);
  let pending = worker.ask({ start });
  try {
    for (;;) {
      const { value, done, refusal, fault } = await pending;
      if (fault) throw Object.assign(new Error(fault.message), fault);
      if (refusal) refuse(refusal.code, refusal);
      if (done) return;
      pending = worker.ask({});
      yield value;
    }
  } finally {
    await pending;
    const { memory = Infinity } = await worker.ask({ stop: true });
    if (memory < KEEP_WARM_BYTES) keepWarm(lane, worker);
    else worker.kill();
  }
}

/** The last value that `inWorker` yields. */
export async function resultOfWorker(...work) {
  let result;
  for await (const value of inWorker(...work)) result = value;
  return result;
}
