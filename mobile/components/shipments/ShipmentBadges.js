// A shipment's status, and its expected arrival while it is active.
import { isShipmentActive, isShipmentOverdue, SHIPMENT_STATUS_NAMES } from '@cellhaul/domain';
import { SHIPMENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { shipmentText } from '../../locales/shipments.js';
import { toCalendarDate } from '../../utils/formatting.js';
import { Badge, BadgeRow } from '../ui/Badge.js';

function EtaBadge({ shipment }) {
  if (isShipmentOverdue(shipment, toCalendarDate()))
    return <Badge tone="danger" icon="alarm" label={shipmentText.overdue(shipment.eta)} />;
  return <Badge label={shipmentText.due(shipment.eta)} />;
}

export function ShipmentBadges({ shipment, children }) {
  return (
    <BadgeRow>
      <Badge tone={SHIPMENT_STATUS_STYLES[shipment.status].tone} label={SHIPMENT_STATUS_NAMES[shipment.status]} />
      {shipment.eta && isShipmentActive(shipment) && <EtaBadge shipment={shipment} />}
      {children}
    </BadgeRow>
  );
}
