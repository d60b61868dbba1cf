// Tests which checklist items apply to a unit, and what each lacks.
import { describe, expect, test } from 'vitest';
import {
  canMarkNotApplicable,
  findIncompleteItems,
  findItemProblems,
  getChecklistRows,
  isTickOnlyItem,
  isWithinLimits,
} from '../checklists.js';
import { buildEntry, buildTemplateItem, buildUnit, INSULATION_MEASUREMENT } from './support/builders.js';

test.each([
  [1, { minimum: 1 }, true],
  [0.999, { minimum: 1 }, false],
  [0, { minimum: 0, maximum: 100 }, true],
  [-0.1, { minimum: 0, maximum: 100 }, false],
  [100, { minimum: 0, maximum: 100 }, true],
  [100.1, { minimum: 0, maximum: 100 }, false],
  [0.1, { maximum: 0 }, false],
  [-40, { minimum: null, maximum: null }, true],
])('isWithinLimits(%d, %j) is %s', (value, measurement, isExpected) => {
  expect(isWithinLimits(value, measurement)).toBe(isExpected);
});

test.each([
  [{ allowsNotApplicable: true }, true],
  [{ allowsNotApplicable: true, photoRequired: true }, false],
  [{}, false],
])('canMarkNotApplicable for %j is %s', (fields, isExpected) => {
  expect(canMarkNotApplicable(buildTemplateItem(fields))).toBe(isExpected);
});

test.each([
  [{}, true],
  [{ photoRequired: true }, false],
  [{ measurement: INSULATION_MEASUREMENT }, false],
])('isTickOnlyItem for %j is %s', (fields, isExpected) => {
  expect(isTickOnlyItem(buildTemplateItem(fields))).toBe(isExpected);
});

describe('findItemProblems', () => {
  const item = buildTemplateItem({ photoRequired: true, measurement: INSULATION_MEASUREMENT });
  const completeFields = { done: true, measuredValue: 1, photoUrls: ['/photos/1'] };

  test('lists every requirement of an item without an entry', () => {
    expect(findItemProblems(item, undefined)).toEqual(['missingReading', 'missingPhoto', 'notTicked']);
  });

  test.each([
    [{}, []],
    [{ done: false }, ['notTicked']],
    [{ photoUrls: [] }, ['missingPhoto']],
    [{ measuredValue: null }, ['missingReading']],
    [{ measuredValue: 0 }, ['failedReading']],
  ])('a complete entry changed by %j has the problems %j', (fields, expectedProblems) => {
    expect(findItemProblems(item, buildEntry(item, { ...completeFields, ...fields }))).toEqual(expectedProblems);
  });

  test.each([
    [null, []],
    [0.8, ['failedReading']],
  ])('a not-applicable entry with measuredValue %s has the problems %j', (measuredValue, expectedProblems) => {
    const optionalItem = buildTemplateItem({ allowsNotApplicable: true, measurement: INSULATION_MEASUREMENT });
    const entry = buildEntry(optionalItem, { notApplicableReason: 'No DC cables', measuredValue });

    expect(findItemProblems(optionalItem, entry)).toEqual(expectedProblems);
  });
});

describe('getChecklistRows', () => {
  const item = buildTemplateItem();
  const editedItem = { ...item, text: 'Edited text', photoRequired: true };
  const retiredItem = { ...item, retiredAt: '2026-02-01T00:00:00.000Z' };

  test('omits the items of other stages', () => {
    const rows = getChecklistRows(buildUnit(), [buildTemplateItem({ id: 'other-id', stage: 'Packed' }), item]);

    expect(rows).toEqual([{ item, templateItem: item, entry: undefined, problems: ['notTicked'] }]);
  });

  test('shows a completed entry with the text and requirements that it was completed under', () => {
    const unit = buildUnit({ checklistEntries: [buildEntry(item, { done: true })] });

    expect(getChecklistRows(unit, [editedItem])).toMatchObject([{ item, problems: [] }]);
  });

  test('shows an entry that has only a note with the current template', () => {
    const unit = buildUnit({ checklistEntries: [buildEntry(item, { note: 'Started' })] });

    expect(getChecklistRows(unit, [editedItem])).toMatchObject([
      { item: editedItem, problems: ['missingPhoto', 'notTicked'] },
    ]);
  });

  test('omits a retired item without an entry', () => {
    expect(getChecklistRows(buildUnit(), [retiredItem])).toEqual([]);
  });

  test('shows the entry of a retired item without problems', () => {
    const entry = buildEntry(item, { note: 'Started' });

    expect(getChecklistRows(buildUnit({ checklistEntries: [entry] }), [retiredItem])).toMatchObject([
      { entry, problems: [] },
    ]);
  });
});

describe('findIncompleteItems, for an item added on 1 March', () => {
  const item = buildTemplateItem({ createdAt: '2026-03-01T00:00:00.000Z' });
  const exitEvent = { fromStage: 'DcInstallation', toStage: 'AcInstallation' };
  const earlierExit = { ...exitEvent, recordedAt: '2026-02-01T00:00:00.000Z' };
  const revert = { fromStage: 'AcInstallation', toStage: 'DcInstallation', recordedAt: '2026-02-02T00:00:00.000Z' };
  const laterExit = { ...exitEvent, recordedAt: '2026-04-01T00:00:00.000Z' };

  test.each([
    ['omits it when the unit left earlier', 'AcInstallation', [earlierExit], []],
    ['lists it when the unit left later', 'AcInstallation', [laterExit], [item]],
    ['lists it when the unit was reverted to its stage', 'DcInstallation', [earlierExit, revert], [item]],
    ['compares it with the last of two exits', 'AcInstallation', [earlierExit, revert, laterExit], [item]],
  ])('%s', (_description, stage, stageEvents, expectedItems) => {
    expect(findIncompleteItems(buildUnit({ stage, stageEvents }), [item], 'DcInstallation')).toEqual(expectedItems);
  });
});
