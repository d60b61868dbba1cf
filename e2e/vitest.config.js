// Vitest configuration of the tests that need Chromium: the end-to-end tests, and those of the development tools.
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    name: 'e2e',
    include: ['e2e/*.test.js', 'dev/__tests__/*.test.js'],
    setupFiles: ['e2e/support/setup.js'],
    // Parallel files would each export the preview. In one worker, they also share their imports.
    fileParallelism: false,
    isolate: false,
    // A server that is not in UTC, nor in the browser's time zone, must still print the same dates.
    env: { TZ: 'Asia/Tokyo' },
    testTimeout: 120_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
