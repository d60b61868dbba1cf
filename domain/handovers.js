// When a handover can be generated, and when it is only a draft.
import { findIncompleteItems, hasFailedReading } from './checklists.js';
import { isBlockingHandover } from './defects.js';
import { ApiError } from './errors.js';
import { hasReachedStage } from './stages.js';

/** Returns the ApiError that refuses the handover, or null. `unit` needs `documents`. */
export function findHandoverRefusal(unit) {
  if (!hasReachedStage(unit, 'Commissioning')) return new ApiError('HANDOVER_STAGE_NOT_REACHED');

  const hasCertificate = unit.documents.some(({ type, status }) => type === 'Certificate' && status === 'Verified');
  return hasCertificate ? null : new ApiError('HANDOVER_CERTIFICATE_MISSING');
}

/** Returns what keeps the handover of `unit` a draft. `unit` is a unit detail. */
export function findDraftReasons(unit, templateItems) {
  const openItems = findIncompleteItems(unit, templateItems, 'Commissioning');
  const failedEntries = unit.checklistEntries.filter(hasFailedReading);
  const blockingDefects = unit.defects.filter(isBlockingHandover);
  const isDraft = openItems.length + failedEntries.length + blockingDefects.length > 0;
  return { isDraft, openItems, failedEntries, blockingDefects };
}
