// Sends a committed transaction's events to the sockets of every instance.
import { createUnitListEvent } from './events.js';
import { applyRoleToSockets } from './rooms.js';

/** A write with more unit events than this publishes one `units:update` instead of them. */
export const MAX_UNIT_EVENTS_PER_WRITE = 50;

function mergeUnitEvents(events) {
  const unitEvents = events.filter(({ payload }) => payload.unitId);
  if (unitEvents.length <= MAX_UNIT_EVENTS_PER_WRITE) return events;

  const rooms = [...new Set(unitEvents.flatMap((event) => event.rooms))];
  return [...events.filter(({ payload }) => !payload.unitId), createUnitListEvent(rooms)];
}

export function publishEvents(io, events) {
  for (const { name, payload, rooms, changedUser, endsSession } of mergeUnitEvents(events)) {
    const sockets = io.to(rooms);
    if (endsSession || changedUser?.active === false) {
      sockets.disconnectSockets(true);
      continue;
    }
    if (changedUser) applyRoleToSockets(sockets, changedUser);
    sockets.emit(name, payload);
  }
}
