// Network peers for tests: a TCP proxy that simulates outages, an SMTP server, and clients with low-level control.
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https' };

/**
 * Forwards connections to the host and port of `targetUrl`; `url` is that URL through the proxy.
 * `interrupt` closes every connection, new ones included, and `stall` stops the data of the open ones.
 */
export async function startTcpProxy(targetUrl, defaultPort) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || defaultPort };
  const sockets = new Set();
  let isInterrupted = false;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy()).on('close', () => destination.end());
    source.pipe(destination);
  }

  const server = net.createServer((socket) => {
    if (isInterrupted) return socket.destroy();
    const targetSocket = net.connect(target);
    forwardData(socket, targetSocket);
    forwardData(targetSocket, socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function interruptConnections() {
    isInterrupted = true;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  onTestFinished(() => {
    interruptConnections();
    server.close();
  });
  return {
    url: url.href,
    interrupt: interruptConnections,
    resume: () => (isInterrupted = false),
    stall: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

/** `messages` holds `{ from, to, source }` for each message that the server has accepted. */
export async function startSmtpServer(options) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...options,
    async onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address);
      messages.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, messages };
}

/** Returns the open `request`, which the caller ends, and a promise of its `{ status, headers, body }`. */
function openRequest(url, options) {
  const request = (url.startsWith('https:') ? https : http).request(url, options);
  const response = once(request, 'response').then(async ([message]) => {
    return { status: message.statusCode, headers: message.headers, body: await text(message) };
  });
  return { request, response };
}

/** Resolves when the server has accepted the headers of a document upload, and half of its body is sent. */
export async function startUpload(url, { token, unit, file, ca }) {
  const formData = new FormData();
  formData.append('type', 'Certificate');
  formData.append('file', new Blob([file.bytes]), file.name);
  const encodedForm = new Response(formData);
  const body = Buffer.from(await encodedForm.arrayBuffer());

  const headers = {
    ...PROXY_HEADERS,
    Authorization: `Bearer ${token}`,
    'Content-Type': encodedForm.headers.get('Content-Type'),
    Expect: '100-continue',
  };
  const { request, response } = openRequest(`${url}/units/${unit.id}/documents`, { method: 'POST', headers, ca });
  await once(request, 'continue');
  const splitIndex = Math.floor(body.length / 2);
  request.write(body.subarray(0, splitIndex));
  return { response, finish: () => request.end(body.subarray(splitIndex)) };
}

/** Resolves with a connected socket, or rejects with the connection error. */
export function connectSocket(url, { token }, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => socket.on('connect', () => resolve(socket)).on('connect_error', reject));
}

export function waitForEvent(socket, name) {
  return new Promise((resolve) => socket.once(name, resolve));
}
