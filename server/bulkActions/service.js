// Applies the rules and services of a single-unit action to many units, in a constant number of SQL statements.
import {
  ApiError,
  createFieldError,
  findAdvanceRefusal,
  findBulkTickRefusal,
  findDirectDeliveryRefusal,
  findMembershipRefusal,
  findRevertRefusal,
  getBulkEntryChanges,
  getDirectDeliveryEntryChanges,
  getDirectDeliveryStages,
  getNextStage,
  isTickOnlyItem,
} from '@cellhaul/domain';
import { applyChecklistResets } from '../checklists/resets.js';
import { saveEntryChanges } from '../checklists/service.js';
import { createRecordId } from '../database/recordIds.js';
import { attachDocument } from '../documents/service.js';
import { addMemberships, lockPlannedShipment } from '../shipments/service.js';
import { loadAdvanceState } from '../stages/queries.js';
import { advanceUnits, changeUnitStages, revertUnits } from '../stages/service.js';
import { lockUnits } from '../units/queries.js';
import { archiveUnits, assignUnits, setUnitSites } from '../units/service.js';
import { listTemplateItemsByIds } from './queries.js';
import { applyToAllowedUnits } from './selection.js';

/** Returns a handler for `changeUnits`, a set-based service that applies to any writable unit. */
function createBulkHandler(changeUnits) {
  return async (transaction, { user, unitIds, ...fields }) =>
    applyToAllowedUnits({
      user,
      unitIds,
      lockedUnits: await lockUnits(transaction, unitIds),
      applyAction: (units) => changeUnits(transaction, { user, units, ...fields }),
    });
}

export const setSiteInBulk = createBulkHandler(setUnitSites);
export const assignEngineerInBulk = createBulkHandler(assignUnits);
export const archiveInBulk = createBulkHandler(archiveUnits);

export async function addToShipmentInBulk(transaction, { user, unitIds, shipmentId }) {
  await lockPlannedShipment(transaction, { user, shipmentId });
  return applyToAllowedUnits({
    user,
    unitIds,
    lockedUnits: await lockUnits(transaction, unitIds),
    findRefusal: (unit) => findMembershipRefusal(unit, shipmentId),
    applyAction: (units) => addMemberships(transaction, { shipmentId, units }),
  });
}

async function getTickOnlyItems(transaction, itemIds) {
  const templateItems = await listTemplateItemsByIds(transaction, itemIds);
  if (templateItems.length < itemIds.length) throw new ApiError('CHECKLIST_ITEM_NOT_FOUND');

  const evidenceItem = templateItems.find((item) => !isTickOnlyItem(item));
  if (evidenceItem) throw createFieldError({ itemIds: `"${evidenceItem.text}" needs a photo or reading of each unit` });
  return templateItems;
}

export async function tickItemsInBulk(transaction, { user, unitIds, itemIds, at }) {
  const templateItems = await getTickOnlyItems(transaction, itemIds);
  const stages = templateItems.map(({ stage }) => stage);
  const state = await loadAdvanceState(transaction, await lockUnits(transaction, unitIds), stages);
  const getChanges = (unit) => getBulkEntryChanges({ unit, templateItems, update: { done: true, at } });
  return applyToAllowedUnits({
    user,
    unitIds,
    lockedUnits: state.units,
    findRefusal: (unit) => findBulkTickRefusal({ user, unit, templateItems }),
    applyAction: async (units) => {
      const changes = await applyChecklistResets(transaction, units.flatMap(getChanges));
      await saveEntryChanges(transaction, { user, changes });
    },
  });
}

export async function advanceInBulk(transaction, { user, unitIds, fromStageByUnitId, revertCountByUnitId, at, note }) {
  const state = await loadAdvanceState(transaction, await lockUnits(transaction, unitIds));
  return applyToAllowedUnits({
    user,
    unitIds,
    lockedUnits: state.units,
    findRefusal: (unit) =>
      findAdvanceRefusal({
        user,
        unit,
        templateItems: state.templateItems,
        fromStage: fromStageByUnitId[unit.id],
        revertCount: revertCountByUnitId[unit.id],
      }),
    applyAction: (units) => advanceUnits(transaction, { user, units, at, note }),
  });
}

export async function revertInBulk(transaction, { user, unitIds, fromStageByUnitId, note, resetChecklist }) {
  return applyToAllowedUnits({
    user,
    unitIds,
    lockedUnits: await lockUnits(transaction, unitIds),
    findRefusal: (unit) => findRevertRefusal({ unit, fromStage: fromStageByUnitId[unit.id] }),
    applyAction: (units) => revertUnits(transaction, { user, units, note, resetChecklist }),
  });
}

async function deliverUnitsDirect(transaction, { user, units, templateItems, reason, at }) {
  const entryChanges = units.flatMap((unit) => getDirectDeliveryEntryChanges({ unit, templateItems, reason, at }));
  await saveEntryChanges(transaction, { user, changes: entryChanges });

  const stageChanges = units.flatMap((unit) =>
    getDirectDeliveryStages(unit).map((stage) => ({ unitId: unit.id, fromStage: stage, toStage: getNextStage(stage) })),
  );
  await changeUnitStages(transaction, { user, changes: stageChanges, at, note: `Delivered direct: ${reason}` });
}

export async function deliverDirectInBulk(transaction, { user, unitIds, reason, at }) {
  const lockedUnits = await lockUnits(transaction, unitIds);
  const stages = [...new Set(lockedUnits.flatMap(getDirectDeliveryStages))];
  const state = await loadAdvanceState(transaction, lockedUnits, stages);
  const delivery = { user, templateItems: state.templateItems, reason, at };
  return applyToAllowedUnits({
    user,
    unitIds,
    lockedUnits: state.units,
    findRefusal: (unit) => findDirectDeliveryRefusal({ ...delivery, unit }),
    applyAction: (units) => deliverUnitsDirect(transaction, { ...delivery, units }),
  });
}

/** The result also has `documentId`, which is null when every unit was refused and nothing was stored. */
export async function attachDocumentInBulk(transaction, { user, unitIds, ...fields }, { mediaStore }) {
  const id = fields.id ?? createRecordId();
  const result = await applyToAllowedUnits({
    user,
    unitIds,
    lockedUnits: await lockUnits(transaction, unitIds),
    applyAction: (units) => attachDocument(transaction, { ...fields, id, user, units }, mediaStore),
  });
  return { ...result, documentId: result.succeededUnitIds.length > 0 ? id : null };
}
