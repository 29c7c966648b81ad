import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: './test/support/global-setup.ts',
    // Differs from every business time zone in the tests, so that a dependency on it fails.
    env: { TZ: 'Asia/Tokyo' },
    // Each file opens a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // No test mocks a module, so the files of one worker can share their imports.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
