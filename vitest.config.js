// Vitest projects. The mobile workspace runs on Jest, which jest-expo requires.
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// More workers could exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    // Each test file creates its own server and database, so the files of one worker can share their imports.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.js'] } },
      { extends: true, test: { name: 'server', include: ['server/**/*.test.js'] } },
    ],
  },
});
