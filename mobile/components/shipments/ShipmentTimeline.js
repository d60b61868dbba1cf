// A shipment's checkpoints and status changes, latest first.
import { SHIPMENT_STATUS_NAMES } from '@cellhaul/domain';
import { SHIPMENT_STATUS_STYLES } from '../../constants/statusStyles.js';
import { shipmentText } from '../../locales/shipments.js';
import { sortItems } from '../../utils/collections.js';
import { Timeline } from '../ui/Timeline.js';

export function ShipmentTimeline({ shipment }) {
  const events = [
    ...shipment.checkpoints.map((checkpoint) => ({
      ...checkpoint,
      title: checkpoint.location,
      icon: 'flag',
      tone: 'neutral',
    })),
    ...shipment.statusEvents.map((event) => ({
      ...event,
      ...SHIPMENT_STATUS_STYLES[event.status],
      title: SHIPMENT_STATUS_NAMES[event.status],
    })),
  ];
  if (events.length === 0) return null;
  return <Timeline title={shipmentText.timeline} events={sortItems(events, ({ at }) => at).reverse()} />;
}
