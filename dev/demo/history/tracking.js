// The last hours of the shipment that is on the road: its checkpoints, and a position every 30 seconds.
import { addSeconds, subMinutes } from 'date-fns';
import { REST_STOP, WAREHOUSE, WAYPOINTS_FROM_REST_STOP, WAYPOINTS_TO_REST_STOP } from '../locations.js';
import { ACCEPTANCE_RECORDS } from '../names.js';
import { addCheckpoint, postToShipment } from './shipments.js';

const REPORT_INTERVAL_SECONDS = 30;
// In degrees of latitude. It is 0.6 km, which makes the speed 72 km/h.
const DISTANCE_PER_REPORT = 0.0054;
const REST_SECONDS = 45 * 60;
const LATEST_POSITION_AGE_MINUTES = 1;

/** Returns evenly spaced positions along `waypoints`. */
function interpolatePositions(waypoints) {
  return waypoints.slice(1).flatMap(([endLatitude, endLongitude], startIndex) => {
    const [latitude, longitude] = waypoints[startIndex];
    const latitudeDelta = endLatitude - latitude;
    const longitudeDelta = endLongitude - longitude;
    const distance = Math.hypot(latitudeDelta, longitudeDelta * Math.cos((latitude * Math.PI) / 180));
    const count = Math.ceil(distance / DISTANCE_PER_REPORT);
    return Array.from({ length: count }, (_, index) => ({
      latitude: latitude + (latitudeDelta * (index + 1)) / count,
      longitude: longitude + (longitudeDelta * (index + 1)) / count,
    }));
  });
}

export async function recordTrackedDrive(demo, now) {
  const reference = ACCEPTANCE_RECORDS.trackedShipmentReference;
  const firstPositions = interpolatePositions(WAYPOINTS_TO_REST_STOP);
  const lastPositions = interpolatePositions(WAYPOINTS_FROM_REST_STOP);

  async function reportPositions(positions) {
    for (const position of positions) {
      demo.setTime(addSeconds(demo.getTime(), REPORT_INTERVAL_SECONDS));
      await postToShipment(demo, 'positions', { reference, ...position, capturedAt: demo.getTime().toISOString() });
    }
  }

  const durationSeconds = (firstPositions.length + lastPositions.length) * REPORT_INTERVAL_SECONDS + REST_SECONDS;
  demo.setTime(subMinutes(now, durationSeconds / 60 + LATEST_POSITION_AGE_MINUTES));
  await addCheckpoint(demo, { reference, ...WAREHOUSE, note: 'Left in convoy with an escort' });
  await reportPositions(firstPositions);
  await addCheckpoint(demo, { reference, ...REST_STOP, note: "Drivers' break. Lashings checked." });
  demo.setTime(addSeconds(demo.getTime(), REST_SECONDS));
  await reportPositions(lastPositions);
}
