// `npm run verify-media`: checks every stored file against its recorded SHA-256. It changes nothing.
import { createMediaStore } from '../files/mediaStore.js';
import { verifyStoredFiles } from '../files/verification.js';
import { mediaSettingsSchema, readSettings } from '../settings.js';
import { runCommand } from './command.js';
import { runWithDatabase } from './connection.js';

await runCommand(async () => {
  const settings = readSettings(mediaSettingsSchema, process.env);
  const mediaStore = createMediaStore(settings.MEDIA_DIRECTORY);
  const { fileCount, failures } = await runWithDatabase(settings.DATABASE_URL, (database) =>
    verifyStoredFiles(database, mediaStore),
  );

  for (const { filePath, reason } of failures) console.log(`${filePath}: ${reason}`);
  console.log(`Files checked: ${fileCount}. Failed: ${failures.length}.`);
  if (failures.length > 0) process.exitCode = 1;
});
