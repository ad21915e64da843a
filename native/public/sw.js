// Lets the web app open, and reach its screens, with no network. Data is cached by the app, never here.
// The build fills in the next line, so each release installs afresh. Every file but the page is named by its content.
const { version, core, strings, screens, extras } = self.BUILD;

// A release can install while an older one is open, and must not take over without its reader's words.
const WORDS = strings[new URL(self.location).searchParams.get('language')];
const PAGE = `/index.html?${version}`;
const FILES = new Set([PAGE, ...core, ...screens, ...extras]);
const SERVER_ONLY = /^\/(api|embed|p|plain|delete-account|metrics|\.well-known)(\/|$)/;
const FREE_OF_CHARGE = { cache: 'only-if-cached', mode: 'same-origin' };
const PATIENCE_MS = 5000;
const AT_ONCE = 3;

// Releases share it, so a file that did not change is not downloaded again.
const shelf = () => caches.open('app');
const stored = async (file) => (await shelf()).match(file, { ignoreVary: true });
const fileOf = ({ pathname, search }) => decodeURI(pathname) + search;
const filesHeld = async () => (await (await shelf()).keys()).map(({ url }) => fileOf(new URL(url)));

/** Stores files one by one, so that what arrived before the signal failed is never fetched again. */
async function keep(files, options) {
  const held = new Set(await filesHeld());
  const missing = files.filter((file) => !held.has(file));
  const cache = await shelf();
  let whole = true;
  async function work() {
    while (missing.length > 0)
      await cache.add(new Request(missing.shift(), options)).catch(() => (whole = false));
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return whole;
}

/** Somebody who saves data, or is on 2G, keeps only what their browser has downloaded anyway. */
async function keepTheRest() {
  const { saveData, effectiveType } = navigator.connection ?? {};
  const sparing = saveData || effectiveType?.endsWith('2g');
  await keep(screens, sparing ? FREE_OF_CHARGE : undefined);
  await keep(extras, FREE_OF_CHARGE);
}

async function install() {
  if (!WORDS || !(await keep([PAGE, ...core, WORDS]))) throw new Error('The app could not be downloaded.');
  await keepTheRest();
}

// A new release takes over only once the old one's tabs have closed, since they still load its files.
async function activate() {
  const cache = await shelf();
  // A newer release may be installing beside this one.
  const outdated = self.registration.installing ? [] : (await filesHeld()).filter((file) => !FILES.has(file));
  await Promise.all(outdated.map((file) => cache.delete(file, { ignoreVary: true })));
  await self.clients.claim();
}

async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, late]).catch(() => undefined);
  if (response && response.status < 500) return response;
  return (await stored(PAGE)) ?? fresh;
}

async function asset(event, file) {
  const held = await stored(file);
  if (held) return held;
  const response = await fetch(event.request);
  const copy = response.clone();
  if (response.ok) event.waitUntil(shelf().then((cache) => cache.put(file, copy)));
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
// The app asks once its first screen is up, and whenever the signal returns.
self.addEventListener('message', (event) => event.waitUntil(keepTheRest()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const url = new URL(request.url);
  if (request.method !== 'GET' || url.origin !== self.location.origin || SERVER_ONLY.test(url.pathname))
    return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (FILES.has(fileOf(url))) event.respondWith(asset(event, fileOf(url)));
});
