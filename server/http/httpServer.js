// The listening HTTP or HTTPS server: its timeouts, and the draining of its requests at shutdown.
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

const TIMEOUT_OPTIONS = {
  // A 20 MB upload takes 28 minutes at 100 kbit/s. Node's default is 5 minutes.
  requestTimeout: 30 * 60 * 1000,
  // Longer than a proxy's usual 60 seconds, so that the proxy never reuses a connection that is closing.
  keepAliveTimeout: 65 * 1000,
};

/** A pipelined response emits no 'close' event if its connection closes before its turn. */
function waitForResponseEnd({ socket }, response) {
  return new Promise((resolve) => {
    socket.once('close', resolve);
    response.once('close', () => {
      socket.off('close', resolve);
      resolve();
    });
  });
}

function disableKeepAlive(response) {
  if (!response.headersSent) response.setHeader('Connection', 'close');
}

/** Serves the result of `createApp`, over TLS when `tlsOptions` is given. Returns `{ port, close }`. */
export async function startHttpServer({ app, socketServer, host, port, tlsOptions }) {
  const server = (tlsOptions ? https : http).createServer({ ...TIMEOUT_OPTIONS, ...tlsOptions });
  const connections = new Set();
  const completionsByResponse = new Map();

  server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  server.on('request', (request, response) => {
    const completion = waitForResponseEnd(request, response).then(() => completionsByResponse.delete(response));
    completionsByResponse.set(response, completion);
    if (!server.listening) disableKeepAlive(response);
    app(request, response);
  });
  socketServer.attach(server);
  await once(server.listen(port, host), 'listening');

  /** Stops listening, disconnects the sockets, and resolves when every request in progress has its response. */
  async function closeServer() {
    const closing = socketServer.close();
    for (const response of completionsByResponse.keys()) disableKeepAlive(response);
    while (completionsByResponse.size > 0) await Promise.all(completionsByResponse.values());
    // A phone without signal never completes a WebSocket's closing handshake.
    for (const connection of connections) connection.destroy();
    await closing;
  }

  return { port: server.address().port, close: closeServer };
}
