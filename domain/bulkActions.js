// The actions that apply to many units at once: their permissions, their input, and the rules that only they have.
import { z } from 'zod';
import { findAdvanceRefusal } from './advances.js';
import { applyEntryUpdate, findEntryUpdateRefusal } from './checklistEntries.js';
import { canMarkNotApplicable, isItemComplete } from './checklists.js';
import { ApiError } from './errors.js';
import { MAX_SCAN_PAYLOAD_LENGTH } from './limits.js';
import { canFillChecklist, hasPermission } from './permissions.js';
import { documentUploadSchema } from './schemas/documents.js';
import {
  createIdSchema,
  createTextSchema,
  createUnitListSchema,
  reasonSchema,
  stageSchema,
  workTimeSchema,
} from './schemas/fields.js';
import { shipmentUnitsSchema } from './schemas/shipments.js';
import { advanceSchema, assignmentSchema, revertSchema } from './schemas/units.js';
import { getStageRange, hasLeftStage } from './stages.js';

const MAX_ITEMS_PER_REQUEST = 50;

/** The stages that a load skips when it goes by road straight to its site. It ends at the next one, Dispatched. */
const DIRECT_DELIVERY_SKIPPED_STAGES = getStageRange('InTransit', 'WarehouseStored');
export const LABEL_PAPER_SIZES = ['A4', 'Letter'];

const selectionSchema = shipmentUnitsSchema.pick({ unitIds: true });

const itemIdsSchema = z
  .array(createIdSchema('checklist item'), 'Choose the checklist items')
  .min(1, 'Choose at least one checklist item')
  .max(MAX_ITEMS_PER_REQUEST, `Choose at most ${MAX_ITEMS_PER_REQUEST} checklist items at a time`)
  .overwrite((ids) => [...new Set(ids)]);

function createUnitMapSchema(fieldName, valueSchema) {
  return z.record(createIdSchema('unit'), valueSchema, `${fieldName} must be an object whose keys are unit ids`);
}

/** Returns the bulk form of `singleUnitSchema`, in which each unit has its own `fromStage`. */
function createStageChangeSchema(singleUnitSchema) {
  return singleUnitSchema
    .omit({ fromStage: true })
    .extend({ ...selectionSchema.shape, fromStageByUnitId: createUnitMapSchema('fromStageByUnitId', stageSchema) })
    .refine(({ unitIds, fromStageByUnitId }) => unitIds.every((unitId) => fromStageByUnitId[unitId]), {
      path: ['fromStageByUnitId'],
      error: 'fromStageByUnitId must have a stage for each of unitIds',
    });
}

/** Each key is the last segment of `POST /bulk-actions/<key>`. An action without a permission is checked per unit. */
export const BULK_ACTIONS = {
  'add-to-shipment': {
    permission: 'manageShipments',
    schema: selectionSchema.extend({ shipmentId: createIdSchema('shipment') }),
  },
  'set-site': {
    permission: 'setUnitSite',
    schema: selectionSchema.extend({ siteId: createIdSchema('site').nullable() }),
  },
  'assign-engineer': { permission: 'assignEngineers', schema: selectionSchema.extend(assignmentSchema.shape) },
  'tick-items': { schema: selectionSchema.extend({ itemIds: itemIdsSchema, at: workTimeSchema }) },
  advance: {
    schema: createStageChangeSchema(
      advanceSchema.omit({ revertCount: true }).extend({
        revertCountByUnitId: createUnitMapSchema('revertCountByUnitId', advanceSchema.shape.revertCount).default({}),
      }),
    ),
  },
  'deliver-direct': {
    permission: 'deliverDirect',
    schema: selectionSchema.extend({ ...reasonSchema.shape, at: workTimeSchema }),
  },
  revert: { permission: 'revertUnits', schema: createStageChangeSchema(revertSchema) },
  archive: { permission: 'archiveUnits', schema: selectionSchema.extend(reasonSchema.shape) },
  'attach-document': { schema: documentUploadSchema.omit({ replacesDocumentId: true }).extend(selectionSchema.shape) },
};

export const codeListSchema = z.object({
  codes: createUnitListSchema(createTextSchema('code', MAX_SCAN_PAYLOAD_LENGTH)).min(1, 'Enter at least one serial'),
});

export const labelSheetSchema = selectionSchema.extend({
  paperSize: z.enum(LABEL_PAPER_SIZES, `The paper size must be ${LABEL_PAPER_SIZES.join(' or ')}`),
});

export function canRunBulkAction(user, actionName) {
  const { permission } = BULK_ACTIONS[actionName];
  return !permission || hasPermission(user, permission);
}

/**
 * Returns a `{ unit, templateItem, entry, update }` for each of `templateItems` that `unit` has not completed.
 * A complete entry is omitted, so that it keeps the name and time of the person who completed it.
 */
export function getBulkEntryChanges({ unit, templateItems, update }) {
  return templateItems
    .map((templateItem) => {
      const entry = unit.checklistEntries.find(({ itemId }) => itemId === templateItem.id);
      return { unit, templateItem, entry, update };
    })
    .filter(({ templateItem, entry }) => !isItemComplete(templateItem, entry));
}

/** Returns the first ApiError that refuses one of `changes`, or null. */
function findEntryChangesRefusal(user, changes) {
  return changes.map((change) => findEntryUpdateRefusal({ user, ...change })).find(Boolean) ?? null;
}

/** Returns the ApiError that refuses ticking `templateItems` for `unit`, or null. */
export function findBulkTickRefusal({ user, unit, templateItems }) {
  if (!templateItems.every(({ stage }) => canFillChecklist(user, stage))) return new ApiError('CHECKLIST_FORBIDDEN');
  return findEntryChangesRefusal(user, getBulkEntryChanges({ unit, templateItems, update: { done: true } }));
}

/** Returns the stages that a direct delivery moves `unit` out of, in order. It is empty for a dispatched unit. */
export function getDirectDeliveryStages(unit) {
  return getStageRange(unit.stage, DIRECT_DELIVERY_SKIPPED_STAGES.at(-1));
}

/** Returns the entry changes that mark the open items of the skipped stages as not applicable. */
export function getDirectDeliveryEntryChanges({ unit, templateItems, reason, at }) {
  const skippedStages = DIRECT_DELIVERY_SKIPPED_STAGES.filter((stage) => !hasLeftStage(unit, stage));
  const skippedItems = templateItems.filter(
    (item) => skippedStages.includes(item.stage) && !item.retiredAt && canMarkNotApplicable(item),
  );
  return getBulkEntryChanges({ unit, templateItems: skippedItems, update: { notApplicableReason: reason, at } });
}

/** Returns the ApiError that refuses the direct delivery, or null. `unit` needs `checklistEntries` and `defects`. */
export function findDirectDeliveryRefusal({ user, unit, templateItems, reason, at }) {
  const stages = getDirectDeliveryStages(unit);
  if (stages.length === 0) return new ApiError('DIRECT_DELIVERY_REFUSED');

  const changes = getDirectDeliveryEntryChanges({ unit, templateItems, reason, at });
  const checklistEntries = [
    ...unit.checklistEntries.filter((entry) => !changes.some((change) => change.entry === entry)),
    ...changes.map((change) => applyEntryUpdate({ user, ...change })),
  ];
  for (const stage of stages) {
    const refusal = findAdvanceRefusal({ user, unit: { ...unit, stage, checklistEntries }, templateItems });
    if (refusal) return refusal;
  }
  return findEntryChangesRefusal(user, changes);
}
