// TCP listeners on loopback, which occupy a port or count the connections to it.
import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort, { portNumbers } from 'get-port';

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

/** The ports are below the range from which the system assigns port 0, so a concurrent test cannot take one. */
export function findFreePorts(portCount) {
  const findFreePort = () => getPort({ host: '127.0.0.1', port: portNumbers(20_000, 29_999) });
  return Promise.all(Array.from({ length: portCount }, findFreePort));
}
