// A simulated phone: its adapters, which outlive a launch of the app, and its network path to the test server.
import { createFakeAdapters } from './fakeAdapters.js';
import { createFaultProxy } from './faultProxy.js';
import { server } from './server.js';

const openProxies = [];
afterEach(() => openProxies.splice(0).forEach((proxy) => proxy.close()));

/** The phone lasts until the end of the test. */
export async function createPhone() {
  const { adapters, device } = createFakeAdapters();
  const proxy = await createFaultProxy(server.url);
  openProxies.push(proxy);

  return {
    adapters,
    device,
    proxy,
    goOffline() {
      proxy.setFault('dropRequest');
      device.setConnected(false);
    },
    /** Also ends any other fault. */
    goOnline() {
      proxy.setFault(null);
      device.setConnected(true);
    },
  };
}
