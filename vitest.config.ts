import { defineConfig } from 'vitest/config';

// This file sets a variable that Expo's SDK reads at import, so it cannot share loaded modules.
const PUSH_TEST = 'server/test/push.test.ts';

export default defineConfig({
  test: {
    setupFiles: ['test/child-process-loader.ts', 'test/seed-property-tests.ts'],
    // Each worker's server holds up to 17 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          isolate: false,
          globalSetup: 'test/database-template.ts',
          include: ['{domain,server}/test/**/*.test.ts'],
          exclude: [PUSH_TEST],
        },
      },
      { extends: true, test: { name: 'isolated', include: [PUSH_TEST] } },
    ],
  },
});
