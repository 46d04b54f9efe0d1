import { SERVICE_WORKER_PATH, SHELL_PATH } from '@portal/domain/server-paths';

const CHUNK_DIRECTORY = '/_expo/static/js/web/';
const SHELL_SCRIPTS = 'script[src*="/entry-"], script[src*="/__common-"]';

let hasMissedChunk = false;

/** Requests the chunks that loaded before the first worker took control, so that it caches them. */
async function cacheLoadedChunks(): Promise<void> {
  const urls = performance.getEntriesByType('resource').map((entry) => entry.name);
  await Promise.allSettled(
    urls
      .filter((url) => url.includes(CHUNK_DIRECTORY))
      // An unread body keeps the worker busy, which delays the next version's activation.
      .map((url) => fetch(url).then((response) => response.arrayBuffer())),
  );
}

/** Reloads the tab if the server has a newer build, and so no longer has this build's chunks. */
async function reloadIfOutdated(scriptPaths: string[]): Promise<void> {
  const shell = await fetch(SHELL_PATH)
    .then((response) => (response.ok ? response.text() : null))
    .catch(() => null);
  if (shell === null) hasMissedChunk = true;
  else if (!scriptPaths.every((path) => shell.includes(path))) window.location.reload();
}

/** Reloads the tab if a chunk failed while offline, because `React.lazy` never retries an import. */
export function reloadIfChunkMissed(): void {
  if (hasMissedChunk) window.location.reload();
}

export function registerServiceWorker(): void {
  const shellScripts = document.querySelectorAll<HTMLScriptElement>(SHELL_SCRIPTS);
  const scriptPaths = Array.from(shellScripts, (script) => new URL(script.src).pathname);
  // Only an exported build has these scripts and a worker to register.
  if (scriptPaths.length === 0) return;

  window.addEventListener(
    'error',
    (event) => {
      if (event.target instanceof HTMLScriptElement) void reloadIfOutdated(scriptPaths);
    },
    // A resource's error event does not bubble.
    { capture: true },
  );

  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  if (!serviceWorker.controller)
    serviceWorker.addEventListener('controllerchange', () => void cacheLoadedChunks(), {
      once: true,
    });
  serviceWorker
    .register(SERVICE_WORKER_PATH)
    .catch((error: unknown) => console.warn('Service worker registration failed', error));
}
