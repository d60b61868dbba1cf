// Scans the units for a bulk action.
import { router } from 'expo-router';
import { ContinuousScanner } from '../components/scanner/ContinuousScanner.js';
import { useSelectionOpener } from '../hooks/bulkActions.js';
import { useTask } from '../hooks/queries.js';
import { useScanSession, useUnitScanResolver } from '../hooks/scanSessions.js';
import { scanSessionText } from '../locales/bulkActions.js';

export function ScanSelectionScreen() {
  const session = useScanSession('select');
  const resolveScan = useUnitScanResolver();
  const openSelection = useSelectionOpener();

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
