// Sends the phone's position to one shipment while the app is open.
import { ApiError } from '@cellhaul/domain';
import { createStore } from 'zustand';
import { ignoreRequestError } from './errors.js';

export function createPositionSharing({ api, location, onError }) {
  const store = createStore(() => ({ shipment: null }));
  let stopWatching = null;

  function stopSharing() {
    stopWatching?.();
    stopWatching = null;
    store.setState({ shipment: null });
  }

  async function sendPosition(shipmentId, position) {
    try {
      await api.sendRequest({ method: 'post', url: `/shipments/${shipmentId}/positions`, data: position });
    } catch (error) {
      // A position that is not delivered is not queued: the next one supersedes it.
      const isRefused = error instanceof ApiError && [403, 404, 409].includes(error.status);
      if (!isRefused) return ignoreRequestError(error);
      stopSharing();
      onError(error);
    }
  }

  async function startSharing({ id, reference }) {
    const stopNewWatch = await location.watchPosition((position) => sendPosition(id, position));
    stopSharing();
    stopWatching = stopNewWatch;
    store.setState({ shipment: { id, reference } });
  }

  return { store, startSharing, stopSharing };
}
