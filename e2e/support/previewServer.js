// Serves the exported preview on loopback, with a test server under /api on the same origin.
import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { pino } from 'pino';
import { createPdfRouter } from '../../dev/pdf.js';

/** Returns `{ url, close }`. */
export async function startPreviewServer({ previewDirectory, testServer }) {
  const apiServer = testServer.socketServer.io.httpServer;
  const app = express();
  app.use('/api', createPdfRouter(pino({ level: 'error' })));
  app.use('/api', (request, response) => apiServer.emit('request', request, response));
  app.use(express.static(previewDirectory));
  app.get('/{*route}', (_request, response) => response.sendFile('index.html', { root: previewDirectory }));

  const server = createServer(app).on('upgrade', (request, socket, head) => {
    request.url = request.url.replace(/^\/api/, '');
    apiServer.emit('upgrade', request, socket, head);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function closeServer() {
    server.close().closeAllConnections();
  }

  return { url: `http://127.0.0.1:${server.address().port}`, close: closeServer };
}
