// The `location` adapter on the browser's Geolocation API.
import { PermissionDeniedError } from '@cellhaul/mobile/adapters/errors.js';

const TIMEOUT_MS = 20_000;

function convertPosition({ coords, timestamp }) {
  return { latitude: coords.latitude, longitude: coords.longitude, capturedAt: new Date(timestamp).toISOString() };
}

function convertError(error) {
  return error.code === error.PERMISSION_DENIED ? new PermissionDeniedError('location') : new Error(error.message);
}

function getPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(convertPosition(position)),
      (error) => reject(convertError(error)),
      { timeout: TIMEOUT_MS },
    );
  });
}

async function watchPosition(onPosition) {
  // Rejects when the permission is denied, which geolocation.watchPosition reports only to a callback.
  await getPosition();
  const watchId = navigator.geolocation.watchPosition((position) => onPosition(convertPosition(position)));
  return () => navigator.geolocation.clearWatch(watchId);
}

export const location = { getPosition, watchPosition };
