// Exports the browser preview, and reuses the export for as long as its sources are unchanged.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PREVIEW_PROJECT_DIRECTORY } from '../../dev/expoCli.js';
import { exportProject, OUTPUT_DIRECTORY } from './expoExport.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SOURCE_PATHS = ['package-lock.json', 'dev/app.json', 'dev/preview', 'domain', 'mobile'];
const IGNORED_NAME = /^(\..*|__tests__|android|dist|ios|node_modules)$/;
const EXPORT_NAME = /^(preview-[0-9a-f]{32}|export-\w{6})$/;
// A concurrent test run can still be serving a younger export.
const MAX_UNUSED_AGE_MS = 60 * 60 * 1000;

function listFiles(sourcePath) {
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  const names = readdirSync(sourcePath).filter((name) => !IGNORED_NAME.test(name));
  return names.flatMap((name) => listFiles(path.join(sourcePath, name)));
}

function hashSources() {
  const sourceHash = createHash('md5');
  const filePaths = SOURCE_PATHS.flatMap((sourcePath) => listFiles(path.join(ROOT_DIRECTORY, sourcePath)));
  for (const filePath of filePaths) sourceHash.update(filePath).update(readFileSync(filePath));
  return sourceHash.digest('hex');
}

function removeUnusedExports() {
  const names = readdirSync(OUTPUT_DIRECTORY).filter((name) => EXPORT_NAME.test(name));
  for (const directory of names.map((name) => path.join(OUTPUT_DIRECTORY, name))) {
    const lastUseMs = statSync(directory, { throwIfNoEntry: false })?.mtimeMs;
    if (Date.now() - lastUseMs > MAX_UNUSED_AGE_MS) rmSync(directory, { recursive: true, force: true });
  }
}

/** Returns the directory of an export whose page calls the API under /api on its own origin. */
export async function exportPreview() {
  const previewDirectory = path.join(OUTPUT_DIRECTORY, `preview-${hashSources()}`);
  if (!existsSync(previewDirectory)) {
    const exportArguments = ['--platform', 'web', '--no-minify'];
    const exportDirectory = await exportProject({ projectDirectory: PREVIEW_PROJECT_DIRECTORY, exportArguments });
    // The rename is atomic, so an interrupted export is never reused. A concurrent run can have finished first.
    if (!existsSync(previewDirectory)) renameSync(exportDirectory, previewDirectory);
  }
  utimesSync(previewDirectory, new Date(), new Date());
  removeUnusedExports();
  return previewDirectory;
}
