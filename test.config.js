// Settings that the test levels share. `npm test` runs two levels at a time.
import { availableParallelism } from 'node:os';

// More workers could exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 3;

/** Each worker loads and compiles its modules again, so a level gets only half of the cores. */
export const TEST_WORKER_COUNT = Math.min(Math.ceil(availableParallelism() / 2), MAX_WORKER_COUNT);
