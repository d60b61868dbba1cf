// Sends the phone's position to one shipment while the app is open.
import { ApiError } from '@cellhaul/domain';
import { createStore } from 'zustand';
import { ignoreRequestError } from './errors.js';

export function createPositionSharing({ api, location, onError }) {
  const store = createStore(() => ({ shipment: null }));
  // The latest start, as `{ shipmentId, stopWatching }`. It has no `stopWatching` while the permission prompt is open.
  let currentWatch = null;

  function stopSharing() {
    currentWatch?.stopWatching?.();
    currentWatch = null;
    store.setState({ shipment: null });
  }

  async function sendPosition(watch, position) {
    if (watch !== currentWatch) return;
    try {
      await api.sendRequest({ method: 'post', url: `/shipments/${watch.shipmentId}/positions`, data: position });
    } catch (error) {
      // A position that is not delivered is not queued: the next one supersedes it.
      const isRefused = error instanceof ApiError && [403, 404, 409].includes(error.status);
      if (!isRefused || watch !== currentWatch) return ignoreRequestError(error);
      stopSharing();
      onError(error);
    }
  }

  async function startSharing({ id, reference }) {
    stopSharing();
    const watch = { shipmentId: id };
    currentWatch = watch;
    watch.stopWatching = await location.watchPosition((position) => sendPosition(watch, position));
    if (watch === currentWatch) store.setState({ shipment: { id, reference } });
    else watch.stopWatching();
  }

  return { store, startSharing, stopSharing };
}
