// The steps of a batch on site. Each unit starts one day after the previous one, and takes four days for a stage.
import { FINAL_STAGE, getStageRange } from '@cellhaul/domain';
import { advanceUnits, completeItems, listItemKeys } from '../checklists.js';
import { uploadInspectionReport, verifyDocument } from '../documents.js';
import { getArrivalDayIndex } from './delivery.js';
import { findIncident } from './incidents.js';

const MINUTES_PER_CALL = 40;

/** Returns the actions of `unit` at `stage`, one for each day. The checklist of its current stage stays half done. */
function listDailyActions(demo, { login, unit, stage, isCurrentStage }) {
  const itemKeys = listItemKeys(demo, stage);
  if (stage === FINAL_STAGE) return [() => completeItems(demo, { login: 'manager', unit, itemKeys })];

  const isCommissioning = stage === 'Commissioning';
  const middleIndex = Math.floor(itemKeys.length / 2);
  const remainingItemKeys = itemKeys.slice(middleIndex);

  async function startChecklist() {
    if (isCommissioning) unit.inspectionReport = await uploadInspectionReport(demo, { login, unit });
    await completeItems(demo, { login, unit, itemKeys: itemKeys.slice(0, middleIndex) });
  }

  async function runIncident() {
    await findIncident(unit, stage)?.(demo, { login, unit, remainingItemKeys });
  }

  async function finishChecklist() {
    await completeItems(demo, { login, unit, itemKeys: remainingItemKeys });
    if (isCommissioning) await verifyDocument(demo, unit.inspectionReport);
  }

  function leaveStage() {
    const release = { login: 'manager', note: 'Site acceptance test passed. Released for operation.' };
    return advanceUnits(demo, { units: [unit], stage, ...(isCommissioning ? release : { login }) });
  }

  return isCurrentStage ? [startChecklist, runIncident] : [startChecklist, runIncident, finishChecklist, leaveStage];
}

export function planInstallationSteps(demo, batch) {
  if (!batch.stageCounts) return [];
  const login = batch.delivery.engineer;
  const currentStages = Object.entries(batch.stageCounts).flatMap(([stage, count]) => Array(count).fill(stage));

  return batch.units.flatMap((unit, unitIndex) => {
    const currentStage = currentStages[unitIndex];
    const firstDayIndex = getArrivalDayIndex(batch) + 1 + unitIndex;
    return getStageRange('PreInstallation', currentStage)
      .flatMap((stage) => listDailyActions(demo, { login, unit, stage, isCurrentStage: stage === currentStage }))
      .map((runStep, index) => ({ dayIndex: firstDayIndex + index, minutesPerCall: MINUTES_PER_CALL, runStep }));
  });
}
