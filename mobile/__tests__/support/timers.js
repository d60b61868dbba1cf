// Lets a test expire a long timer at once. Jest's fake timers cannot be used, because the requests are real.
import { waitFor } from '@testing-library/react-native';

const BACKOFF_DELAYS_MS = [1000, 2000, 4000, 8000, 10_000, 16_000, 32_000, 64_000];

const pendingTimers = new Map();
const { setTimeout, setInterval, clearTimeout } = globalThis;

function clearTimer(timer) {
  pendingTimers.delete(timer);
  clearTimeout(timer);
}

function createTimeout(callback, delayMs, ...parameters) {
  function expireTimer() {
    clearTimer(timer);
    callback(...parameters);
  }
  const timer = setTimeout(expireTimer, delayMs);
  pendingTimers.set(timer, { delayMs, expireTimer });
  return timer;
}

function createInterval(callback, delayMs) {
  const timer = setInterval(callback, delayMs);
  pendingTimers.set(timer, { delayMs, expireTimer: callback });
  return timer;
}

Object.assign(globalThis, {
  setTimeout: createTimeout,
  setInterval: createInterval,
  clearTimeout: clearTimer,
  clearInterval: clearTimer,
});

/** Returns the pending timers that were set with one of `delaysMs`. */
export function findTimers(...delaysMs) {
  return [...pendingTimers.values()].filter(({ delayMs }) => delaysMs.includes(delayMs));
}

/** Waits until a timer with `delayMs` is pending, and expires every such timer. */
export async function expireTimers(delayMs) {
  await waitUntil(() => findTimers(delayMs).length > 0);
  findTimers(delayMs).forEach(({ expireTimer }) => expireTimer());
}

/** Expires the pending retry timers of the queue and the probe timer of the connection. */
export function expireBackoffTimers() {
  findTimers(...BACKOFF_DELAYS_MS).forEach(({ expireTimer }) => expireTimer());
}

export function waitUntil(predicate) {
  function assertPredicate() {
    if (!predicate()) throw new Error(`The predicate is still false: ${predicate}`);
  }
  return waitFor(assertPredicate, { interval: 5 });
}

export function skipBackoffUntil(predicate) {
  return waitUntil(() => predicate() || expireBackoffTimers());
}
