// Scans arriving units against a shipment's manifest, stores the receipt, and offers their next step.
import { getCodeKey, indexUnitsByCodeKey, resolveScannedUnit } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Sheet } from '../components/feedback/Sheet.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { ReceiptProblemBadges, ReceiptSummary } from '../components/shipments/ReceiptSummary.js';
import { Button } from '../components/ui/Button.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useSelectionOpener } from '../hooks/bulkActions.js';
import { useTask } from '../hooks/queries.js';
import { useScanSession } from '../hooks/scanSessions.js';
import { useShipment, useShipmentMutations } from '../hooks/shipments.js';
import { receiptText } from '../locales/bulkActions.js';
import { getCodeLabel } from '../utils/labelFields.js';
import { navigateBack } from '../utils/navigation.js';

/** Compares the scans with the manifest as it is now, which can have changed since they were made. */
function createReceipt(units, scans) {
  const unitIds = new Set(units.map(({ id }) => id));
  const scannedIds = new Set(scans.map(({ id }) => id));
  return {
    receivedUnitIds: [...unitIds].filter((id) => scannedIds.has(id)),
    missingUnitIds: [...unitIds].filter((id) => !scannedIds.has(id)),
    unexpectedCodes: scans.filter(({ id }) => !unitIds.has(id)).map(({ code }) => code),
  };
}

function ReceivingScanner({ shipment }) {
  const session = useScanSession(`receive-${shipment.id}`);
  const { addReceipt } = useShipmentMutations();
  const openSelection = useSelectionOpener();
  const { showSuccess } = useFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const receipt = createReceipt(shipment.units, session.scans);
  const { receivedUnitIds, unexpectedCodes } = receipt;

  function resolveScan(code) {
    const unit = resolveScannedUnit(code, indexUnitsByCodeKey(shipment.units));
    if (unit) return { id: unit.id, label: unit.serial, code };
    return { id: getCodeKey(code), label: getCodeLabel(code), code, warning: receiptText.notInShipment };
  }

  const saving = useTask(async () => {
    await addReceipt(shipment, { receivedUnitIds, unexpectedCodes });
    await session.removeScans(session.scans);
    showSuccess(receiptText.saved);
    const receivedUnits = shipment.units.filter(({ id }) => receivedUnitIds.includes(id));
    if (receivedUnits.length > 0) openSelection(receivedUnits, router.replace);
    else navigateBack();
  });

  const summary = <ReceiptSummary shipment={shipment} receipt={receipt} />;
  return (
    <>
      <ContinuousScanner
        title={receiptText.title(shipment.reference)}
        session={session}
        resolveScan={resolveScan}
        countLabel={receiptText.receivedOf(receivedUnitIds.length, shipment.units.length)}
        reviewContent={summary}
        isPaused={isConfirming}
        finishButton={{ onPress: () => setIsConfirming(true) }}
      >
        <ReceiptProblemBadges receipt={receipt} />
      </ContinuousScanner>
      {isConfirming && (
        <Sheet
          title={receiptText.detailTitle}
          footer={<Button label={receiptText.save} isLoading={saving.isRunning} onPress={saving.run} />}
          onClose={() => setIsConfirming(false)}
        >
          {summary}
        </Sheet>
      )}
    </>
  );
}

export function ReceiveShipmentScreen() {
  const query = useShipment(useLocalSearchParams().shipmentId);
  return (
    <QueryScreen title={receiptText.action} query={query}>
      {(shipment) => <ReceivingScanner shipment={shipment} />}
    </QueryScreen>
  );
}
