/**
 * A wait that doubles with each failure, and is never under what the server `asked` for. It is random, so that phones
 * which lost signal together, or were turned away together, return apart.
 */
export function backoff(failures, ceiling, asked = 0) {
  const shortest = Math.max(asked, Math.min(ceiling, 1000 * 2 ** failures) / 2);
  return shortest + Math.random() * Math.min(shortest, ceiling / 2);
}
