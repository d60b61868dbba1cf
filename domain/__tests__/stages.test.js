// Tests the order of the stages and the figures that derive from it.
import { expect, test } from 'vitest';
import {
  fillStageCounts,
  getNextStage,
  getPreviousStage,
  getStagePhase,
  getStageProgress,
  getStageRange,
  hasLeftStage,
  hasReachedStage,
  STAGES,
  sumStageCounts,
} from '../stages.js';

test('lists the 12 stages in lifecycle order', () => {
  expect(STAGES).toEqual([
    'FactoryRegistered',
    'Packed',
    'InTransit',
    'PortArrived',
    'WarehouseStored',
    'Dispatched',
    'PreInstallation',
    'CivilInstallation',
    'DcInstallation',
    'AcInstallation',
    'Commissioning',
    'ActiveOperation',
  ]);
});

test.each([
  ['FactoryRegistered', null, 'Packed'],
  ['Dispatched', 'WarehouseStored', 'PreInstallation'],
  ['ActiveOperation', 'Commissioning', null],
])('%s follows %s and precedes %s', (stage, previousStage, nextStage) => {
  expect([getPreviousStage(stage), getNextStage(stage)]).toEqual([previousStage, nextStage]);
});

test('getStageRange includes both ends', () => {
  expect(getStageRange('Packed', 'PortArrived')).toEqual(['Packed', 'InTransit', 'PortArrived']);
});

test.each([
  ['Packed', 'factory'],
  ['Dispatched', 'logistics'],
  ['Commissioning', 'installation'],
  ['ActiveOperation', 'operation'],
])('%s is in the %s phase', (stage, expectedPhase) => {
  expect(getStagePhase(stage)).toBe(expectedPhase);
});

test.each([
  ['FactoryRegistered', true, true],
  ['Packed', true, false],
  ['InTransit', false, false],
])('a Packed unit and %s: reached is %s, left is %s', (stage, hasReached, hasLeft) => {
  const unit = { stage: 'Packed' };

  expect([hasReachedStage(unit, stage), hasLeftStage(unit, stage)]).toEqual([hasReached, hasLeft]);
});

test('fillStageCounts gives 0 to each omitted stage', () => {
  expect(Object.values(fillStageCounts({ Packed: 3 }))).toEqual([0, 3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('sumStageCounts sums the given stages, and all of them by default', () => {
  const stageCounts = fillStageCounts({ Packed: 3, Dispatched: 4 });

  expect([sumStageCounts(stageCounts, ['Packed']), sumStageCounts(stageCounts)]).toEqual([3, 7]);
});

test.each([
  [null, 0],
  [{ FactoryRegistered: 5 }, 0],
  [{ FactoryRegistered: 1, ActiveOperation: 1 }, 0.5],
  [{ ActiveOperation: 2 }, 1],
])('the progress of %j is %d', (partialCounts, expectedProgress) => {
  expect(getStageProgress(fillStageCounts(partialCounts))).toBe(expectedProgress);
});
