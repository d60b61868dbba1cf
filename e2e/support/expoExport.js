// Runs `expo export`, with a Metro cache that no other value of EXPO_PUBLIC_API_URL shares.
import { hash } from 'node:crypto';
import { tmpdir } from 'node:os';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runExpoCli } from '../../dev/expoCli.js';
import { TEST_WORKER_COUNT } from '../../test.config.js';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../.output', import.meta.url));
// By default, Babel spends a sixth of its time in garbage collection, on threads that compete with the other tests.
const EXPORT_ENVIRONMENT = { EXPO_OFFLINE: '1', NODE_OPTIONS: '--v8-pool-size=1 --max-semi-space-size=64' };

/** Returns a new directory under OUTPUT_DIRECTORY that holds the export. An undefined `apiUrl` unsets the variable. */
export async function exportProject({ projectDirectory, apiUrl, exportArguments }) {
  // Metro caches modules in the temporary directory with the variable inlined, and its cache key omits the value.
  const temporaryDirectory = path.join(tmpdir(), `cellhaul-metro-${hash('md5', `${projectDirectory} ${apiUrl}`)}`);
  await Promise.all([temporaryDirectory, OUTPUT_DIRECTORY].map((directory) => mkdir(directory, { recursive: true })));
  const exportDirectory = await mkdtemp(path.join(OUTPUT_DIRECTORY, 'export-'));

  const commonArguments = ['--output-dir', exportDirectory, '--max-workers', String(TEST_WORKER_COUNT)];
  try {
    await runExpoCli(['export', ...commonArguments, ...exportArguments], {
      cwd: projectDirectory,
      env: { ...EXPORT_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: temporaryDirectory, TEMP: temporaryDirectory },
    });
  } catch (error) {
    await rm(exportDirectory, { recursive: true, force: true });
    throw error;
  }
  return exportDirectory;
}
