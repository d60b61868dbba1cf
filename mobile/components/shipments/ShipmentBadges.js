// A shipment's status, and its expected arrival while it is active.
import { isShipmentActive, isShipmentOverdue, SHIPMENT_STATUS_NAMES } from '@cellhaul/domain';
import { SHIPMENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { shipmentText } from '../../locales/shipments.js';
import { toCalendarDate } from '../../utils/formatting.js';
import { Badge } from '../ui/Badge.js';

export function EtaBadge({ shipment }) {
  if (!shipment.eta || !isShipmentActive(shipment)) return null;
  if (isShipmentOverdue(shipment, toCalendarDate()))
    return <Badge tone="danger" icon="alarm" label={shipmentText.overdue(shipment.eta)} />;
  return <Badge label={shipmentText.due(shipment.eta)} />;
}

export function ShipmentStatusBadge({ status, hasIcon }) {
  const { tone, icon } = SHIPMENT_STATUS_STYLES[status];
  return <Badge label={SHIPMENT_STATUS_NAMES[status]} tone={tone} icon={hasIcon && icon} />;
}
