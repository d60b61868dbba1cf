// Starts a further instance of the application on the database and media directory of a test server.
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { createApp } from '../../../app.js';
import { createPool } from '../../../database/pool.js';
import { createMediaStore } from '../../../files/mediaStore.js';
import { startHttpServer } from '../../../http/httpServer.js';
import { createApiClient } from '../../support/apiClient.js';
import { WAIT_OPTIONS } from './processes.js';

/** `appOptions` override the arguments of `createApp`. The instance closes when the current test ends. */
export async function startInstance(server, { databaseUrl = server.databaseUrl, poolSize = 4, ...appOptions } = {}) {
  const logEntries = [];
  const logger = pino({ base: null, timestamp: false }, { write: (line) => logEntries.push(JSON.parse(line)) });
  const pool = createPool({ databaseUrl, poolSize, logger });
  const dependencies = { pool, logger, mailer: server.mailer, mediaStore: createMediaStore(server.mediaDirectory) };
  const { app, socketServer } = createApp({ ...dependencies, requiresHttps: false, ...appOptions });
  const httpServer = await startHttpServer({ app, socketServer, host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${httpServer.port}`;

  let closing;
  const closeInstance = () => (closing ??= httpServer.close().then(() => pool.end()));
  onTestFinished(closeInstance);

  return {
    url,
    port: httpServer.port,
    pool,
    logEntries,
    anonymousClient: createApiClient(url),
    connectClient: ({ token }) => createApiClient(url, token),
    close: closeInstance,
  };
}

/** Resolves once events from `server` reach `socket`, whose instance opens its LISTEN connection asynchronously. */
export async function waitForEventRelay(server, socket) {
  const eventName = `probe:${randomUUID()}`;
  let isRelayed = false;
  socket.once(eventName, () => (isRelayed = true));
  await vi.waitUntil(() => {
    server.socketServer.io.emit(eventName);
    return isRelayed;
  }, WAIT_OPTIONS);
}
