// A shipment in a list: reference, route, status and, where it is known, unit count.
import { SHIPMENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { formatCount } from '../../locales/common.js';
import { shipmentText } from '../../locales/shipments.js';
import { Badge, BadgeRow } from '../ui/Badge.js';
import { Row } from '../ui/Row.js';
import { EtaBadge, ShipmentStatusBadge } from './ShipmentBadges.js';

export function ShipmentRow({ shipment, onPress, children }) {
  return (
    <Row
      {...SHIPMENT_STATUS_STYLES[shipment.status]}
      title={shipment.reference}
      titleVariant="code"
      badge={<ShipmentStatusBadge status={shipment.status} />}
      detail={shipmentText.route(shipment)}
      onPress={onPress}
    >
      <BadgeRow>
        {shipment.unitCount !== undefined && <Badge label={formatCount(shipment.unitCount, 'unit')} />}
        <EtaBadge shipment={shipment} />
        {children}
      </BadgeRow>
    </Row>
  );
}
