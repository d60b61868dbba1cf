// The child process that runs the test server. Jest cannot load the server's ES modules into a test's own process.
import { createTestServer } from '../../../server/__tests__/support/testServer.js';

let server = await createTestServer();

const COMMANDS = {
  getUrl: () => server.url,
  async replaceServer() {
    await server.close();
    server = await createTestServer();
  },
  createClient: (role, fields) => server.createClient(role, fields),
  listMail: () => server.mailer.messages,
  async queryRows(text, values) {
    const { rows } = await server.pool.query(text, values);
    return rows;
  },
};

process.on('message', async ({ id, command, parameters }) => {
  try {
    process.send({ id, result: await COMMANDS[command](...parameters) });
  } catch (error) {
    process.send({ id, errorMessage: error.message });
  }
});

// The channel also disconnects when Jest is killed, so the temporary database is dropped then too.
if (process.connected) process.on('disconnect', () => server.close());
else await server.close();
