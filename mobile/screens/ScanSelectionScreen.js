// Scans the units for a bulk action.
import { router } from 'expo-router';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { useServices } from '../contexts/UserContext.js';
import { toUnitSummary, useSelectionOpener } from '../hooks/bulkActions.js';
import { useTask } from '../hooks/queries.js';
import { useScanSession } from '../hooks/scanSessions.js';
import { scanSessionText } from '../locales/bulkActions.js';
import { scannerText } from '../locales/scanner.js';
import { lookUpUnit } from '../services/unitLookup.js';
import { getCodeLabel } from '../utils/labelFields.js';

export function ScanSelectionScreen() {
  const services = useServices();
  const session = useScanSession('select');
  const openSelection = useSelectionOpener();

  async function resolveScan(code) {
    const { unit, failure } = await lookUpUnit(services, code);
    if (failure) return { label: getCodeLabel(code), refusal: scannerText.failures[failure].title };
    return { id: unit.id, label: unit.serial, unit: toUnitSummary(unit) };
  }

  const finishing = useTask(() => {
    const units = session.scans.map(({ unit }) => unit);
    openSelection(units, router.replace);
    return session.removeScans(session.scans);
  });

  return (
    <ContinuousScanner
      title={scanSessionText.modes.select}
      session={session}
      resolveScan={resolveScan}
      finishButton={{ onPress: finishing.run }}
    />
  );
}
