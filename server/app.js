// Builds the Express application and the socket server from their dependencies.
import express from 'express';
import { createDatabase } from './database/database.js';
import { publishEvents } from './events/publisher.js';
import { createSocketServer } from './events/socketServer.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { createRouter } from './http/router.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { requireHttps } from './middleware/requireHttps.js';
import { setSecurityHeaders } from './middleware/securityHeaders.js';
import { routes } from './routes.js';

/**
 * Returns `{ app, socketServer }`. The caller creates an HTTP or HTTPS server for `app` and attaches `socketServer` to it.
 * `trustProxy` is Express's `trust proxy` value.
 */
export function createApp({ pool, mailer, mediaStore, logger, trustProxy = false, requiresHttps = true }) {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);

  const database = createDatabase({ pool, publishEvents: (events) => publishEvents(socketServer.io, events) });
  const socketServer = createSocketServer({ app, pool, database, logger, requiresHttps });

  app.use(createRequestLogger(logger), setSecurityHeaders);
  if (requiresHttps) app.use(requireHttps);
  app.use(createRouter(routes, { database, mailer, mediaStore, rateLimiter: createRateLimiter(pool) }));
  app.use(rejectUnknownRoute, handleError);

  return { app, socketServer };
}
