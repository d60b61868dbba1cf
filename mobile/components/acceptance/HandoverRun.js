// Generates the missing handovers of a site one after another, with progress.
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/UserContext.js';
import { useHandoverGenerator } from '../../hooks/handovers.js';
import { fetchAllPages, useTask } from '../../hooks/queries.js';
import { siteHandoverText } from '../../locales/acceptances.js';
import { requestForEachUnit } from '../../services/sequentialRequests.js';
import { useBulkResult } from '../bulk/useBulkResult.js';
import { TaskProgress } from '../feedback/TaskProgress.js';
import { Button } from '../ui/Button.js';

/** A current draft is not generated again while its reasons remain. */
export function isHandoverNeeded({ canGenerate, isReady, problem, draftReasons }) {
  return canGenerate && !isReady && !(problem === 'handoverDraft' && draftReasons);
}

function RunProgress({ doneCount, totalCount, onStop }) {
  return (
    <>
      <TaskProgress label={siteHandoverText.generating(doneCount, totalCount)} fraction={doneCount / totalCount} />
      <Button label={siteHandoverText.stop} tone="neutral" onPress={onStop} />
    </>
  );
}

export function HandoverRun({ site, units }) {
  const generateHandover = useHandoverGenerator();
  const { api, refreshScreen } = useServices();
  const { resultSheet, showResult } = useBulkResult();
  const [progress, setProgress] = useState(null);
  const abortController = useRef(null);
  const neededCount = units.filter(isHandoverNeeded).length;

  const stopRun = () => abortController.current?.abort();
  useEffect(() => stopRun, []);

  async function generateMissingHandovers() {
    abortController.current = new AbortController();
    // `units` can be out of date after an interrupted run, and replacing a handover would void its acceptance.
    const currentUnits = await fetchAllPages(api, `/sites/${site.id}/readiness`);
    const neededUnits = currentUnits.filter(isHandoverNeeded);

    function generateNextHandover(unit, index) {
      setProgress({ doneCount: index, totalCount: neededUnits.length });
      return generateHandover(unit);
    }
    const result = await requestForEachUnit(neededUnits, generateNextHandover, abortController.current.signal);
    await refreshScreen();
    showResult(result);
  }
  const generation = useTask(() => generateMissingHandovers().finally(() => setProgress(null)));

  return (
    <>
      {progress && <RunProgress {...progress} onStop={stopRun} />}
      {!progress && neededCount > 0 && (
        <Button
          label={siteHandoverText.generate(neededCount)}
          isLoading={generation.isRunning}
          onPress={generation.run}
        />
      )}
      {resultSheet}
    </>
  );
}
