import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startProductionServer } from '../test/production-server';

export { expect };

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

export const test = base.extend({
  /** The production build, on a new database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, provide) => {
    const server = await startProductionServer();
    await provide(server);
    await server.close();
  },

  /** Opens `path` in a new browser context, signed in as `user` if given. A page error fails the test. */
  openPage: async ({ browser, server }, provide, testInfo) => {
    const pages = [];
    const pageErrors = [];
    await provide(async (path, { user, viewport = PHONE, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport,
        serviceWorkers: 'block',
        ...contextOptions,
      });
      if (user)
        await context.addCookies([
          { name: 'session', value: user.token, url: server.url, httpOnly: true },
        ]);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      pages.push(page);
      await page.goto(path);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) });
      await page.context().close();
    }
    expect(pageErrors).toEqual([]);
  },
});

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
}

/** Screens under the current one stay in the DOM, so a text locator must ask for visible text. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page, name, value) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export async function chooseOption(page, fieldLabel, optionLabel) {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}(:|$)`) }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
}

export async function signInWithCode(page, server, email) {
  await fillField(page, 'E-mail address', email);
  await clickButton(page, 'Send code');
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
  await fillField(page, '6-digit code', server.smtp.getCode(email));
}
