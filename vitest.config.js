// Vitest projects. The mobile workspace runs on Jest, which jest-expo requires.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.js'] } },
      { test: { name: 'server', include: ['server/**/*.test.js'], testTimeout: 60_000, hookTimeout: 60_000 } },
    ],
  },
});
