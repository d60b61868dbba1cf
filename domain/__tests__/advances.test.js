// Tests the conditions for advancing and reverting a unit, and their order.
import { expect, test } from 'vitest';
import { findAdvanceRefusal, findRevertRefusal, findUnitWriteRefusal } from '../advances.js';
import { buildEntry, buildTemplateItem, buildUnit, buildUser } from './support/builders.js';

const engineer = buildUser('engineer');
const templateItem = buildTemplateItem();
const checklistEntries = [buildEntry(templateItem, { done: true })];
const blockingDefect = { id: 'defect-id', isBlocking: true, status: 'Open' };

function findRefusal(unitFields, request) {
  return findAdvanceRefusal({ user: engineer, unit: buildUnit(unitFields), templateItems: [templateItem], ...request });
}

test.each([
  ['UNIT_NOT_FOUND', undefined],
  ['UNIT_NOT_ASSIGNED', buildUnit({ assignedEngineerId: null, archivedAt: '2026-03-01T00:00:00.000Z' })],
  ['UNIT_ARCHIVED', buildUnit({ archivedAt: '2026-03-01T00:00:00.000Z' })],
  [undefined, buildUnit()],
])('findUnitWriteRefusal returns the code %s', (expectedCode, unit) => {
  expect(findUnitWriteRefusal(engineer, unit)?.code).toBe(expectedCode);
});

test('allows the advance when the checklist is complete', () => {
  expect(findRefusal({ checklistEntries }, { fromStage: 'DcInstallation', revertCount: 0 })).toBeNull();
});

test('checks fromStage before the role', () => {
  const refusal = findRefusal({}, { user: buildUser('warehouse'), fromStage: 'Packed' });

  expect(refusal.toJSON()).toEqual({
    code: 'STAGE_CONFLICT',
    message: 'This unit is at DC Installation, not Packed',
    details: { stage: 'DcInstallation' },
  });
});

test('checks the role before the checklist', () => {
  expect(findRefusal({}, { user: buildUser('warehouse') }).code).toBe('STAGE_FORBIDDEN');
});

test('checks the checklist before defects', () => {
  const refusal = findRefusal({ defects: [blockingDefect] });

  expect(refusal).toMatchObject({ code: 'CHECKLIST_INCOMPLETE', details: { itemIds: ['item-id'] } });
});

test('names only the open blocking defects', () => {
  const defects = [
    blockingDefect,
    { id: 'resolved-id', isBlocking: true, status: 'Resolved' },
    { id: 'minor-id', isBlocking: false, status: 'Open' },
  ];

  const refusal = findRefusal({ checklistEntries, defects });

  expect(refusal).toMatchObject({ code: 'BLOCKING_DEFECT', details: { defectIds: ['defect-id'] } });
});

test('refuses an outdated revertCount even when fromStage matches', () => {
  expect(findRefusal({ checklistEntries, revertCount: 1 }, { revertCount: 0 }).code).toBe('STAGE_CONFLICT');
});

test('does not compare an omitted revertCount', () => {
  expect(findRefusal({ checklistEntries, revertCount: 1 })).toBeNull();
});

test('refuses an advance from the final stage', () => {
  expect(findRefusal({ stage: 'ActiveOperation' }, { user: buildUser('manager') }).code).toBe('NO_NEXT_STAGE');
});

test.each([
  ['Packed', 'Packed', undefined],
  ['Packed', 'InTransit', 'STAGE_CONFLICT'],
  ['FactoryRegistered', 'FactoryRegistered', 'NO_PREVIOUS_STAGE'],
])('a revert at %s with fromStage %s has the refusal code %s', (stage, fromStage, expectedCode) => {
  expect(findRevertRefusal({ unit: buildUnit({ stage }), fromStage })?.code).toBe(expectedCode);
});
