import { wantedLanguage } from './i18n/choice';

// The first screen gets the connection to itself before the rest of the app is fetched.
const HEAD_START = 1500;

async function stockUp(everydayScreens) {
  for (const load of everydayScreens) await load().catch(() => {});
  // Browsers allow this only over HTTPS or on localhost.
  const registration = await navigator.serviceWorker
    ?.register(`/sw.js?language=${wantedLanguage()}`)
    .catch(() => {});
  registration?.active?.postMessage('keep the rest');
}

/** Loads the everyday screens, so that they open at once, and then has the service worker keep the app. */
export function keepAppOffline(everydayScreens) {
  if (__DEV__) return;
  const soon = () =>
    setTimeout(() => (document.querySelector('main') ? stockUp(everydayScreens) : soon()), HEAD_START);
  soon();
  window.addEventListener('online', soon);
}
