// Runs the two Expo development servers: one for Expo Go and one for the browser preview.
import { setTimeout } from 'node:timers/promises';
import { CommandError } from '@cellhaul/server/scripts/command.js';
import { MOBILE_PROJECT_DIRECTORY, PREVIEW_PROJECT_DIRECTORY, runExpoCli } from './expoCli.js';
import { isLoopbackOnly, LOOPBACK_ADDRESS } from './network.js';

const ACCOUNT_CHECK_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 200;

/** False also when Expo's API is unreachable. */
export async function isExpoSignedIn() {
  const { failed } = await runExpoCli(['whoami'], { reject: false, timeout: ACCOUNT_CHECK_TIMEOUT_MS });
  return !failed;
}

/** Resolves when `stopSignal` has ended the server, and rejects when anything else has. */
async function runExpoServer({ name, projectDirectory, port, isOffline }, { settings, stopSignal }) {
  const hostType = isLoopbackOnly(settings) ? 'localhost' : 'lan';
  const subprocess = runExpoCli(['start', '--go', '--host', hostType, '--port', String(port)], {
    cwd: projectDirectory,
    env: {
      EXPO_OFFLINE: isOffline ? '1' : '0',
      EXPO_PUBLIC_API_URL: `http://${settings.LAN_ADDRESS}:${settings.PORT}`,
    },
    all: true,
    buffer: false,
    reject: false,
    cancelSignal: stopSignal,
  });
  for await (const line of subprocess.iterable({ from: 'all' })) {
    if (line.trim()) console.log(`[${name}] ${line}`);
  }

  const { exitCode, signal } = await subprocess;
  if (!stopSignal.aborted) throw new CommandError(`The ${name} server exited unexpectedly (${signal ?? exitCode})`);
}

/** Returns one promise for each server, as `runExpoServer` does. */
export function runExpoServers({ settings, isSignedIn, stopSignal }) {
  const servers = [
    // Expo Go on an iPhone requires the CLI's account name in the manifest, which offline mode omits.
    { name: 'expo', projectDirectory: MOBILE_PROJECT_DIRECTORY, port: settings.EXPO_PORT, isOffline: !isSignedIn },
    { name: 'preview', projectDirectory: PREVIEW_PROJECT_DIRECTORY, port: settings.PREVIEW_PORT, isOffline: true },
  ];
  return servers.map((server) => runExpoServer(server, { settings, stopSignal }));
}

function isMetroReady(port) {
  return fetch(`http://${LOOPBACK_ADDRESS}:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

export async function waitForExpoServers(settings) {
  for (const port of [settings.EXPO_PORT, settings.PREVIEW_PORT]) {
    while (!(await isMetroReady(port))) await setTimeout(POLL_INTERVAL_MS);
  }
}
