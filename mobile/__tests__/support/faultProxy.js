// A loopback proxy between one phone and the test server. It records requests and injects network faults.
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

function sendHtml(response, status, title) {
  response.writeHead(status, { 'Content-Type': 'text/html' }).end(`<!doctype html><title>${title}</title>`);
}

// The server never receives a request with one of these faults. With 'dropResponse' it does, and applies it.
const RESPONDERS_BY_FAULT = {
  dropRequest: (response) => response.destroy(),
  unavailable: (response) => sendHtml(response, 503, 'Service unavailable'),
  captivePortal: (response) => sendHtml(response, 200, 'Sign in to Wi-Fi'),
  hang: () => {},
};

export async function createFaultProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const requests = [];
  const webSockets = new Set();
  const responseHolds = new Set();
  let getFault = () => null;

  function parseRequest({ method, url, headers }) {
    const { pathname, searchParams } = new URL(url, targetUrl);
    return { method, path: pathname, query: Object.fromEntries(searchParams), headers };
  }

  async function forwardRequest({ method, url, headers }, body) {
    const [response] = await once(http.request({ hostname, port, method, path: url, headers }).end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  async function handleRequest(message, response) {
    const request = parseRequest(message);
    const requestBody = await buffer(message);
    requests.push(request);
    const holds = [...responseHolds].filter(({ predicate }) => predicate(request));
    const fault = await getFault(request);
    if (fault && fault !== 'dropResponse') return RESPONDERS_BY_FAULT[fault](response);

    const { status, headers, body } = await forwardRequest(message, requestBody);
    request.status = status;
    await Promise.all(holds.map(({ releasePromise }) => releasePromise));
    return fault ? response.destroy() : response.writeHead(status, headers).end(body);
  }

  async function handleUpgrade(message, socket) {
    webSockets.add(socket.on('error', () => socket.destroy()).on('close', () => webSockets.delete(socket)));
    if (await getFault(parseRequest(message))) return socket.destroy();

    const headerLines = Object.entries(message.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const serverSocket = net.connect(Number(port), hostname);
    serverSocket.write(`GET ${message.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    return pipeline(socket, serverSocket, socket, () => serverSocket.destroy());
  }

  const httpServer = http.createServer((message, response) => {
    handleRequest(message, response).catch(() => response.destroy());
  });
  await once(httpServer.on('upgrade', handleUpgrade).listen(0, '127.0.0.1'), 'listening');
  const dropWebSockets = () => webSockets.forEach((socket) => socket.destroy());

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    /** Each HTTP request so far, as `{ method, path, query, headers }`, with `status` once the server has responded. */
    requests,
    dropWebSockets,
    /**
     * `fault` is null, the name of a fault for all traffic, or a function of the request that returns either, at once
     * or as a promise. A socket's handshake has the path /socket.io/, and any fault refuses it.
     */
    setFault(fault) {
      getFault = typeof fault === 'function' ? fault : () => fault;
      if (typeof fault === 'string') dropWebSockets();
    },
    /** Withholds the responses to later requests that match `predicate`, until the returned function is called. */
    holdResponses(predicate) {
      const hold = { predicate };
      hold.releasePromise = new Promise((resolve) => (hold.release = resolve));
      responseHolds.add(hold);
      return hold.release;
    },
    close() {
      dropWebSockets();
      httpServer.close().closeAllConnections();
    },
  };
}
