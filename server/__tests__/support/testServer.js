// Starts the real application on loopback, with a temporary database and media directory and a recording mailer.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROLE_NAMES } from '@cellhaul/domain';
import { pino } from 'pino';
import { createApp } from '../../app.js';
import { startSession } from '../../auth/sessions.js';
import { createDatabase } from '../../database/database.js';
import { applyMigrations } from '../../database/migrations.js';
import { createPool } from '../../database/pool.js';
import { createMediaStore } from '../../files/mediaStore.js';
import { insertUser } from '../../users/queries.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase } from './database.js';

const POOL_SIZE = 6;

function createRecordingMailer() {
  const messages = [];
  return { messages, sendMail: async (message) => messages.push(message) };
}

/** `appOptions` override the arguments of `createApp`. `prepareDatabase(databaseUrl)` runs before the migrations. */
export async function createTestServer({ prepareDatabase, ...appOptions } = {}) {
  const templateName = prepareDatabase ? undefined : process.env.TEST_TEMPLATE_DATABASE;
  const { databaseUrl, dropDatabase } = await createTestDatabase(templateName);
  await prepareDatabase?.(databaseUrl);
  await applyMigrations(databaseUrl);

  const logger = appOptions.logger ?? pino({ level: 'error' });
  const pool = createPool({ databaseUrl, poolSize: POOL_SIZE, logger });
  const database = createDatabase({ pool });
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'cellhaul-media-'));
  const mailer = createRecordingMailer();
  const mediaStore = createMediaStore(mediaDirectory);
  const { app, socketServer } = createApp({ pool, mailer, mediaStore, logger, requiresHttps: false, ...appOptions });

  const httpServer = createServer(app);
  socketServer.attach(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  let userCount = 0;

  /** Creates a user with `role`, and returns an API client that is signed in as its `user`. */
  async function createClient(role, fields) {
    userCount += 1;
    const defaults = { email: `${role}${userCount}@example.com`, name: `${ROLE_NAMES[role]} ${userCount}` };
    const user = await insertUser(database, { ...defaults, role, ...fields });
    return { ...createApiClient(url, await startSession(database, user.id)), user };
  }

  async function closeServer() {
    const closing = socketServer.close();
    httpServer.closeAllConnections();
    await closing;
    await pool.end();
    await Promise.all([dropDatabase(), rm(mediaDirectory, { recursive: true, force: true })]);
  }

  const anonymousClient = createApiClient(url);
  return {
    url,
    databaseUrl,
    pool,
    mailer,
    mediaDirectory,
    socketServer,
    anonymousClient,
    createClient,
    close: closeServer,
  };
}
