// Scans the units that go onto a planned shipment.
import { findLoadingRefusal, isUnitForAnotherSite } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { useBulkResult } from '../components/bulk/useBulkResult.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { useBulkMutations } from '../hooks/bulkActions.js';
import { useTask } from '../hooks/queries.js';
import { useScanSession, useUnitScanResolver } from '../hooks/scanSessions.js';
import { useShipment } from '../hooks/shipments.js';
import { scanSessionText } from '../locales/bulkActions.js';
import { shipmentText } from '../locales/shipments.js';
import { navigateBack } from '../utils/navigation.js';

function LoadingScanner({ shipment }) {
  const session = useScanSession(`load-${shipment.id}`);
  const resolveUnitScan = useUnitScanResolver();
  const { addToShipment } = useBulkMutations(session.scans.map(({ unit }) => unit));
  const { resultSheet, showResult } = useBulkResult();

  async function resolveScan(code) {
    const scan = await resolveUnitScan(code);
    if (scan.refusal) return scan;
    if (scan.unit.shipmentId === shipment.id) return { ...scan, refusal: shipmentText.inThisShipment };

    const warning = isUnitForAnotherSite(scan.unit, shipment) ? shipmentText.anotherSite : undefined;
    return { ...scan, warning, refusal: findLoadingRefusal(scan.unit, shipment.id)?.message };
  }

  const loading = useTask(async () => {
    const result = await addToShipment(shipment.id);
    await session.removeScans(session.scans);
    if (showResult(result)) navigateBack();
  });

  const finishButton = {
    label: shipmentText.addSelectedUnits(session.scans.length),
    isLoading: loading.isRunning,
    onPress: loading.run,
  };
  return (
    <>
      <ContinuousScanner
        title={scanSessionText.loadTitle(shipment.reference)}
        session={session}
        resolveScan={resolveScan}
        isPaused={loading.isRunning || resultSheet !== null}
        finishButton={finishButton}
      />
      {resultSheet}
    </>
  );
}

export function LoadShipmentScreen() {
  const query = useShipment(useLocalSearchParams().shipmentId);
  return (
    <QueryScreen title={scanSessionText.load} query={query}>
      {(shipment) => <LoadingScanner shipment={shipment} />}
    </QueryScreen>
  );
}
