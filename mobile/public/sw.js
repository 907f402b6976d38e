/* global self, caches */

// Keeps the app's own files, so that the web app starts with the server out of reach.
// Data never passes through here: the app caches that itself, for each account.

const CACHE = 'rigyard-app';
const PAGE = '/';
const PAGE_WAIT_MS = 3000;
/** The API, and the pages that shared links open. */
const NOT_THE_APP = /^\/(?:api|s)\//;
/** These names hold a hash of their content, so a kept copy is never out of date. */
const APP_FILE = /^\/(?:_expo\/static|assets)\//;
const NAMED_FILES = /(?<=")\/(?:_expo\/static|assets)\/[^"\\]+\.\w+(?=")/g;
/** Lettering beyond the western alphabet is kept only once some text has needed it. */
const RARE_FONT = /\/inter-(?!latin-\d)[^/]+$/;

/** A Wi-Fi portal answers every address with a page of its own, which lacks the server's mark. */
const isOurs = (response) => response.headers.has('X-Rigyard');

async function appFile(url, cache) {
  const kept = await cache.match(url, { ignoreVary: true });
  if (kept) return kept;
  const fetched = await fetch(url);
  if (!fetched.ok || !isOurs(fetched)) throw new Error(`The server did not send ${url}`);
  await cache.put(url, fetched.clone());
  return fetched;
}

async function keepFilesNamedIn(text, cache, kept) {
  const keep = async (path) => {
    const url = new URL(path, self.location.origin).href;
    if (kept.has(url)) return;
    kept.add(url);
    if (RARE_FONT.test(path)) return;
    const file = await appFile(url, cache);
    if (path.endsWith('.js')) await keepFilesNamedIn(await file.text(), cache, kept);
  };
  await Promise.all((text.match(NAMED_FILES) ?? []).map(keep));
}

/** The page is replaced only once all that it needs is here. */
async function keepApp() {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  if (!page.ok || !isOurs(page)) throw new Error('The server did not send the app');
  const cache = await caches.open(CACHE);
  const html = await page.text();
  if (html === (await (await cache.match(PAGE))?.text())) return;
  const kept = new Set([new URL(PAGE, self.location.origin).href]);
  await keepFilesNamedIn(html, cache, kept);
  const headers = new Headers(page.headers);
  headers.delete('Content-Encoding');
  headers.delete('Content-Length');
  await cache.put(PAGE, new Response(html, { headers }));
  for (const request of await cache.keys()) {
    if (!kept.has(request.url)) await cache.delete(request);
  }
}

async function openPage(event) {
  const fetching = fetch(event.request);
  event.waitUntil(fetching.then(keepApp).catch(() => {}));
  const kept = await caches.match(PAGE);
  if (!kept) return fetching;
  return Promise.race([
    fetching.then(
      (page) => (isOurs(page) && page.status < 500 ? page : kept),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, kept)),
  ]);
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(keepApp());
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || NOT_THE_APP.test(pathname)) return;
  if (APP_FILE.test(pathname)) {
    event.respondWith(
      caches
        .open(CACHE)
        .then((cache) => appFile(request.url, cache))
        // With storage full, the app must still load.
        .catch(() => fetch(request)),
    );
  } else if (request.mode === 'navigate') {
    event.respondWith(openPage(event));
  }
});
