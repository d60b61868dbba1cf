// Makes one request for each of many units, for the actions that have no bulk endpoint.
import { ApiError } from '@cellhaul/domain';

/**
 * Awaits `sendRequest(unit, index)` for each of `units` until `signal` aborts, and returns the result in the shape of
 * the bulk endpoints'. A refusal concerns one unit; any other error would affect the rest too, and is thrown.
 */
export async function requestForEachUnit(units, sendRequest, signal) {
  const succeededUnitIds = [];
  const refusals = [];
  for (const [index, unit] of units.entries()) {
    if (signal?.aborted) break;
    try {
      await sendRequest(unit, index);
      succeededUnitIds.push(unit.id);
    } catch (error) {
      const isRefusal = error instanceof ApiError && [400, 409, 413].includes(error.status);
      if (!isRefusal) throw error;
      refusals.push({ unitId: unit.id, serial: unit.serial, code: error.code, message: error.message });
    }
  }
  return { succeededUnitIds, refusals };
}
