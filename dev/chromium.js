// Launches the Chromium that is installed on this computer.
import { CommandError } from '@cellhaul/server/scripts/command.js';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
// macOS installs applications outside PATH.
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
// Without a GPU, Chromium would emulate one, which takes more CPU time than drawing directly.
const RENDERING_ARGUMENTS = ['--disable-gpu', '--disable-software-rasterizer'];

function findExecutable(commands) {
  return commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
}

/** Returns the executable at CHROMIUM_PATH or, when that is not set, the first one on PATH. Throws when there is none. */
export function getChromiumPath() {
  const { CHROMIUM_PATH } = process.env;
  const commands = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...EXECUTABLE_NAMES, ...MACOS_EXECUTABLE_PATHS];
  const executablePath = findExecutable(commands);
  if (executablePath) return executablePath;

  if (CHROMIUM_PATH) throw new CommandError(`Chromium was not found at CHROMIUM_PATH: ${CHROMIUM_PATH}`);
  throw new CommandError(
    `Chromium was not found on PATH as ${EXECUTABLE_NAMES.join(', ')}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
}

/** Returns a headless Playwright browser. `launchOptions` are passed to `chromium.launch`. */
export async function launchChromium({ args = [], ...launchOptions } = {}) {
  // Playwright is slow to load, and most starts of the development server never use it.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath: getChromiumPath(),
    args: [...RENDERING_ARGUMENTS, ...args],
    ...launchOptions,
  });
}
