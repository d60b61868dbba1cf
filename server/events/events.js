// Creates the events that a service adds to its transaction. An event is `{ name, payload, rooms }`.
import { EVERY_ROOM, getReaderRooms, getSessionRoom, getUserRoom } from './rooms.js';

export function createUnitEvent(name, unit, payload) {
  return { name, payload: { unitId: unit.id, ...payload }, rooms: getReaderRooms([unit]) };
}

/** For a change to many units, or to the sites, users and day limits that lists and unit details show. */
export function createUnitListEvent(rooms) {
  return { name: 'units:update', payload: {}, rooms };
}

/** `unit` is the unit before the change, so that the event also reaches the engineer who loses it. */
export function createAssignmentEvent(unit, newEngineerId) {
  const rooms = getReaderRooms([unit, { assignedEngineerId: newEngineerId }]);
  return { name: 'assignment:update', payload: { unitId: unit.id }, rooms };
}

/** `units` are the shipment's units; their engineers receive the event. */
export function createShipmentEvent(name, shipmentId, units, payload) {
  return { name, payload: { shipmentId, ...payload }, rooms: getReaderRooms(units) };
}

export function createTemplateEvent() {
  return { name: 'template:update', payload: {}, rooms: EVERY_ROOM };
}

/** `changedUser` makes the publisher apply the user's role and active state to their open sockets. */
export function createUserEvent(user) {
  return { name: 'user:update', payload: { userId: user.id }, rooms: [getUserRoom(user.id)], changedUser: user };
}

/** `endsSession` makes the publisher disconnect the session's sockets. */
export function createSignOutEvent(sessionId) {
  return { name: 'session:end', payload: {}, rooms: [getSessionRoom(sessionId)], endsSession: true };
}
