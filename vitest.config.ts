import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts'],
    setupFiles: ['test/child-process-loader.ts', 'test/seed-property-tests.ts'],
    // Each worker's server holds up to 11 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
