/** Phones have the app's code installed, so they need no service worker. */
export function registerServiceWorker(): void {}

export function reloadIfChunkMissed(): void {}
