// `npm run dev`: prepares the database, then runs the API, Expo and the browser preview until SIGINT or SIGTERM.
import { runCommand } from '@cellhaul/server/scripts/command.js';
import { pino } from 'pino';
import { getChromiumPath } from './chromium.js';
import { isExpoSignedIn, runExpoServers, waitForExpoServers } from './expoServers.js';
import { formatInstructions } from './instructions.js';
import { assertPortsAvailable } from './network.js';
import { startDevelopmentServer } from './server.js';
import { readDevelopmentSettings } from './settings.js';
import { prepareStorage } from './storage.js';

const PARENT_CHECK_INTERVAL_MS = 500;

const stopController = new AbortController();
let expoServerExits = [];

async function stopExpoServers() {
  stopController.abort();
  await Promise.allSettled(expoServerExits);
}

/** The API runs in this process, and PostgreSQL rolls back any transaction that the exit interrupts. */
async function stopAndExit() {
  await stopExpoServers();
  process.exit(0);
}

/** npm forwards SIGTERM to the shell that runs this script, and dash exits without passing it on. */
function stopWithParentProcess() {
  const parentId = process.ppid;
  const timer = setInterval(() => process.ppid !== parentId && stopAndExit(), PARENT_CHECK_INTERVAL_MS);
  timer.unref();
}

process.on('SIGINT', stopAndExit).on('SIGTERM', stopAndExit).on('SIGHUP', stopAndExit);
if (process.env.npm_lifecycle_event) stopWithParentProcess();

await runCommand(async () => {
  const settings = readDevelopmentSettings(process.env);
  getChromiumPath();
  await assertPortsAvailable(settings);

  console.log('Preparing the database. The first start also creates the demo data.');
  const logger = pino({ level: 'warn' });
  const [{ mediaStore, hasDemoData }, isSignedIn] = await Promise.all([
    prepareStorage({ databaseUrl: settings.DATABASE_URL, mediaDirectory: settings.MEDIA_DIRECTORY, logger }),
    isExpoSignedIn(),
  ]);
  await startDevelopmentServer({ settings, mediaStore, logger });

  const instructions = await formatInstructions({ settings, hasDemoData, isSignedIn });
  expoServerExits = runExpoServers({ settings, isSignedIn, stopSignal: stopController.signal });
  waitForExpoServers(settings).then(() => console.log(instructions));
  await Promise.all(expoServerExits).finally(stopExpoServers);
});
