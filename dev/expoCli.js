// Runs the Expo CLI as a child process that ends with this one.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const MOBILE_PROJECT_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
export const PREVIEW_PROJECT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));

/** Returns an execa subprocess. `env` extends this process's environment, and the other options are execa's. */
export function runExpoCli(commandArguments, { env, ...options } = {}) {
  return execa(process.execPath, [CLI_PATH, ...commandArguments], {
    stdin: 'ignore',
    // Each Expo command sets the NODE_ENV that it needs, unless it inherits one.
    env: { EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', NODE_ENV: undefined, ...env },
    ...options,
  });
}
