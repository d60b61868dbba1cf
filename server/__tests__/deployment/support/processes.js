// Runs the production commands in child processes, with only the given settings in their environment.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../../..', import.meta.url));

export const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

function startProcess([command, ...commandArguments], settings) {
  const env = { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...settings };
  // In its own process group, so that the cleanup also reaches the server that npm has started.
  const child = spawn(command, commandArguments, { cwd: ROOT_DIRECTORY, env, detached: true });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  onTestFinished(async () => {
    if (child.stdout.readable) process.kill(-child.pid, 'SIGKILL');
    await result;
  });
  return { child, output, result };
}

/** Resolves with `{ exitCode, stdout, stderr }`. */
export function runScript(scriptPath, settings, scriptArguments = []) {
  return startProcess([process.execPath, scriptPath, ...scriptArguments], settings).result;
}

/** Resolves once the server listens. `result` resolves as `runScript` does. */
export async function startServerProcess(settings, command = [process.execPath, 'server/index.js']) {
  const { child, output, result } = startProcess(command, settings);

  function waitForLogEntry(message) {
    return vi.waitFor(() => {
      const line = output.stdout.split('\n').find((text) => text.includes(`"msg":"${message}"`));
      if (!line) throw new Error(`The server has not logged "${message}". stderr: ${output.stderr}`);
      return JSON.parse(line);
    }, WAIT_OPTIONS);
  }

  const { protocol, port } = await waitForLogEntry('Server listening');
  return {
    url: `${protocol}://127.0.0.1:${port}`,
    sendSignal: (signal) => child.kill(signal),
    waitForLogEntry,
    result,
  };
}
