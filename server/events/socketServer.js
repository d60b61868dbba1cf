// The socket.io server: authenticates each socket and keeps its rooms in step with its session.
import { ApiError } from '@cellhaul/domain';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { listValidSessions } from '../auth/queries.js';
import { authenticateSession } from '../auth/sessions.js';
import { setSecurityHeaders } from '../middleware/securityHeaders.js';
import { createAdapterPool } from './adapterPool.js';
import { applyRoleToSockets, getSessionRoom, getUserRoom } from './rooms.js';

const SESSION_CHECK_INTERVAL_MS = 30_000;
// Clients send only the handshake.
const MAX_MESSAGE_SIZE_BYTES = 4096;

/** Evaluates Express's `request.secure`, with the `trust proxy` setting of `app`, on a request that bypasses Express. */
function isSecureRequest(app, { socket, headers }) {
  return Object.create(app.request, { socket: { value: socket }, headers: { value: headers } }).secure;
}

export function createSocketServer({ app, pool, database, logger, requiresHttps }) {
  const logError = (error) => logger.warn({ reason: error.message || error.code }, 'Socket server operation failed');
  const adapterPool = createAdapterPool(pool, logError);
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_SIZE_BYTES,
    adapter: createAdapter(adapterPool, { errorHandler: logError }),
    allowRequest: (request, callback) => {
      if (requiresHttps && !isSecureRequest(app, request)) callback('HTTPS is required', false);
      else callback(null, true);
    },
  });

  io.use(async (socket, next) => {
    try {
      socket.data = await authenticateSession(database, socket.handshake.auth.token);
      next();
    } catch (error) {
      const apiError = error instanceof ApiError ? error : new ApiError('DATABASE_UNAVAILABLE');
      next(Object.assign(apiError, { data: { code: apiError.code } }));
    }
  });

  io.on('connection', (socket) => {
    const { user, sessionId } = socket.data;
    socket.join([getUserRoom(user.id), getSessionRoom(sessionId)]);
    applyRoleToSockets(io.local.to(socket.id), user);
  });

  /** Covers expired sessions, and user events that this instance missed while its LISTEN connection was down. */
  async function revalidateSessions() {
    const sockets = [...io.sockets.sockets.values()];
    const sessionIds = sockets.map(({ data }) => data.sessionId);
    const sessions = await listValidSessions(database, sessionIds);
    const usersBySessionId = new Map(sessions.map(({ sessionId, user }) => [sessionId, user]));

    for (const socket of sockets) {
      const user = usersBySessionId.get(socket.data.sessionId);
      if (user) applyRoleToSockets(io.local.to(socket.id), user);
      else socket.disconnect(true);
    }
  }

  const sessionCheckTimer = setInterval(() => revalidateSessions().catch(logError), SESSION_CHECK_INTERVAL_MS);

  function attachServer(httpServer) {
    io.attach(httpServer).engine.use(setSecurityHeaders);
    return io;
  }

  /** Disconnects the sockets, then closes the attached HTTP server once its requests have finished. */
  async function closeServer() {
    clearInterval(sessionCheckTimer);
    await io.close();
    await adapterPool.close();
  }

  return { io, attach: attachServer, revalidateSessions, close: closeServer };
}
