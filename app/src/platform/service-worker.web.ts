import { SERVICE_WORKER_PATH, SHELL_PATH } from '@portal/domain/server-paths';

const CHUNK_DIRECTORY = '/_expo/static/';

/** Returns the paths of the exported scripts that this tab's shell loaded. Metro's page has none. */
function getShellScriptPaths(): string[] {
  const scripts = document.body.querySelectorAll(`script[src^="${CHUNK_DIRECTORY}"]`);
  return Array.from(scripts, (script) => script.getAttribute('src') ?? '');
}

/** Requests the chunks that loaded before the first worker took control, so that it caches them. */
async function cacheLoadedChunks(): Promise<void> {
  const urls = performance.getEntriesByType('resource').map((entry) => entry.name);
  await Promise.allSettled(
    urls.filter((url) => url.includes(CHUNK_DIRECTORY)).map((url) => fetch(url)),
  );
}

/** Reloads the tab if the server has a newer build, and so no longer has this build's chunks. */
async function reloadIfOutdated(): Promise<void> {
  const shell = await fetch(SHELL_PATH)
    .then((response) => (response.ok ? response.text() : null))
    .catch(() => null);
  if (shell !== null && getShellScriptPaths().some((path) => !shell.includes(path)))
    window.location.reload();
}

function handleResourceError(event: Event): void {
  if (event.target instanceof HTMLScriptElement) void reloadIfOutdated();
}

export function registerServiceWorker(): void {
  if (getShellScriptPaths().length === 0) return;
  // A resource's error event does not bubble.
  window.addEventListener('error', handleResourceError, { capture: true });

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
