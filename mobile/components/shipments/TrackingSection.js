// The two sources of a shipment's live position: this phone, and a carrier's tracker.
import { useServices } from '../../contexts/UserContext.js';
import { useTask } from '../../hooks/queries.js';
import { useSharedShipment } from '../../hooks/shipments.js';
import { trackingText } from '../../locales/shipments.js';
import { Row } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { TrackerSheet } from './TrackerSheet.js';

export function TrackingSection({ shipment, openSheet }) {
  const { positionSharing } = useServices();
  const isSharing = useSharedShipment()?.id === shipment.id;
  const sharing = useTask(() => positionSharing.startSharing(shipment));

  return (
    <Section title={trackingText.title}>
      {isSharing ? (
        <Row icon="stop-circle" tone="accent" title={trackingText.stopSharing} onPress={positionSharing.stopSharing} />
      ) : (
        <Row icon="navigate" title={trackingText.share} detail={trackingText.shareHint} onPress={sharing.run} />
      )}
      <Row
        icon="radio"
        title={trackingText.tracker}
        detail={trackingText.trackerHint(shipment)}
        onPress={() => openSheet(TrackerSheet, { shipment })}
      />
    </Section>
  );
}
