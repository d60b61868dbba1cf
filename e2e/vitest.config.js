// Vitest configuration of the tests that need Chromium: the end-to-end tests, and those of the development tools.
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  test: {
    name: 'e2e',
    include: ['e2e/*.test.js', 'dev/__tests__/*.test.js'],
    setupFiles: ['e2e/support/setup.js'],
    // Metro and Chromium each use every core, so parallel test files would only cause timeouts.
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
