// Starts the real server for the test file that imports this module, and stops it after the file's last test.
import { createApiClient } from '../../../server/__tests__/support/apiClient.js';
import { createFixtures } from '../../../server/__tests__/support/fixtures.js';

async function runCommand(command, ...parameters) {
  const { result, errorMessage } = JSON.parse(await globalThis.sendServerCommand(command, parameters));
  if (errorMessage) throw new Error(`${command} failed: ${errorMessage}`);
  return result;
}

/** `url`, `managerClient` and the functions of `createFixtures` are added before the first test or hook runs. */
export const server = {
  /** Creates a user with `role`, and returns an API client that has its `user` and `token`. No fault affects it. */
  async createClient(role, fields) {
    const { user, token } = await runCommand('createClient', role, fields);
    return { ...createApiClient(server.url, token), user };
  },
  /** Like `createUnit`, but sets `stage` directly: much faster, and the earlier stages get no events or entries. */
  async createUnitWithoutHistory({ stage, ...fields }) {
    const { id } = await server.createUnit(fields);
    await server.queryRows('UPDATE units SET stage = $2, updated_at = now() WHERE id = $1', [id, stage]);
    return server.getUnit(id);
  },
  listMail: () => runCommand('listMail'),
  queryRows: (text, values) => runCommand('queryRows', text, values),
  /** Replaces the server with one that has an empty database. */
  async resetDatabase() {
    server.url = await runCommand('startServer');
    server.managerClient = await server.createClient('manager');
    Object.assign(server, createFixtures(server.managerClient));
  },
};

beforeAll(server.resetDatabase);
afterAll(() => runCommand('stopServer'));
