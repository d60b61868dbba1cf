// The channel from a Jest worker to the process that runs its test server.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/**
 * Starts serverProcess.js, which ends with this process. The returned function resolves with a command's reply as JSON,
 * because an object from outside the test's context would fail `toStrictEqual`.
 */
export function startServerProcess() {
  const childProcess = fork(path.join(__dirname, 'serverProcess.js'), { execArgv: [] });
  const exit = once(childProcess, 'exit').then(([code]) => ({ errorMessage: `the server exited with code ${code}` }));
  const resolvers = [];
  childProcess.on('message', (reply) => resolvers[reply.id](JSON.stringify(reply)));
  childProcess.unref();
  childProcess.channel.unref();

  return function sendCommand(command, parameters) {
    const reply = new Promise((resolve) => resolvers.push(resolve));
    childProcess.send({ id: resolvers.length - 1, command, parameters });
    return Promise.race([reply, exit.then(JSON.stringify)]);
  };
}
