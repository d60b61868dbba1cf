// Live tracking: positions from a user's phone, or from a carrier's tracker that holds a shipment's token.
import { ApiError, isShipmentActive } from '@cellhaul/domain';
import { createToken, hashSecret } from '../auth/secrets.js';
import { addShipmentEvent, getShipment, lockShipment, markShipmentUpdated } from '../shipments/access.js';
import { findShipmentByTokenHash, listPositionPage, updateTokenHash, upsertPosition } from './queries.js';

function assertShipmentActive(shipment) {
  if (!isShipmentActive(shipment)) throw new ApiError('SHIPMENT_NOT_ACTIVE');
}

async function storePosition(transaction, shipment, fields) {
  assertShipmentActive(shipment);
  const position = await upsertPosition(transaction, { ...fields, shipmentId: shipment.id });
  await addShipmentEvent(transaction, { name: 'shipment:position', shipmentId: shipment.id, payload: position });
  return position;
}

export async function listPositions(database, { user, shipmentId, ...page }) {
  await getShipment(database, { user, shipmentId });
  return listPositionPage(database, { shipmentId, ...page });
}

export async function addPosition(transaction, { user, shipmentId, ...fields }) {
  return storePosition(transaction, await getShipment(transaction, { user, shipmentId }), fields);
}

export async function addTrackerReport(database, { token, position }, { rateLimiter }) {
  const shipment = await findShipmentByTokenHash(database, hashSecret(token));
  if (!shipment) throw new ApiError('INVALID_TRACKING_TOKEN');
  await rateLimiter.countRequest('trackingByShipment', shipment.id);

  if (position) await database.runInTransaction((transaction) => storePosition(transaction, shipment, position));
  return {};
}

/** The new token replaces the previous one. Only its hash is stored. */
export async function createTrackingToken(transaction, { user, shipmentId }) {
  assertShipmentActive(await lockShipment(transaction, { user, shipmentId }));
  const token = createToken();
  await updateTokenHash(transaction, shipmentId, hashSecret(token));
  await markShipmentUpdated(transaction, shipmentId);
  return { token };
}

export async function revokeTrackingToken(transaction, { user, shipmentId }) {
  await lockShipment(transaction, { user, shipmentId });
  await updateTokenHash(transaction, shipmentId, null);
  await markShipmentUpdated(transaction, shipmentId);
}
