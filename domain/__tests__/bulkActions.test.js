// Tests the bulk actions' permissions and input, and the direct delivery rule.
import { describe, expect, test } from 'vitest';
import {
  BULK_ACTIONS,
  canRunBulkAction,
  findDirectDeliveryRefusal,
  getDirectDeliveryEntryChanges,
  getDirectDeliveryStages,
} from '../bulkActions.js';
import { buildEntry, buildTemplateItem, buildUnit, buildUser, INSULATION_MEASUREMENT } from './support/builders.js';
import { getInvalidFields } from './support/parsing.js';

const UNIT_ID = '00000000-0000-4000-8000-00000000000a';

test.each([
  ['engineer', ['tick-items', 'advance', 'attach-document']],
  ['warehouse', ['add-to-shipment', 'set-site', 'tick-items', 'advance', 'deliver-direct', 'attach-document']],
  ['operations', ['add-to-shipment', 'set-site', 'assign-engineer', 'tick-items', 'advance', 'attach-document']],
  ['manager', Object.keys(BULK_ACTIONS)],
])('the role %s can run %j', (role, expectedActionNames) => {
  const actionNames = Object.keys(BULK_ACTIONS).filter((actionName) => canRunBulkAction(buildUser(role), actionName));

  expect(actionNames).toEqual(expectedActionNames);
});

describe.each(['advance', 'revert'])('the %s schema', (actionName) => {
  const { schema } = BULK_ACTIONS[actionName];

  test('requires a fromStage for each unit', () => {
    const input = { unitIds: [UNIT_ID], fromStageByUnitId: {}, note: 'Redo' };

    expect(getInvalidFields(schema, input)).toEqual(['fromStageByUnitId']);
  });

  test('matches unit ids in any case', () => {
    const input = { unitIds: [UNIT_ID], fromStageByUnitId: { [UNIT_ID.toUpperCase()]: 'Packed' }, note: 'Redo' };

    expect(schema.parse(input).fromStageByUnitId).toEqual({ [UNIT_ID]: 'Packed' });
  });
});

describe('direct delivery', () => {
  const customsItem = buildTemplateItem({ stage: 'PortArrived', allowsNotApplicable: true });

  function buildDelivery(templateItem, unitFields) {
    const unit = buildUnit({ stage: 'Packed', ...unitFields });
    const at = '2026-03-01T08:00:00.000Z';
    return { user: buildUser('warehouse'), unit, templateItems: [templateItem], reason: 'By road', at };
  }

  test.each([
    ['Packed', ['Packed', 'InTransit', 'PortArrived', 'WarehouseStored']],
    ['WarehouseStored', ['WarehouseStored']],
    ['Dispatched', []],
    ['Commissioning', []],
  ])('moves a unit at %s out of %j', (stage, expectedStages) => {
    expect(getDirectDeliveryStages({ stage })).toEqual(expectedStages);
  });

  test('allows a unit whose only open item can be marked as not applicable', () => {
    expect(findDirectDeliveryRefusal(buildDelivery(customsItem))).toBeNull();
  });

  test.each([
    ['does not allow "not applicable"', { allowsNotApplicable: false }],
    ['requires a photo', { photoRequired: true }],
    ['belongs to Packed, which is not skipped', { stage: 'Packed' }],
  ])('is refused by an open item that %s', (_description, itemFields) => {
    const refusal = findDirectDeliveryRefusal(buildDelivery({ ...customsItem, ...itemFields }));

    expect(refusal).toMatchObject({ code: 'CHECKLIST_INCOMPLETE', details: { itemIds: [customsItem.id] } });
  });

  test('is refused by a failed reading in a skipped stage', () => {
    const item = { ...customsItem, measurement: INSULATION_MEASUREMENT };
    const delivery = buildDelivery(item, { checklistEntries: [buildEntry(item, { measuredValue: 0.8 })] });

    expect(findDirectDeliveryRefusal(delivery).code).toBe('CHECKLIST_INCOMPLETE');
  });

  test.each([
    ['is ticked', {}, { checklistEntries: [buildEntry(customsItem, { done: true })] }],
    ['is retired', { retiredAt: '2026-02-01T00:00:00.000Z' }, {}],
    ['belongs to a stage that the unit has left', {}, { stage: 'WarehouseStored' }],
  ])('does not mark an item that %s', (_description, itemFields, unitFields) => {
    expect(getDirectDeliveryEntryChanges(buildDelivery({ ...customsItem, ...itemFields }, unitFields))).toEqual([]);
  });
});
