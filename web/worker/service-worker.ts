export {};

declare const self: ServiceWorkerGlobalScope;
declare const BUILD_FILES: string[];
declare const BUILD_ID: string;

const CACHE_PREFIX = 'jsm-app-';
// A page opened before an update still loads its screens from its own build.
const BUILDS_KEPT = 3;

const cacheName = CACHE_PREFIX + BUILD_ID;
const inScope = (path: string): string => self.registration.scope + path;

/** All files or none: until this succeeds, the previous build stays in use. */
async function storeBuild(): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.addAll(BUILD_FILES.map(inScope));
  await self.skipWaiting();
}

async function dropOldBuilds(): Promise<void> {
  const older = (await caches.keys()).filter(
    name => name.startsWith(CACHE_PREFIX) && name !== cacheName,
  );
  await Promise.all(
    older.slice(0, 1 - BUILDS_KEPT).map(name => caches.delete(name)),
  );
  await self.clients.claim();
}

async function answer(request: Request): Promise<Response> {
  const url = request.mode === 'navigate' ? inScope('index.html') : request.url;
  const stored =
    (await caches.match(url, { cacheName, ignoreVary: true })) ??
    (await caches.match(url, { ignoreVary: true }));
  return stored ?? fetch(request);
}

async function showScreen(path: string): Promise<void> {
  const [page] = await self.clients.matchAll({ type: 'window' });
  if (page) {
    page.postMessage({ type: 'notification-open', path });
    await page.focus();
  } else {
    await self.clients.openWindow(inScope(path.replace(/^\/+/, '')));
  }
}

self.addEventListener('install', event => event.waitUntil(storeBuild()));

self.addEventListener('activate', event => event.waitUntil(dropOldBuilds()));

self.addEventListener('fetch', event => {
  if (event.request.url.startsWith(self.registration.scope)) {
    event.respondWith(answer(event.request));
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(showScreen(event.notification.data?.path ?? ''));
});
