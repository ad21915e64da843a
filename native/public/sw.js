// Lets the web app open, and reach every screen, with no network. Data is cached by the app, never here.
// The build fills in the next line, so each release installs afresh.
const { version, files } = self.BUILD;

const CACHE = `app-${version}`;
const SERVER_ONLY = /^\/(api\/|p\/|delete-account)/;
const PATIENCE_MS = 5000;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(files)));
});

// A new release takes over only once the old one's tabs have closed, since they still load its files.
self.addEventListener('activate', (event) => {
  const dropOld = (names) =>
    Promise.all(names.filter((name) => name !== CACHE).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOld)
      .then(() => self.clients.claim()),
  );
});

const stored = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, late]).catch(() => undefined);
  if (response && response.status < 500) return response;
  return (await stored('/index.html')) ?? fresh;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || SERVER_ONLY.test(pathname)) return;
  const path = decodeURI(pathname);
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (files.includes(path))
    event.respondWith(stored(path).then((response) => response ?? fetch(request)));
});
