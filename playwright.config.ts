import { defineConfig } from '@playwright/test';
import { loadEnvironmentFile } from '@portal/server/entry-point';
import { findChromium } from './test/chromium';

loadEnvironmentFile();

// Chromium renders its address bar's popups for each context, which takes a seventh of a test's CPU
// time. The switch replaces Playwright's own, so the other names restate what matters of that.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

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
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
  },
});
