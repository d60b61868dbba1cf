// Scans arriving units against a shipment's manifest, stores the receipt, and offers their next step.
import { indexUnitsByCodeKey, resolveScannedUnit } from '@cellhaul/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { ConfirmationSheet } from '../components/feedback/ConfirmationSheet.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { ReceiptProblemBadges, ReceiptSummary } from '../components/shipments/ReceiptSummary.js';
import { useFeedback } from '../contexts/FeedbackContext.js';
import { useSelectionOpener } from '../hooks/bulkActions.js';
import { useScanSession } from '../hooks/scanSessions.js';
import { useSheet } from '../hooks/sheets.js';
import { useShipment, useShipmentMutations } from '../hooks/shipments.js';
import { receiptText } from '../locales/bulkActions.js';
import { createUnmatchedScan } from '../services/scanSession.js';
import { navigateBack } from '../utils/navigation.js';

function resolveManifestScan(code, unitsByCodeKey) {
  const unit = resolveScannedUnit(code, unitsByCodeKey);
  if (unit) return { id: unit.id, label: unit.serial, code };
  return { ...createUnmatchedScan(code), warning: receiptText.notInShipment };
}

/** Compares `scans` with the manifest as it is now, which can have changed since they were made. */
function createReceipt({ units, unitsByCodeKey, scans }) {
  const unitIds = new Set(units.map(({ id }) => id));
  const findUnitId = ({ id, code }) => (unitIds.has(id) ? id : resolveScannedUnit(code, unitsByCodeKey)?.id);
  const scannedIds = new Set(scans.map(findUnitId));
  return {
    receivedUnitIds: [...unitIds].filter((id) => scannedIds.has(id)),
    missingUnitIds: [...unitIds].filter((id) => !scannedIds.has(id)),
    unexpectedCodes: scans.filter((scan) => !findUnitId(scan)).map(({ code }) => code),
  };
}

function ReceivingScanner({ shipment }) {
  const { units } = shipment;
  const session = useScanSession(`receive-${shipment.id}`);
  const { addReceipt } = useShipmentMutations();
  const openSelection = useSelectionOpener();
  const { showSuccess } = useFeedback();
  const { sheet, openSheet } = useSheet();
  const unitsByCodeKey = useMemo(() => indexUnitsByCodeKey(units), [units]);
  const receipt = createReceipt({ units, unitsByCodeKey, scans: session.scans });
  const { receivedUnitIds, unexpectedCodes } = receipt;

  async function saveReceipt() {
    await addReceipt(shipment, { receivedUnitIds, unexpectedCodes });
    await session.removeScans(session.scans);
    showSuccess(receiptText.saved);
    const receivedUnits = units.filter(({ id }) => receivedUnitIds.includes(id));
    if (receivedUnits.length > 0) openSelection(receivedUnits, router.replace);
    else navigateBack();
  }

  const summary = <ReceiptSummary shipment={shipment} receipt={receipt} />;

  function confirmReceipt() {
    openSheet(ConfirmationSheet, {
      title: receiptText.detailTitle,
      button: { label: receiptText.save },
      children: summary,
      onConfirm: saveReceipt,
    });
  }

  return (
    <>
      <ContinuousScanner
        title={receiptText.title(shipment.reference)}
        session={session}
        resolveScan={(code) => resolveManifestScan(code, unitsByCodeKey)}
        countLabel={receiptText.receivedOf(receivedUnitIds.length, units.length)}
        reviewContent={summary}
        isPaused={sheet !== null}
        finishButton={{ onPress: confirmReceipt }}
      >
        <ReceiptProblemBadges receipt={receipt} />
      </ContinuousScanner>
      {sheet}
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
