// "Needs attention": which kinds of work each role can act on, and how long a unit may stay in a stage.
import { z } from 'zod';
import { findIncompleteItems } from './checklists.js';
import { canFillChecklist, hasPermission } from './permissions.js';
import { createNumberSchema } from './schemas/fields.js';
import { SHIPMENT_SOURCE_STAGES } from './shipments.js';
import { FINAL_STAGE, hasLeftStage, STAGES } from './stages.js';

/** Counting stops here, so this count means "this many or more". */
export const MAX_ATTENTION_COUNT = 100;
const MAX_STAGE_DAY_LIMIT = 3650;
export const DAY_LIMIT_STAGES = STAGES.filter((stage) => stage !== FINAL_STAGE);

const USER_CONDITIONS_BY_KIND = {
  blockingDefects: () => true,
  rejectedDocuments: () => true,
  pendingDocuments: (user) => hasPermission(user, 'reviewDocuments'),
  overdueShipments: (user) => hasPermission(user, 'manageShipments'),
  openChecklists: (user) => SHIPMENT_SOURCE_STAGES.every((stage) => canFillChecklist(user, stage)),
  unassignedUnits: (user) => hasPermission(user, 'assignEngineers'),
  overdueUnits: () => true,
};

/** In the order in which the app shows them. */
export const ATTENTION_KINDS = Object.keys(USER_CONDITIONS_BY_KIND);

export function getAttentionKinds(user) {
  return ATTENTION_KINDS.filter((kind) => USER_CONDITIONS_BY_KIND[kind](user));
}

/** A resolved blocking defect waits only for someone who can close it. */
export function getActionableDefectStatuses(user) {
  return hasPermission(user, 'closeDefects') ? ['Open', 'Resolved'] : ['Open'];
}

/** Returns the stages in which an overdue unit is the work of `user`. */
export function getActionableStages(user) {
  return DAY_LIMIT_STAGES.filter((stage) => canFillChecklist(user, stage));
}

/** Returns the incomplete items of a `stage` that `unit` has left. At its current stage, the gate enforces them. */
export function findItemsLeftOpen(unit, templateItems, stage) {
  return hasLeftStage(unit, stage) && !unit.archivedAt ? findIncompleteItems(unit, templateItems, stage) : [];
}

/** Null is no limit. */
export const dayLimitSchema = createNumberSchema('number of days', 1, MAX_STAGE_DAY_LIMIT)
  .int('The number of days must be a whole number')
  .nullable();

export const stageDayLimitsSchema = z.strictObject(
  Object.fromEntries(DAY_LIMIT_STAGES.map((stage) => [stage, dayLimitSchema.optional()])),
  `A day limit can be set only for ${DAY_LIMIT_STAGES.join(', ')}`,
);
