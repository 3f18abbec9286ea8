import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    // Neither UTC nor the +09:00 of the fixtures, so a dependency on the process's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    // A test file opens up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
