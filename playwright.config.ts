import { defineConfig } from '@playwright/test';
import { loadEnvironmentFile } from '@portal/server/entry-point';
import { findChromium } from './test/chromium';

loadEnvironmentFile();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './test/database-template.ts',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // In CI a test that passes at its second attempt is reported as flaky. Elsewhere it fails.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { actionTimeout: 15_000, launchOptions: { executablePath: findChromium() } },
});
