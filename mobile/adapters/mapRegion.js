// Computes the map region that contains a set of coordinates.

const PADDING_FACTOR = 1.5;
const MIN_DELTA_DEGREES = 0.05;
const MAX_LATITUDE = 85;
const MAX_LONGITUDE_DELTA = 359;

/** Maps any longitude to the range from -180 to 180. */
export function normalizeLongitude(longitude) {
  return longitude - 360 * Math.round(longitude / 360);
}

/** Returns the shortest arc that contains `longitudes`. On a route over the Pacific it crosses the antimeridian. */
function getLongitudeArc(longitudes) {
  const sorted = [...longitudes].sort((first, second) => first - second);
  let shortestArc = { west: sorted[0], span: sorted.at(-1) - sorted[0] };
  for (let index = 1; index < sorted.length; index += 1) {
    const span = 360 - (sorted[index] - sorted[index - 1]);
    if (span < shortestArc.span) shortestArc = { west: sorted[index], span };
  }
  return shortestArc;
}

function addPadding(span) {
  return Math.max(span * PADDING_FACTOR, MIN_DELTA_DEGREES);
}

function clampLatitude(latitude) {
  return Math.max(-MAX_LATITUDE, Math.min(latitude, MAX_LATITUDE));
}

/** Returns a react-native-maps region, or undefined when `coordinates` is empty. */
export function getMapRegion(coordinates) {
  if (coordinates.length === 0) return undefined;

  const latitudes = coordinates.map((coordinate) => coordinate.latitude);
  const [minLatitude, maxLatitude] = [Math.min(...latitudes), Math.max(...latitudes)];
  const latitudeSpan = addPadding(maxLatitude - minLatitude);
  const south = clampLatitude((minLatitude + maxLatitude - latitudeSpan) / 2);
  const north = clampLatitude((minLatitude + maxLatitude + latitudeSpan) / 2);
  const { west, span } = getLongitudeArc(coordinates.map((coordinate) => coordinate.longitude));

  return {
    latitude: (south + north) / 2,
    longitude: normalizeLongitude(west + span / 2),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(addPadding(span), MAX_LONGITUDE_DELTA),
  };
}
