// TCP listeners on loopback, which occupy a port or count the connections to it.
import { once } from 'node:events';
import { createServer } from 'node:net';

export async function startListener() {
  let connectionCount = 0;
  const server = createServer((socket) => {
    connectionCount += 1;
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    getConnectionCount: () => connectionCount,
    close: () => once(server.close(), 'close'),
  };
}

export async function findFreePorts(portCount) {
  const listeners = await Promise.all(Array.from({ length: portCount }, startListener));
  await Promise.all(listeners.map(({ close }) => close()));
  return listeners.map(({ port }) => port);
}
