// The child process that runs the test server. Jest cannot load the server's ES modules into a test's own process.
import { once } from 'node:events';
import createTemplateDatabase from '../../../server/__tests__/support/templateDatabase.js';
import { createTestServer } from '../../../server/__tests__/support/testServer.js';

const dropTemplateDatabase = await createTemplateDatabase();
let server = null;

async function stopServer() {
  await server?.close();
  server = null;
}

const COMMANDS = {
  /** Replaces the server with one that has an empty database, and returns its URL. */
  async startServer() {
    await stopServer();
    server = await createTestServer();
    return server.url;
  },
  stopServer,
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

// The channel also disconnects when Jest is killed, so the temporary databases are dropped then too.
if (process.connected) await once(process, 'disconnect');
await stopServer();
await dropTemplateDatabase();
