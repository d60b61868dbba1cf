// Runs spreadsheet parsing on worker threads, so that a large file does not block the event loop.
import { ApiError } from '@cellhaul/domain';
import { Piscina } from 'piscina';

const PARSING_TIMEOUT_MS = 60_000;

const workerPool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // A preview is usually followed by the same file again, so a thread outlives its task.
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

/** See `parseSpreadsheet` for `task` and the result. A thread that exceeds `timeoutMs` or its heap is ended. */
export async function parseSpreadsheetInWorker(task, timeoutMs = PARSING_TIMEOUT_MS) {
  const signal = AbortSignal.timeout(timeoutMs);
  const { spreadsheet, refusal } = await workerPool.run(task, { signal }).catch((error) => {
    if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    const message = 'The spreadsheet has too many cells to read. Copy the table to a new file, or split it.';
    throw new ApiError('FILE_TOO_LARGE', { message });
  });
  if (refusal) throw new ApiError(refusal.code, refusal);
  return spreadsheet;
}
