// The first screen gets the connection to itself before the rest of the app is fetched.
const HEAD_START = 1500;

/** Browsers allow this only over HTTPS or on localhost. */
export function keepAppOffline() {
  if (!__DEV__) setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(() => {}), HEAD_START);
}
