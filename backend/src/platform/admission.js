import { PRIORITIES } from '@election-platform/contract/calls';
import { WaitingLine } from './waiting-line.js';

// What one turn of the event loop may spend on each. Short turns let an emergency be read soon after it arrives.
const WORK_MS = 10;
const REFUSE_MS = 1;
const LATEST_REFUSAL_MS = 250;
const LONGEST_ACCEPTING_MS = 300;
const MOST_FOR_ONE_CALLER = 32;
const MOST_WRITES = 48;
const MOST_AWAITING_A_CONNECTION = 32;

const afterMicrotasks = () => new Promise(process.nextTick);

/**
 * Decides what a busy server does next. While the event loop keeps up, work starts as it arrives. Past that, it waits
 * here by priority, since in the loop or in the database's queue nothing could overtake it.
 */
export function createAdmission({ db, events }) {
  const canRead = () => db.readsWaiting() < MOST_AWAITING_A_CONNECTION;
  const isFree = {
    nothing: () => true,
    read: canRead,
    write: () => canRead() && db.writesUnderWay() < MOST_WRITES,
  };
  const lines = PRIORITIES.flatMap((priority, rank) =>
    Object.keys(isFree).map((needs) => Object.assign(new WaitingLine(), { priority, rank, needs })),
  );
  const lineFor = (priority, needs) =>
    lines.find((line) => line.priority === priority && line.needs === needs);
  const refusals = [];
  let turnStartedAt = null;
  let isServing = false;
  let hasAccepted = false;
  let acceptingSince = null;

  function nextLine() {
    const ready = lines.filter(
      (line) => line.length && (line.priority === 'emergency' || (!acceptingSince && isFree[line.needs]())),
    );
    return ready.sort((a, b) => a.rank - b.rank || a.firstArrival - b.firstArrival)[0];
  }

  // Refusals get a small share of each turn, or callers who come straight back would keep the server refusing.
  function sendRefusals(start) {
    for (const line of lines) for (const request of line.takeOverdue(start)) refusals.unshift(request);
    const isDue = (request) =>
      performance.now() - start < REFUSE_MS || start - request.arrivedAt > LATEST_REFUSAL_MS;
    while (refusals.length && isDue(refusals[0])) {
      const request = refusals.shift();
      events.emit('shed', request.priority);
      request.turnAway();
    }
  }

  async function work(start) {
    for (let line = nextLine(); line && performance.now() - start < WORK_MS; line = nextLine()) {
      line.takeNext(start).serve();
      await afterMicrotasks();
    }
  }

  // Node accepts one connection a turn, so only a run of idle turns reaches an emergency behind other newcomers.
  function keepAccepting(now) {
    acceptingSince ??= now;
    if (!hasAccepted || now - acceptingSince > LONGEST_ACCEPTING_MS) acceptingSince = null;
    hasAccepted = false;
  }

  async function serveLines() {
    keepAccepting(performance.now());
    sendRefusals(performance.now());
    await work(performance.now());
    if (acceptingSince || refusals.length || nextLine()) setImmediate(serveLines);
    else if (lines.some((line) => line.length)) setTimeout(serveLines, 1);
    else isServing = false;
  }

  return {
    /** Whether a request can start at once, whatever it is. */
    isKeepingUp() {
      if (isServing || hasAccepted || !isFree.write()) return false;
      if (turnStartedAt !== null) return performance.now() - turnStartedAt < WORK_MS;
      turnStartedAt = performance.now();
      setImmediate(() => (turnStartedAt = null));
      return true;
    },

    /** Calls `serve()` or `turnAway()` later. `needs` is the database's part: `nothing`, `read` or `write`. */
    wait(request) {
      const { priority, needs, caller } = request;
      // Visitors cannot be told apart, so they share a caller's part only of the lines that go ahead of others.
      const isGreedy =
        (caller || priority !== 'normal') && lineFor(priority, needs).countFor(caller) >= MOST_FOR_ONE_CALLER;
      request.arrivedAt = performance.now();
      if (!lineFor(isGreedy ? 'low' : priority, needs).join(request)) refusals.push(request);
      if (!isServing) setImmediate(serveLines);
      isServing = true;
    },

    noteConnection: () => (hasAccepted = true),
    waiting: (priority) =>
      lines.filter((line) => line.priority === priority).reduce((sum, line) => sum + line.length, 0),
  };
}
