// Times for work that a phone queued before its request.

export function getPastTime(minuteCount) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}
