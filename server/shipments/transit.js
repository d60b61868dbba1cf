// Records a shipment's status changes and checkpoints.
import {
  findStatusChangeRefusal,
  getCheckpointStatus,
  getStatusChangeEffect,
  isShipmentActive,
} from '@cellhaul/domain';
import { createRecordId } from '../database/recordIds.js';
import { listLastReverts } from '../stages/queries.js';
import { changeUnitStages } from '../stages/service.js';
import { addUnitUpdateEvents } from '../units/access.js';
import { lockUnits, updateUnitShipments } from '../units/queries.js';
import { isDoneBefore } from '../workTime.js';
import { getShipment, lockShipment, markShipmentUpdated } from './access.js';
import { insertCheckpoint, insertStatusChange, listShipmentMembers } from './queries.js';
import { getOpenItemIdsByUnitId } from './service.js';

async function lockShipmentUnits(transaction, shipmentId) {
  const members = await listShipmentMembers(transaction, shipmentId);
  const memberIds = members.map(({ id }) => id);
  const units = await lockUnits(transaction, memberIds);
  // A unit can have been archived while this transaction waited for its lock.
  return units.filter((unit) => unit.shipmentId === shipmentId);
}

/** A checkpoint that syncs late must not undo a manager's later revert. */
async function omitLaterReverts(database, units, at) {
  const unitIds = units.filter(({ revertCount }) => revertCount > 0).map(({ id }) => id);
  if (unitIds.length === 0) return units;

  const reverts = await listLastReverts(database, unitIds);
  const revertedIds = new Set(reverts.filter((revert) => isDoneBefore({ at }, revert.at)).map(({ unitId }) => unitId));
  return units.filter(({ id }) => !revertedIds.has(id));
}

/** The move records a physical fact, so an open checklist does not stop it; the stage event stores the open count. */
async function applyStatusChange(transaction, { user, shipmentId, status, at }) {
  const units = await lockShipmentUnits(transaction, shipmentId);
  await insertStatusChange(transaction, { shipmentId, status, byUserId: user.id, at });
  if (!isShipmentActive({ status })) {
    addUnitUpdateEvents(transaction, await updateUnitShipments(transaction, units, null));
    return;
  }

  const { movedUnits, toStage } = getStatusChangeEffect(await omitLaterReverts(transaction, units, at), status);
  const openItemIdsByUnitId = await getOpenItemIdsByUnitId(transaction, movedUnits);
  const changes = movedUnits.map(({ id, stage }) => ({
    unitId: id,
    fromStage: stage,
    toStage,
    openItemCount: openItemIdsByUnitId.get(id).length,
  }));
  await changeUnitStages(transaction, { user, changes, at, shipmentId });
}

export async function changeShipmentStatus(transaction, { user, shipmentId, status }) {
  const shipment = await lockShipment(transaction, { user, shipmentId });
  const refusal = findStatusChangeRefusal(shipment, status);
  if (refusal) throw refusal;

  await applyStatusChange(transaction, { user, shipmentId, status, at: new Date() });
  await markShipmentUpdated(transaction, shipmentId);
  return getShipment(transaction, { user, shipmentId });
}

/** The checkpoint is always stored. Only a status that no longer applies is ignored. */
export async function addCheckpoint(transaction, { user, id = createRecordId(), shipmentId, ...fields }) {
  const shipment = await lockShipment(transaction, { user, shipmentId });
  const status = getCheckpointStatus(shipment, fields);
  if (status) await applyStatusChange(transaction, { user, shipmentId, status, at: fields.at });

  await markShipmentUpdated(transaction, shipmentId, 'shipment:checkpoint');
  return insertCheckpoint(transaction, { ...fields, id, shipmentId, status, byUserId: user.id });
}
