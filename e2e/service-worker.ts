/** Options for `openPage` that let the service worker run. */
export const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' };

/** Waits until the service worker has precached the app and controls `page`. */
export async function waitForServiceWorker(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Waits until the persisted query cache holds `text`. */
export async function waitForStoredText(page, text) {
  await page.waitForFunction((value) => localStorage.getItem('query-cache')?.includes(value), text);
}

/** Empties the HTTP cache, closes `page`, and opens `path` in a new tab of the same browser. */
export async function coldStart(page, path) {
  const context = page.context();
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.close();
  const newPage = await context.newPage();
  await newPage.goto(path);
  return newPage;
}
