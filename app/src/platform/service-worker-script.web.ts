/// <reference lib="webworker" />
// The service worker's entry point. scripts/build-web.ts bundles it and defines the constants.
import { isAssetPath, isServerPath, SHELL_PATH } from '@portal/domain/server-paths';

declare const self: ServiceWorkerGlobalScope;
declare const BUILD_ID: string;
declare const PRECACHE_PATHS: string[];

const CACHE_NAME = `app-${BUILD_ID}`;

async function precacheFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  // Files that the page has just loaded come from the HTTP cache, so they are downloaded once.
  await cache.addAll(PRECACHE_PATHS);
  await self.skipWaiting();
}

/** Keeps the previous build's cache, because an open tab may still load its chunks. */
async function deleteOldCaches(): Promise<void> {
  const otherNames = (await caches.keys()).filter((name) => name !== CACHE_NAME);
  await Promise.all(otherNames.slice(0, -1).map((name) => caches.delete(name)));
}

async function fetchAndCache(event: FetchEvent): Promise<Response> {
  const response = await fetch(event.request);
  if (response.ok) {
    const copy = response.clone();
    event.waitUntil(caches.open(CACHE_NAME).then((cache) => cache.put(event.request, copy)));
  }
  return response;
}

async function getPrecachedFile(path: string, request: Request): Promise<Response> {
  return (await caches.match(path, { cacheName: CACHE_NAME })) ?? fetch(request);
}

async function getAsset(event: FetchEvent): Promise<Response> {
  return (await caches.match(event.request)) ?? fetchAndCache(event);
}

/** Returns undefined for a request that the browser sends to the server by itself. */
function routeRequest(event: FetchEvent): Promise<Response> | undefined {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return undefined;
  // The home page is the address that users type, so offline it leads to the cached app.
  if (pathname === '/') return fetch(request).catch(() => Response.redirect('/start'));
  if (isServerPath(pathname)) return undefined;
  if (isAssetPath(pathname)) return getAsset(event);
  // An outdated tab requests the shell before it reloads, and the reload must get that copy.
  if (pathname === SHELL_PATH) return fetchAndCache(event);
  if (PRECACHE_PATHS.includes(pathname)) return getPrecachedFile(pathname, request);
  return request.mode === 'navigate' ? getPrecachedFile(SHELL_PATH, request) : undefined;
}

self.addEventListener('install', (event) => event.waitUntil(precacheFiles()));

self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([deleteOldCaches(), self.clients.claim()])),
);

self.addEventListener('fetch', (event) => {
  const response = routeRequest(event);
  if (response) event.respondWith(response);
});
