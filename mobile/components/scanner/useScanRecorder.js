// Stores each scanned code in a session, with distinct feedback for a new, a repeated and a wrong unit.
import { useEffect, useState } from 'react';
import { useAdapters } from '../../contexts/AppContext.js';
import { useTask } from '../../hooks/queries.js';
import { scanSessionText } from '../../locales/bulkActions.js';
import { announceMessage } from '../../utils/accessibility.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { getCodeLabel } from '../../utils/labelFields.js';

/** `resolveScan(code)` returns a scan, which a `warning` marks as wrong but still stores, or `{ label, refusal }`. */
export function useScanRecorder({ scans, addScan, removeScans }, resolveScan) {
  const { haptics } = useAdapters();
  const [notice, setNotice] = useState(null);
  const [pendingCount, setPendingCount] = useState(0);

  useEffect(() => {
    if (notice) announceMessage(notice.message);
  }, [notice]);

  function showProblem(label, reason) {
    haptics.signalError();
    setNotice({ tone: 'danger', icon: 'close-circle', message: scanSessionText.problem(label, reason) });
  }

  async function storeScan(scan) {
    if (scan.refusal) return showProblem(scan.label, scan.refusal);

    const isNew = await addScan(scan);
    if (!isNew) {
      haptics.signalWarning();
      return setNotice({ tone: 'warning', icon: 'repeat', message: scanSessionText.repeated(scan.label) });
    }
    if (scan.warning) return showProblem(scan.label, scan.warning);
    haptics.signalSuccess();
    setNotice({ tone: 'success', icon: 'checkmark-circle', message: scanSessionText.added(scan) });
  }

  /** Calls can overlap, so that a slow lookup does not delay the next scan. */
  async function recordCode(code) {
    setPendingCount((count) => count + 1);
    try {
      await storeScan(await resolveScan(code));
    } catch (error) {
      showProblem(getCodeLabel(code), getErrorMessage(error));
    }
    setPendingCount((count) => count - 1);
  }

  const undo = useTask(async (scan) => {
    await removeScans([scan]);
    setNotice({ icon: 'arrow-undo', message: scanSessionText.removed(scan.label) });
  });

  const isBusy = pendingCount > 0;
  const initialMessage = scans.length > 0 && !isBusy ? scanSessionText.resumed : scanSessionText.hint;
  return {
    notice: notice ?? { icon: 'scan', message: initialMessage },
    isBusy,
    recordCode,
    undoLastScan: () => undo.run(scans.at(-1)),
  };
}
