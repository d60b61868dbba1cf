// The 12 lifecycle stages, their order and their phases.

export const STAGES_BY_PHASE = {
  factory: ['FactoryRegistered', 'Packed'],
  logistics: ['InTransit', 'PortArrived', 'WarehouseStored', 'Dispatched'],
  installation: ['PreInstallation', 'CivilInstallation', 'DcInstallation', 'AcInstallation', 'Commissioning'],
  operation: ['ActiveOperation'],
};

export const PHASES = Object.keys(STAGES_BY_PHASE);
export const STAGES = Object.values(STAGES_BY_PHASE).flat();
export const FIRST_STAGE = STAGES[0];
export const FINAL_STAGE = STAGES.at(-1);

export function getStageIndex(stage) {
  return STAGES.indexOf(stage);
}

/** Returns null for the final stage. */
export function getNextStage(stage) {
  return STAGES[getStageIndex(stage) + 1] ?? null;
}

/** Returns null for the first stage. */
export function getPreviousStage(stage) {
  return STAGES[getStageIndex(stage) - 1] ?? null;
}

/** Returns the stages from `firstStage` to `lastStage`, inclusive. */
export function getStageRange(firstStage, lastStage) {
  return STAGES.slice(getStageIndex(firstStage), getStageIndex(lastStage) + 1);
}

export function getStagePhase(stage) {
  return PHASES.find((phase) => STAGES_BY_PHASE[phase].includes(stage));
}

export function hasLeftStage(unit, stage) {
  return getStageIndex(unit.stage) > getStageIndex(stage);
}

export function hasReachedStage(unit, stage) {
  return getStageIndex(unit.stage) >= getStageIndex(stage);
}

/** Returns a count for every stage, with 0 for the stages that `partialCounts` omits. */
export function fillStageCounts(partialCounts) {
  return Object.fromEntries(STAGES.map((stage) => [stage, partialCounts?.[stage] ?? 0]));
}

export function sumStageCounts(stageCounts, stages = STAGES) {
  return stages.reduce((sum, stage) => sum + stageCounts[stage], 0);
}

/** Returns the share of all stage advances that the counted units have made, from 0 to 1. */
export function getStageProgress(stageCounts) {
  const unitCount = sumStageCounts(stageCounts);
  if (unitCount === 0) return 0;

  const advanceCount = STAGES.reduce((sum, stage, index) => sum + stageCounts[stage] * index, 0);
  return advanceCount / (unitCount * (STAGES.length - 1));
}
