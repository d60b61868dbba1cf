// Compares when a person did some work, by a phone's clock, with a time from the server's clock.

const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export function isDoneBefore({ at }, timeMs) {
  return Date.parse(at) < timeMs - CLOCK_TOLERANCE_MS;
}
