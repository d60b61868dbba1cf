// The socket.io rooms that limit each event to the users who may read its record.
import { hasPermission } from '@cellhaul/domain';

export const ALL_UNITS_ROOM = 'all-units';
/** An empty list of rooms addresses every socket. */
export const EVERY_ROOM = [];

export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

/** Returns the rooms of everyone who may read at least one of `units`. */
export function getReaderRooms(units) {
  const engineerIds = new Set(units.map((unit) => unit.assignedEngineerId).filter(Boolean));
  return [ALL_UNITS_ROOM, ...[...engineerIds].map(getUserRoom)];
}

/** Applies the role of `user` to the sockets that the broadcast operator `sockets` selects. */
export function applyRoleToSockets(sockets, user) {
  if (hasPermission(user, 'readAllUnits')) sockets.socketsJoin(ALL_UNITS_ROOM);
  else sockets.socketsLeave(ALL_UNITS_ROOM);
}
