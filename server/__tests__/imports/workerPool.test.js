// Tests the timeout of the parsing threads.
import { expect, test } from 'vitest';
import { parseSpreadsheetInWorker } from '../../imports/workerPool.js';
import { readSample } from './support.js';

const TASK = { kind: 'sites', bytes: readSample('sites.csv'), options: { columnMapping: {}, defaultValues: {} } };

test('refuses a task that exceeds timeoutMs, and runs the next one', async () => {
  await expect(parseSpreadsheetInWorker(TASK, 0)).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });

  expect((await parseSpreadsheetInWorker(TASK)).records).toHaveLength(3);
});
