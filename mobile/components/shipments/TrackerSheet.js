// Creates, sends and revokes the token with which a carrier's tracker reports positions.
import { useState } from 'react';
import { useAppContext } from '../../contexts/AppContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useTask } from '../../hooks/queries.js';
import { useShipmentMutations } from '../../hooks/shipments.js';
import { trackingText } from '../../locales/shipments.js';
import { Sheet } from '../feedback/Sheet.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { ValueRow } from '../ui/Row.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

function TrackerSettings({ reference, token }) {
  const { apiUrl, adapters } = useAppContext();
  const url = `${apiUrl}/track`;
  const sending = useTask(() => adapters.sharing.shareText(trackingText.carrierMessage({ reference, url, token })));
  return (
    <>
      <Section>
        <ValueRow label={trackingText.serverUrl} value={url} valueVariant="code" />
        <ValueRow label={trackingText.deviceId} value={token} valueVariant="code" />
      </Section>
      <Notice tone="warning" message={trackingText.shownOnce} />
      <Button label={trackingText.send} icon="share-outline" onPress={sending.run} />
    </>
  );
}

export function TrackerSheet({ shipment, onClose }) {
  const [token, setToken] = useState(null);
  const { createTrackingToken, revokeTrackingToken } = useShipmentMutations();
  const { askConfirmation, showSuccess } = useFeedback();
  const confirmInvalidation = (label) => askConfirmation(trackingText.invalidateQuestion(label));

  const creation = useTask(async () => {
    if (shipment.hasTrackingToken && !(await confirmInvalidation(trackingText.replaceToken))) return;
    setToken((await createTrackingToken(shipment)).token);
  });
  const revocation = useTask(async () => {
    if (!(await confirmInvalidation(trackingText.revokeToken))) return;
    await revokeTrackingToken(shipment);
    showSuccess(trackingText.revoked);
    onClose();
  });

  const createLabel = shipment.hasTrackingToken ? trackingText.replaceToken : trackingText.createToken;
  return (
    <Sheet title={trackingText.tracker} onClose={onClose}>
      <Text isSecondary>{trackingText.trackerExplanation}</Text>
      {token ? (
        <TrackerSettings reference={shipment.reference} token={token} />
      ) : (
        <Button label={createLabel} isLoading={creation.isRunning} onPress={creation.run} />
      )}
      {!token && shipment.hasTrackingToken && (
        <Button
          label={trackingText.revokeToken}
          tone="danger"
          isLoading={revocation.isRunning}
          onPress={revocation.run}
        />
      )}
    </Sheet>
  );
}
