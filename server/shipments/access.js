// The first and last step of every service that touches a shipment: the scope check, and the change notification.
import { ApiError, hasPermission } from '@cellhaul/domain';
import { createShipmentEvent } from '../events/events.js';
import { findShipment, listShipmentMembers, lockShipmentRow, updateShipmentTimestamp } from './queries.js';

export function assertShipmentAccess(user, shipment) {
  if (!shipment) throw new ApiError('SHIPMENT_NOT_FOUND');
  // unitCount counts only the units in the user's scope.
  if (shipment.unitCount === 0 && !hasPermission(user, 'readAllUnits')) throw new ApiError('SHIPMENT_NOT_ASSIGNED');
}

export async function getShipment(database, { user, shipmentId }) {
  const shipment = await findShipment(database, { user, shipmentId });
  assertShipmentAccess(user, shipment);
  return shipment;
}

export async function lockShipment(transaction, { user, shipmentId }) {
  await lockShipmentRow(transaction, shipmentId);
  return getShipment(transaction, { user, shipmentId });
}

export async function addShipmentEvent(transaction, { name, shipmentId, payload }) {
  const units = await listShipmentMembers(transaction, shipmentId);
  transaction.addEvent(createShipmentEvent(name, shipmentId, units, payload));
}

export async function markShipmentUpdated(transaction, shipmentId, eventName = 'shipment:update') {
  await updateShipmentTimestamp(transaction, shipmentId);
  await addShipmentEvent(transaction, { name: eventName, shipmentId });
}
