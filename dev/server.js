// The development server: the real API over HTTP, with the console mailer, CORS for the preview and POST /dev/pdf.
import { createApp } from '@cellhaul/server/app.js';
import { createPool } from '@cellhaul/server/database/pool.js';
import { startHttpServer } from '@cellhaul/server/http/httpServer.js';
import cors from 'cors';
import express from 'express';
import { consoleMailer } from './consoleMailer.js';
import { getListenHost, LOOPBACK_ADDRESS } from './network.js';
import { createPdfRouter } from './pdf.js';

const PREFLIGHT_CACHE_SECONDS = 3600;

function createPreviewCors({ LAN_ADDRESS, PREVIEW_PORT }) {
  const origin = ['localhost', LOOPBACK_ADDRESS, LAN_ADDRESS].map((host) => `http://${host}:${PREVIEW_PORT}`);
  return cors({ origin, exposedHeaders: '*', maxAge: PREFLIGHT_CACHE_SECONDS });
}

/** Returns `{ port, close }`. */
export async function startDevelopmentServer({ settings, mediaStore, logger }) {
  const pool = createPool({ databaseUrl: settings.DATABASE_URL, logger });
  const api = createApp({ pool, mailer: consoleMailer, mediaStore, logger, requiresHttps: false });
  const server = await startHttpServer({
    app: express().use(createPreviewCors(settings), createPdfRouter(logger), api.app),
    socketServer: api.socketServer,
    host: getListenHost(settings),
    port: settings.PORT,
  });

  async function closeServer() {
    await server.close();
    await pool.end();
  }

  return { port: server.port, close: closeServer };
}
