/** A wait that doubles with each failure. It is random, so that phones which lost signal together return apart. */
export function backoff(failures, ceiling) {
  const longest = Math.min(ceiling, 1000 * 2 ** failures);
  return longest / 2 + (Math.random() * longest) / 2;
}
