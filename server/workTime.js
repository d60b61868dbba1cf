// Compares when a person did some work, by a phone's clock, with a time from the server's clock.

const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

/** `serverTime` is a Date or an ISO 8601 time. */
export function isDoneBefore({ at }, serverTime) {
  return Date.parse(at) < new Date(serverTime).getTime() - CLOCK_TOLERANCE_MS;
}
