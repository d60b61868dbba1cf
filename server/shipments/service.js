// Reads, creates and edits shipments, and changes which units they hold.
import {
  ApiError,
  createFieldError,
  findIncompleteItems,
  findMembershipRefusal,
  isShipmentActive,
  SHIPMENT_SOURCE_STAGES,
  shipmentFieldsSchema,
} from '@cellhaul/domain';
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { loadAdvanceState } from '../stages/queries.js';
import { addUnitUpdateEvents } from '../units/access.js';
import { lockUnits, updateUnitShipments } from '../units/queries.js';
import { assertShipmentAccess, getShipment, lockShipment, markShipmentUpdated } from './access.js';
import { findShipmentDetail } from './detailQueries.js';
import {
  deletePlannedMemberships,
  insertMemberships,
  insertShipment,
  listCarriedUnits,
  listShipmentMembers,
  updateShipmentFields,
} from './queries.js';

const AUDITED_FIELDS = Object.keys(shipmentFieldsSchema.shape);

/** Returns a Map from the id of each of `units` to the ids of the incomplete items of its current stage. */
export async function getOpenItemIdsByUnitId(database, units) {
  if (units.length === 0) return new Map();
  const state = await loadAdvanceState(database, units);
  return new Map(
    state.units.map((unit) => [unit.id, findIncompleteItems(unit, state.templateItems).map(({ id }) => id)]),
  );
}

/** Each unit that a status change can move has its `openItemIds`, which the confirmation shows. */
export async function getShipmentDetail(database, { user, shipmentId }) {
  const shipment = await findShipmentDetail(database, { user, shipmentId });
  assertShipmentAccess(user, shipment);

  const isMovable = ({ stage, archivedAt }) =>
    isShipmentActive(shipment) && !archivedAt && SHIPMENT_SOURCE_STAGES.includes(stage);
  const openItemIdsByUnitId = await getOpenItemIdsByUnitId(database, shipment.units.filter(isMovable));
  const units = shipment.units.map((unit) => ({ ...unit, openItemIds: openItemIdsByUnitId.get(unit.id) ?? [] }));
  return { ...shipment, units };
}

export async function lockPlannedShipment(transaction, { user, shipmentId }) {
  const shipment = await lockShipment(transaction, { user, shipmentId });
  if (shipment.status !== 'Planned') throw new ApiError('SHIPMENT_NOT_PLANNED');
  return shipment;
}

/** The caller has locked the Planned shipment and `units`, and checked each with `findMembershipRefusal`. */
export async function addMemberships(transaction, { shipmentId, units }) {
  await insertMemberships(transaction, shipmentId, units);
  addUnitUpdateEvents(transaction, await updateUnitShipments(transaction, units, shipmentId));
  await markShipmentUpdated(transaction, shipmentId);
}

/** Adds all of `unitIds` or none. */
export async function addShipmentUnits(transaction, { user, shipmentId, unitIds }) {
  await lockPlannedShipment(transaction, { user, shipmentId });
  // The row locks serialize concurrent requests, so the second one sees the shipment that the first has set.
  const units = await lockUnits(transaction, unitIds);
  if (units.length < unitIds.length) throw createFieldError({ unitIds: "One of these units doesn't exist" });

  for (const unit of units) {
    const refusal = findMembershipRefusal(unit, shipmentId);
    if (refusal) throw new ApiError(refusal.code, { message: `${unit.serial}: ${refusal.message}` });
  }
  await addMemberships(transaction, { shipmentId, units });
  return getShipment(transaction, { user, shipmentId });
}

/** The caller has locked the Planned shipment and its `units`. */
async function removeMemberships(transaction, { shipmentId, units }) {
  // The event is added before the removal, so that it also reaches the units' engineers.
  await markShipmentUpdated(transaction, shipmentId);
  await deletePlannedMemberships(transaction, units);
  addUnitUpdateEvents(transaction, await updateUnitShipments(transaction, units, null));
}

export async function removeShipmentUnit(transaction, { user, shipmentId, unitId }) {
  await lockPlannedShipment(transaction, { user, shipmentId });
  const units = await lockUnits(transaction, [unitId]);
  if (units[0]?.shipmentId !== shipmentId) throw new ApiError('UNIT_NOT_IN_SHIPMENT');

  await removeMemberships(transaction, { shipmentId, units });
  return getShipment(transaction, { user, shipmentId });
}

/** Makes `unitIds` the units of the locked shipment. Only a Planned one accepts a list that differs from its own. */
async function replaceShipmentUnits(transaction, { user, shipmentId, unitIds }) {
  const members = await listShipmentMembers(transaction, shipmentId);
  const memberIds = members.map(({ id }) => id);
  const carriedUnits = await listCarriedUnits(transaction, { shipmentId, unitIds });
  const addedUnitIds = unitIds.filter((unitId) => !carriedUnits.some(({ id }) => id === unitId));
  const removedUnitIds = memberIds.filter((id) => !unitIds.includes(id));
  if (addedUnitIds.length + removedUnitIds.length === 0) return;

  // One statement locks both groups, which keeps the lock order.
  const changedUnits = await lockUnits(transaction, [...addedUnitIds, ...removedUnitIds]);
  await addShipmentUnits(transaction, { user, shipmentId, unitIds: addedUnitIds });
  await removeMemberships(transaction, {
    shipmentId,
    units: changedUnits.filter(({ id }) => removedUnitIds.includes(id)),
  });
}

export async function createShipment(transaction, { user, unitIds, ...fields }) {
  const { id: shipmentId } = await insertShipment(transaction, { ...fields, createdBy: user.id });
  return addShipmentUnits(transaction, { user, shipmentId, unitIds });
}

export async function updateShipment(transaction, { user, shipmentId, unitIds, ...changes }) {
  const shipment = await lockShipment(transaction, { user, shipmentId });
  await updateShipmentFields(transaction, { ...shipment, ...changes });
  if (unitIds) await replaceShipmentUnits(transaction, { user, shipmentId, unitIds });
  await markShipmentUpdated(transaction, shipmentId);

  const updatedShipment = await getShipment(transaction, { user, shipmentId });
  const changedValues = getChangedValues(shipment, updatedShipment, AUDITED_FIELDS);
  await insertAuditRecords(transaction, user, [{ action: 'shipment.update', recordId: shipmentId, ...changedValues }]);
  return updatedShipment;
}
