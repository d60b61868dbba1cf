// Scans the units that go onto a planned shipment. Scanning works offline; adding the units needs a connection.
import { findMembershipRefusal, getCodeKey, isUnitForAnotherSite } from '@cellhaul/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useBulkResult } from '../components/bulk/useBulkResult.js';
import { QueryScreen } from '../components/layout/QueryScreen.js';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { useServices } from '../contexts/UserContext.js';
import { useBulkMutations, useCodeResolver } from '../hooks/bulkActions.js';
import { useTask } from '../hooks/queries.js';
import { useScanSession } from '../hooks/scanSessions.js';
import { useShipment } from '../hooks/shipments.js';
import { scanSessionText } from '../locales/bulkActions.js';
import { scannerText } from '../locales/scanner.js';
import { shipmentText } from '../locales/shipments.js';
import { createUnmatchedScan } from '../services/scanSession.js';
import { lookUpUnit } from '../services/unitLookup.js';
import { getCodeLabel } from '../utils/labelFields.js';
import { navigateBack } from '../utils/navigation.js';

async function resolveLoadingScan(services, shipment, code) {
  const { unit, failure } = await lookUpUnit(services, code);
  if (failure === 'notCached') return { ...createUnmatchedScan(code), isUnchecked: true };
  if (failure) return { label: getCodeLabel(code), refusal: scannerText.failures[failure].title };

  const warning = isUnitForAnotherSite(unit, shipment) ? shipmentText.anotherSite : undefined;
  const scan = { id: getCodeKey(unit.serial), label: unit.serial, code, warning };
  // A cached unit can still name the shipment in which it arrived.
  if (!services.connection.isOnline()) return { ...scan, isUnchecked: true };
  if (unit.shipmentId === shipment.id) return { ...scan, refusal: shipmentText.inThisShipment };
  return { ...scan, refusal: findMembershipRefusal(unit, shipment.id)?.message };
}

function createUnregisteredRefusal(code) {
  return { serial: getCodeLabel(code), message: scannerText.failures.unregistered.title };
}

function LoadingScanner({ shipment }) {
  const services = useServices();
  const navigation = useNavigation();
  const session = useScanSession(`load-${shipment.id}`);
  const resolveCodes = useCodeResolver();
  const { addToShipment } = useBulkMutations();
  const { resultSheet, showResult } = useBulkResult();

  async function addScannedUnits(scans) {
    const { units, notFoundCodes } = await resolveCodes(scans.map(({ code }) => code));
    const refusals = notFoundCodes.map(createUnregisteredRefusal);
    if (units.length === 0) return { succeededUnitIds: [], refusals };

    const result = await addToShipment(units, shipment.id);
    return { ...result, refusals: [...result.refusals, ...refusals] };
  }

  const loading = useTask(async () => {
    const result = await addScannedUnits(session.scans);
    await session.removeScans(session.scans);
    if (showResult(result) && navigation.isFocused()) navigateBack();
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
        resolveScan={(code) => resolveLoadingScan(services, shipment, code)}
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
