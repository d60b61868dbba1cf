// Runs spreadsheet parsing on worker threads, so that a large file does not block the event loop.
import { ApiError } from '@cellhaul/domain';
import { Piscina } from 'piscina';

const workerPool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  // A preview is usually followed by the same file again, so a thread outlives its task.
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

/** See `parseSpreadsheet` for `task` and the result. */
export async function parseSpreadsheetInWorker(task) {
  const { spreadsheet, refusal } = await workerPool.run(task).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new ApiError('FILE_TOO_LARGE', { message: 'The spreadsheet has too many cells. Remove unused columns.' });
  });
  if (refusal) throw new ApiError(refusal.code, refusal);
  return spreadsheet;
}
