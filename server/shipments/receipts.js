// Records a shipment's receipt. The shipment's units, and their engineers, can have changed since the scan.
import { createFieldError, hasPermission, indexUnitsByCodeKey, resolveScannedUnit } from '@cellhaul/domain';
import { createRecordId } from '../database/recordIds.js';
import { assertUnitAccess } from '../units/access.js';
import { isDoneBefore } from '../workTime.js';
import { lockShipment, markShipmentUpdated } from './access.js';
import { findReceipt } from './detailQueries.js';
import { insertReceipt, listAssignments, listExpectedUnits, listScannedUnits } from './receiptQueries.js';

/** A unit outside the shipment is accepted if it has changed since the scan, as it does when it is removed. */
async function getScannedUnits(database, { user, shipmentId, unitIds, at }) {
  const units = await listScannedUnits(database, { shipmentId, unitIds });
  const acceptedUnits = units.filter((unit) => unit.isCarried || isDoneBefore({ at }, unit.updatedAt));
  if (acceptedUnits.length < unitIds.length) {
    throw createFieldError({ receivedUnitIds: "One of the received units isn't in this shipment" });
  }
  for (const unit of units) assertUnitAccess(user, unit);
  return units;
}

/** Returns `{ receivedUnitIds, unexpectedCodes }` for the shipment's units as they are now. */
function classifyScans({ scannedUnits, scannedCodes, expectedUnits }) {
  const unitsByCodeKey = indexUnitsByCodeKey(expectedUnits);
  const scans = [
    ...scannedUnits.map(({ id, serial, isCarried }) => ({ code: serial, unitId: isCarried ? id : null })),
    ...scannedCodes.map((code) => ({ code, unitId: resolveScannedUnit(code, unitsByCodeKey)?.id })),
  ];
  return {
    receivedUnitIds: scans.flatMap(({ unitId }) => unitId ?? []),
    unexpectedCodes: scans.filter(({ unitId }) => !unitId).map(({ code }) => code),
  };
}

/** A unit that was not the engineer's at the time of the scan was not on the list, so it is not missing. */
async function omitLaterAssignments(database, { user, units, at }) {
  if (hasPermission(user, 'readAllUnits')) return units;
  const unitIds = units.map(({ id }) => id);
  const assignments = await listAssignments(database, unitIds);
  const laterAssignments = assignments.filter((assignment) => isDoneBefore({ at }, assignment.at));
  return units.filter(({ id }) => {
    const firstAssignment = laterAssignments.find(({ unitId }) => unitId === id);
    return !firstAssignment || firstAssignment.previousEngineerId === user.id;
  });
}

export async function addReceipt(transaction, { user, id = createRecordId(), shipmentId, at, ...scans }) {
  await lockShipment(transaction, { user, shipmentId });
  const scannedUnits = await getScannedUnits(transaction, { user, shipmentId, unitIds: scans.receivedUnitIds, at });

  const expectedUnits = await listExpectedUnits(transaction, { user, shipmentId });
  const listedUnits = await omitLaterAssignments(transaction, { user, units: expectedUnits, at });
  await insertReceipt(transaction, {
    id,
    shipmentId,
    expectedUnitIds: listedUnits.map((unit) => unit.id),
    ...classifyScans({ scannedUnits, scannedCodes: scans.unexpectedCodes, expectedUnits }),
    byUserId: user.id,
    at,
  });
  await markShipmentUpdated(transaction, shipmentId);
  return findReceipt(transaction, { user, receiptId: id });
}
