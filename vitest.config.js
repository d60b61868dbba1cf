// Vitest projects. The mobile workspace runs on Jest, which jest-expo requires.
import { defineConfig } from 'vitest/config';
import { TEST_WORKER_COUNT } from './test.config.js';

export default defineConfig({
  test: {
    // Each test file creates its own server and database, so the files of one worker can share their imports.
    isolate: false,
    maxWorkers: TEST_WORKER_COUNT,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.js'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.js'],
          globalSetup: 'server/__tests__/support/templateDatabase.js',
        },
      },
    ],
  },
});
