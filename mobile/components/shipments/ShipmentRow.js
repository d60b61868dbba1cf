// A shipment in a list: reference, route, status and, where it is known, unit count.
import { SHIPMENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { formatCount } from '../../locales/common.js';
import { shipmentText } from '../../locales/shipments.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { ShipmentBadges } from './ShipmentBadges.js';

export function ShipmentRow({ shipment, onPress, children }) {
  return (
    <Row
      {...SHIPMENT_STATUS_STYLES[shipment.status]}
      title={shipment.reference}
      titleVariant="code"
      detail={shipmentText.route(shipment)}
      onPress={onPress}
    >
      <ShipmentBadges shipment={shipment}>
        {shipment.unitCount !== undefined && (
          <Text variant="detail" isSecondary>
            {formatCount(shipment.unitCount, 'unit')}
          </Text>
        )}
        {children}
      </ShipmentBadges>
    </Row>
  );
}
