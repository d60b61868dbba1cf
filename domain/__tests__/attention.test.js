// Tests the rules of "Needs attention".
import { expect, test } from 'vitest';
import {
  ATTENTION_KINDS,
  findItemsLeftOpen,
  getActionableStages,
  getAttentionKinds,
  stageDayLimitsSchema,
} from '../attention.js';
import { getStageRange } from '../stages.js';
import { buildTemplateItem, buildUnit, buildUser } from './support/builders.js';

test.each([
  ['engineer', ['pendingDocuments', 'overdueShipments', 'openChecklists', 'unassignedUnits']],
  ['warehouse', ['pendingDocuments', 'unassignedUnits']],
  ['operations', ['pendingDocuments']],
  ['manager', []],
  ['admin', []],
])('getAttentionKinds for %s omits %j', (role, omittedKinds) => {
  expect(getAttentionKinds(buildUser(role))).toEqual(ATTENTION_KINDS.filter((kind) => !omittedKinds.includes(kind)));
});

test.each([
  ['engineer', 'Dispatched', 'Commissioning'],
  ['warehouse', 'FactoryRegistered', 'Dispatched'],
  ['operations', 'Packed', 'PortArrived'],
  ['manager', 'FactoryRegistered', 'Commissioning'],
])('getActionableStages for %s is %s to %s', (role, firstStage, lastStage) => {
  expect(getActionableStages(buildUser(role))).toEqual(getStageRange(firstStage, lastStage));
});

test.each([
  [{ stage: 'InTransit' }, 1],
  [{ stage: 'Packed' }, 0],
  [{ stage: 'InTransit', archivedAt: '2026-03-01T00:00:00.000Z' }, 0],
])('findItemsLeftOpen for %j returns %i Packed items', (fields, expectedCount) => {
  const templateItems = [buildTemplateItem({ stage: 'Packed' })];

  expect(findItemsLeftOpen(buildUnit(fields), templateItems, 'Packed')).toHaveLength(expectedCount);
});

test.each([
  [{ Packed: 1, InTransit: 3650, WarehouseStored: null }, true],
  [{ Packed: 0 }, false],
  [{ Packed: 3651 }, false],
  [{ Packed: 1.5 }, false],
  [{ Packed: '30' }, false],
  [{ ActiveOperation: 30 }, false],
])('stageDayLimitsSchema parses %j with success %s', (limits, expected) => {
  expect(stageDayLimitsSchema.safeParse(limits).success).toBe(expected);
});
