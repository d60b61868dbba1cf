// The phone's position while the app is in the foreground. `capturedAt` is an ISO 8601 string.
import * as Location from 'expo-location';
import { PermissionDeniedError } from './errors.js';

const WATCH_INTERVAL_MS = 10_000;
// Below WATCH_INTERVAL_MS, so that an Android update that arrives slightly early is kept.
const MIN_REPORT_INTERVAL_MS = 9000;

async function requirePermission() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('location');
}

function convertLocation({ coords, timestamp }) {
  return { latitude: coords.latitude, longitude: coords.longitude, capturedAt: new Date(timestamp).toISOString() };
}

/** Also rejects when location services are off or the phone gets no fix. */
async function getPosition() {
  await requirePermission();
  // A lower accuracy relies on Wi-Fi and cell towers, which a remote site lacks.
  return convertLocation(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
}

/** Resolves a function that stops the updates. */
async function watchPosition(onPosition) {
  await requirePermission();
  let lastTimestamp = -Infinity;
  const options = { accuracy: Location.Accuracy.High, timeInterval: WATCH_INTERVAL_MS, distanceInterval: 0 };
  const subscription = await Location.watchPositionAsync(options, (update) => {
    // iOS ignores timeInterval.
    if (update.timestamp - lastTimestamp < MIN_REPORT_INTERVAL_MS) return;
    lastTimestamp = update.timestamp;
    onPosition(convertLocation(update));
  });
  return () => subscription.remove();
}

export const location = { getPosition, watchPosition };
