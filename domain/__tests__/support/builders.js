// Builds the records that the domain rules read, with only the fields that they use.
import { createItemSnapshot } from '../../checklists.js';

export const INSULATION_MEASUREMENT = { unitSymbol: 'MΩ', minimum: 1 };

export function buildUser(role) {
  return { id: `${role}-id`, name: `${role} name`, role };
}

export function buildUnit(fields) {
  return {
    id: 'unit-id',
    stage: 'DcInstallation',
    revertCount: 0,
    assignedEngineerId: 'engineer-id',
    archivedAt: null,
    stageEvents: [],
    checklistEntries: [],
    defects: [],
    ...fields,
  };
}

export function buildTemplateItem(fields) {
  return {
    id: 'item-id',
    stage: 'DcInstallation',
    text: 'Polarity checked',
    photoRequired: false,
    allowsNotApplicable: false,
    measurement: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    retiredAt: null,
    ...fields,
  };
}

export function buildEntry(templateItem, fields) {
  return {
    itemId: templateItem.id,
    stage: templateItem.stage,
    item: createItemSnapshot(templateItem),
    done: false,
    note: null,
    notApplicableReason: null,
    measuredValue: null,
    readings: [],
    photoUrls: [],
    ...fields,
  };
}
