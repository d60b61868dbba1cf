// Refuses a label that resolves to another unit by the serial that it states. unit_codes_pkey refuses equal codes.
import { ApiError, indexUnitsByCodeKey, resolveScannedUnit } from '@cellhaul/domain';
import { listLabelsBySerialKeys, lockLabelChecks } from './queries.js';

/**
 * Call it after storing the codes of `units`, each with its `labelSerialKey`. Of two concurrent writes, the second
 * waits for the lock and then reads the first. An import holds the lock only from this check to its commit.
 */
export async function assertNoLabelConflict(transaction, units) {
  const serialKeys = units.flatMap(({ serial, labelSerialKey }) => [serial.toLowerCase(), labelSerialKey]);
  await lockLabelChecks(transaction);
  const labels = await listLabelsBySerialKeys(transaction, serialKeys.filter(Boolean));
  for (const { id, serial, qrCode, statedUnit } of labels) {
    if (!statedUnit || !resolveScannedUnit(qrCode, indexUnitsByCodeKey([statedUnit]))) continue;

    if (units.some((unit) => unit.id === statedUnit.id)) {
      const message = `Unit already registered: the label of ${serial} has the serial ${statedUnit.serial}`;
      throw new ApiError('UNIT_ALREADY_REGISTERED', { message });
    }
    if (units.some((unit) => unit.id === id)) throw new ApiError('UNIT_ALREADY_REGISTERED');
  }
}
