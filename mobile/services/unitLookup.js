// Finds the unit that a scanned or typed code names, in the cache or on the server.
import { getVerificationTime } from './cache/offlineDownload.js';
import { NetworkError } from './errors.js';

/** Returns `{ unit }`, or `{ failure }` with one of 'unregistered', 'notAssigned' and 'notCached'. */
export async function lookUpUnit({ api, cachedUnits, connection, queryClient }, code) {
  const cachedUnit = cachedUnits.findUnitByCode(code);
  const offlineResult = cachedUnit ? { unit: cachedUnit } : { failure: 'notCached' };
  // A unit outside the manifest is not kept current, and its code may have been given to another unit since.
  const isCacheCurrent = getVerificationTime(queryClient, cachedUnit) > 0;
  if (isCacheCurrent || !connection.isOnline()) return offlineResult;

  try {
    return { unit: await api.get('/units/lookup', { code }) };
  } catch (error) {
    if (error instanceof NetworkError) return offlineResult;
    if (error.code === 'UNIT_NOT_FOUND') return { failure: 'unregistered' };
    if (error.code === 'UNIT_NOT_ASSIGNED') return { failure: 'notAssigned' };
    throw error;
  }
}
