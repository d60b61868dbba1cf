// Listens to the server's events, and treats each as a reason to refetch.
import { io } from 'socket.io-client';
import { queryKeys } from './cache/queryKeys.js';

const RECONNECT_DELAY_MS = 10_000;

const RESOURCES_BY_EVENT = {
  'unit:stage': [],
  'unit:update': [],
  'units:update': [],
  'assignment:update': [],
  'shipment:update': ['offlineManifest'],
  'shipment:checkpoint': ['offlineManifest'],
  'template:update': ['templateItems'],
  'user:update': ['currentUser'],
};

/** Positions can arrive out of order; the one with the latest `capturedAt` is shown. */
export function applyPosition(shipment, position) {
  if (!shipment || shipment.latestPosition?.capturedAt >= position.capturedAt) return undefined;
  return { ...shipment, latestPosition: position, route: [...shipment.route, position] };
}

/** Returns a function that stops the updates. */
export function startLiveUpdates({ apiUrl, token, queryClient, refresher }) {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, { path: pathname, auth: { token }, transports: ['websocket'], forceNew: true });
  let reconnectTimer;

  for (const [eventName, resources] of Object.entries(RESOURCES_BY_EVENT)) {
    socket.on(eventName, ({ unitId, shipmentId }) => {
      refresher.scheduleRefresh({ recordId: unitId ?? shipmentId, resources });
    });
  }

  socket.on('shipment:position', ({ shipmentId, ...position }) => {
    const filters = { queryKey: queryKeys.shipment(shipmentId), type: 'active' };
    queryClient.setQueriesData(filters, (shipment) => applyPosition(shipment, position));
  });

  // Events that were sent while the socket was disconnected are lost.
  socket.on('connect', () => refresher.scheduleRefresh({ resources: Object.values(RESOURCES_BY_EVENT).flat() }));

  /** socket.io does not reconnect after a refusal by the server. If the session has ended, the refetch signs out. */
  function handleDisconnection() {
    if (socket.active) return;
    refresher.scheduleRefresh({ resources: ['currentUser'] });
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }
  socket.on('disconnect', handleDisconnection);
  socket.on('connect_error', handleDisconnection);

  return () => {
    clearTimeout(reconnectTimer);
    socket.off().disconnect();
  };
}
