let running = 0;

export async function insideWrite(work, tx) {
  running += 1;
  try {
    return await work(tx);
  } finally {
    running -= 1;
  }
}

/**
 * An inner write would wait for the outer one to commit, which waits for the inner one. A stack trace lists whoever
 * awaits the caller, and is needed only while a write is running. AsyncLocalStorage would cost every write a sixth more.
 */
export function refuseNestedWrite() {
  if (!running) return;
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = Infinity;
  const error = new Error('db.write was called inside a write. Pass its tx down instead.');
  Error.stackTraceLimit = stackTraceLimit;
  if (error.stack.includes(` ${insideWrite.name} (`)) throw error;
}
