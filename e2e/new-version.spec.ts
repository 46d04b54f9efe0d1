import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import httpProxy from '@fastify/http-proxy';
import { serveWebApp } from '@portal/server/http/web-app';
import { WEB_APP_DIRECTORY } from '@portal/server/paths';
import fastify from 'fastify';
import { findFreePort } from '../dev/free-port';
import { createSeeker } from '../test/builders';
import { expect, getVisibleText, test as base } from './fixtures';
import { coldStart, waitForServiceWorker, WITH_SERVICE_WORKER } from './service-worker';

const OLD_TITLE = 'Latest jobs';
const NEW_TITLE = 'Jobs of the next version';

/** Copies the web build with every content hash and the feed's title changed. */
async function createNextBuild(outputDirectory) {
  const changeHashes = (text) =>
    text.replace(/(?<=[-"])[\da-f]{32}\b/g, (hash) => [...hash].reverse().join(''));
  const fileNames = await readdir(WEB_APP_DIRECTORY, { recursive: true });
  for (const fileName of fileNames.filter((name) => /\.(js|css|html|json|svg)$/.test(name))) {
    const content = await readFile(path.join(WEB_APP_DIRECTORY, fileName), 'utf8');
    const outputPath = path.join(outputDirectory, changeHashes(fileName));
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, changeHashes(content).replaceAll(OLD_TITLE, NEW_TITLE));
  }
}

const test = base.extend({
  /** An origin in front of `server` whose web build can be replaced. */
  site: async ({ server }, provide, testInfo) => {
    const port = await findFreePort();
    let app;
    async function serveBuild(directory) {
      await app?.close();
      app = fastify({ forceCloseConnections: true });
      for (const prefix of ['/api', '/healthz'])
        await app.register(httpProxy, { upstream: server.url, prefix, rewritePrefix: prefix });
      await serveWebApp(app, directory);
      await app.listen({ host: '127.0.0.1', port });
    }
    await serveBuild(WEB_APP_DIRECTORY);
    await provide({
      url: `http://127.0.0.1:${port}`,
      stop: () => app.close(),
      deployNextBuild: async () => {
        await createNextBuild(testInfo.outputPath('next-build'));
        await serveBuild(testInfo.outputPath('next-build'));
      },
    });
    await app.close();
  },

  /** A tab that runs the old build, after the next build's worker has taken control of it. */
  oldTab: async ({ server, site, openPage }, provide) => {
    const user = await createSeeker(server);
    const page = await openPage('/jobs', { user, baseURL: site.url, ...WITH_SERVICE_WORKER });
    await expect(getVisibleText(page, OLD_TITLE)).toBeVisible();
    await waitForServiceWorker(page);
    await site.deployNextBuild();
    await page.evaluate(() => {
      navigator.serviceWorker.oncontrollerchange = () => (window.hasNewController = true);
    });
    // The browser makes this check by itself, some seconds after each navigation.
    const checkForUpdate = () =>
      page.evaluate(async () => {
        await (await navigator.serviceWorker.ready).update();
        return window.hasNewController;
      });
    await expect.poll(checkForUpdate).toBe(true);
    await provide(page);
  },
});

test('a new version replaces the cached one', async ({ site, oldTab }) => {
  await site.stop();

  const page = await coldStart(oldTab, '/jobs');

  await expect(getVisibleText(page, NEW_TITLE)).toBeVisible();
});

test('an open tab keeps its own version for the screens that it has cached', async ({ oldTab }) => {
  await oldTab.getByRole('link', { name: 'Dashboard' }).click();
  await expect(getVisibleText(oldTab, 'No resumes yet')).toBeVisible();
  await oldTab.getByRole('link', { name: 'Jobs', exact: true }).click();

  await expect(getVisibleText(oldTab, OLD_TITLE)).toBeVisible();
});

test('an open tab reloads at a screen whose chunk the server no longer has', async ({ oldTab }) => {
  await oldTab.getByRole('link', { name: 'Notices' }).click();

  await expect(oldTab.getByRole('heading', { name: 'Notices', exact: true })).toBeVisible();
});
