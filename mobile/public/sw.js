/* global self, caches */

// Keeps the app's own files, so that the web app starts with the server out of reach.
// Data never passes through here: the app caches that itself, for each account.

const CACHE = 'rigyard-app';
const PAGE = '/';
const PAGE_WAIT_MS = 3000;
/** These names hold a hash of their content, so a kept copy is never out of date. */
const APP_FILE = /^\/(?:_expo\/static|assets)\//;
const NAMED_FILES = /(?<=")\/(?:_expo\/static|assets)\/[^"\\]+\.\w+(?=")/g;

async function keepFilesNamedIn(text, cache, kept) {
  for (const path of text.match(NAMED_FILES) ?? []) {
    const url = new URL(path, self.location.origin).href;
    if (kept.has(url)) continue;
    kept.add(url);
    if (!(await cache.match(url))) await cache.add(url);
    if (path.endsWith('.js')) {
      await keepFilesNamedIn(await (await cache.match(url)).text(), cache, kept);
    }
  }
}

/** The page is replaced only once all that it needs is here. */
async function keepApp(page) {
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

const isApp = (response) => response.ok && response.headers.get('Content-Type')?.includes('html');

async function openPage(event) {
  const fetching = fetch(event.request);
  event.waitUntil(fetching.then((page) => isApp(page) && keepApp(page.clone())).catch(() => {}));
  const kept = await caches.match(PAGE);
  if (!kept) return fetching;
  return Promise.race([
    fetching.then(
      (page) => (page.status >= 500 ? kept : page),
      () => kept,
    ),
    new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, kept)),
  ]);
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(fetch(PAGE).then((page) => isApp(page) && keepApp(page)));
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (APP_FILE.test(pathname)) {
    event.respondWith(
      caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)),
    );
  } else if (request.mode === 'navigate') {
    event.respondWith(openPage(event));
  }
});
