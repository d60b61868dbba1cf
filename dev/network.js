// This computer's LAN address, and the availability of its ports.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { CommandError } from '@cellhaul/server/scripts/command.js';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const PORT_SETTING_NAMES = ['PORT', 'EXPO_PORT', 'PREVIEW_PORT'];
// A phone cannot reach the interfaces of containers, virtual machines and VPNs.
const VIRTUAL_INTERFACE_NAME = /^(br-|bridge|docker|lx[cd]|tailscale|tap|u?tun|vbox|veth|vir|vm|wg|zt)/i;
const LINK_LOCAL_PREFIX = '169.254.';

/** Returns the loopback address when the computer is on no network. */
export function findLanAddress(interfaces = networkInterfaces()) {
  const assignment = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, assignments]) => assignments)
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith(LINK_LOCAL_PREFIX));
  return assignment?.address ?? LOOPBACK_ADDRESS;
}

export function isLoopbackOnly(settings) {
  return settings.LAN_ADDRESS === LOOPBACK_ADDRESS;
}

/** Returns the `host` argument of `listen`, where undefined means every interface. */
export function getListenHost(settings) {
  return isLoopbackOnly(settings) ? LOOPBACK_ADDRESS : undefined;
}

/** All ports are held at once, so two settings with the same port fail too. */
export async function assertPortsAvailable(settings) {
  const servers = [];
  try {
    for (const name of PORT_SETTING_NAMES) {
      const server = createServer((socket) => socket.destroy()).listen(settings[name], getListenHost(settings));
      await once(server, 'listening').catch(({ code }) => {
        const problem = code === 'EADDRINUSE' ? 'is in use' : `is not available (${code})`;
        throw new CommandError(`Port ${settings[name]} ${problem}. Free it, or set ${name} to another port.`);
      });
      servers.push(server);
    }
  } finally {
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
  }
}
