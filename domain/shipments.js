// Shipment statuses, their transitions, and their effects on the units that a shipment holds.
import { SHIPMENT_STATUS_NAMES } from './displayNames.js';
import { ApiError } from './errors.js';

const NEXT_STATUSES = {
  Planned: ['InTransit', 'Cancelled'],
  InTransit: ['AtPort', 'Delivered', 'Cancelled'],
  AtPort: ['InTransit', 'Delivered', 'Cancelled'],
  Delivered: [],
  Cancelled: [],
};

const STAGE_EFFECTS = {
  InTransit: { fromStage: 'Packed', toStage: 'InTransit' },
  AtPort: { fromStage: 'InTransit', toStage: 'PortArrived' },
};

export const SHIPMENT_STATUSES = Object.keys(NEXT_STATUSES);
export const ACTIVE_SHIPMENT_STATUSES = ['Planned', 'InTransit', 'AtPort'];
/** The stages that a status change can move a unit out of. */
export const SHIPMENT_SOURCE_STAGES = Object.values(STAGE_EFFECTS).map(({ fromStage }) => fromStage);

export function isShipmentActive({ status }) {
  return ACTIVE_SHIPMENT_STATUSES.includes(status);
}

export function getNextShipmentStatuses({ status }) {
  return NEXT_STATUSES[status];
}

/** `today` is the viewer's calendar date, as YYYY-MM-DD. */
export function isShipmentOverdue(shipment, today) {
  return isShipmentActive(shipment) && shipment.eta !== null && shipment.eta < today;
}

/** Returns the ApiError that refuses the change to `status`, or null. */
export function findStatusChangeRefusal(shipment, status) {
  if (!getNextShipmentStatuses(shipment).includes(status)) {
    const currentName = SHIPMENT_STATUS_NAMES[shipment.status];
    const message = `This shipment is "${currentName}" and can't change to "${SHIPMENT_STATUS_NAMES[status]}"`;
    return new ApiError('SHIPMENT_STATUS_CONFLICT', { message });
  }
  return status === 'InTransit' && shipment.unitCount === 0 ? new ApiError('SHIPMENT_EMPTY') : null;
}

/** Splits `units` by whether a change to `status` moves them. `toStage` is null for a status that moves none. */
export function getStatusChangeEffect(units, status) {
  const { fromStage, toStage = null } = STAGE_EFFECTS[status] ?? {};
  const isMoved = ({ stage, archivedAt }) => stage === fromStage && !archivedAt;
  return {
    toStage,
    movedUnits: units.filter(isMoved),
    unmovedUnits: units.filter((unit) => !isMoved(unit)),
  };
}

/** Returns the status to which `checkpoint` changes `shipment`, or null when it changes none. */
export function getCheckpointStatus(shipment, checkpoint) {
  const status = checkpoint.status ?? (shipment.status === 'Planned' ? 'InTransit' : null);
  if (!status || findStatusChangeRefusal(shipment, status)) return null;

  const isOutdated = shipment.statusChangedAt !== null && checkpoint.at < shipment.statusChangedAt;
  return isOutdated ? null : status;
}

/** Returns the ApiError that refuses adding `unit` to the shipment, or null. Adding a unit twice is not refused. */
export function findMembershipRefusal(unit, shipmentId) {
  if (unit.archivedAt) return new ApiError('UNIT_ARCHIVED');
  return unit.shipmentId && unit.shipmentId !== shipmentId ? new ApiError('UNIT_IN_ACTIVE_SHIPMENT') : null;
}

export function isUnitForAnotherSite(unit, shipment) {
  return Boolean(unit.siteId && shipment.destinationSiteId) && unit.siteId !== shipment.destinationSiteId;
}
