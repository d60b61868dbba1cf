// Generates the missing handovers of a site one after another, with progress.
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/UserContext.js';
import { useHandoverGenerator } from '../../hooks/handovers.js';
import { useTask } from '../../hooks/queries.js';
import { siteHandoverText } from '../../locales/acceptances.js';
import { requestForEachUnit } from '../../services/sequentialRequests.js';
import { useBulkResult } from '../bulk/useBulkResult.js';
import { ScreenWakeLock } from '../layout/ScreenWakeLock.js';
import { Button } from '../ui/Button.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

/** A current draft is not generated again while its reasons remain. */
function isHandoverNeeded({ canGenerate, isReady, problem, draftReasons }) {
  return canGenerate && !isReady && !(problem === 'handoverDraft' && draftReasons);
}

function RunProgress({ doneCount, totalCount, onStop }) {
  const label = siteHandoverText.generating(doneCount, totalCount);
  return (
    <>
      <ScreenWakeLock />
      <Text variant="label">{label}</Text>
      <ProgressBar fraction={doneCount / totalCount} label={label} />
      <Button label={siteHandoverText.stop} tone="neutral" onPress={onStop} />
    </>
  );
}

export function HandoverRun({ units }) {
  const generateHandover = useHandoverGenerator();
  const { refreshScreen } = useServices();
  const { resultSheet, showResult } = useBulkResult();
  const [doneCount, setDoneCount] = useState(0);
  const abortController = useRef(null);
  const neededUnits = units.filter(isHandoverNeeded);

  const stopRun = () => abortController.current?.abort();
  useEffect(() => stopRun, []);

  function generateNextHandover(unit, index) {
    setDoneCount(index);
    return generateHandover(unit);
  }

  const generation = useTask(async (runUnits) => {
    abortController.current = new AbortController();
    const result = await requestForEachUnit(runUnits, generateNextHandover, abortController.current.signal);
    await refreshScreen();
    showResult(result);
  });

  return (
    <>
      {generation.isRunning && (
        <RunProgress doneCount={doneCount} totalCount={generation.argument.length} onStop={stopRun} />
      )}
      {!generation.isRunning && neededUnits.length > 0 && (
        <Button label={siteHandoverText.generate(neededUnits.length)} onPress={() => generation.run(neededUnits)} />
      )}
      {resultSheet}
    </>
  );
}
