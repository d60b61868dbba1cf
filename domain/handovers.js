// When a handover can be generated, when it is only a draft, and when a unit is ready for site acceptance.
import { findIncompleteItems, hasFailedReading } from './checklists.js';
import { isBlockingHandover } from './defects.js';
import { ApiError } from './errors.js';
import { hasReachedStage } from './stages.js';

export const READINESS_PROBLEM_NAMES = {
  stageNotReached: 'Not yet at Commissioning',
  certificateMissing: 'No verified certificate',
  handoverMissing: 'No handover yet',
  handoverRejected: 'Handover rejected',
  handoverOutdated: 'Handover outdated',
  handoverDraft: 'Handover is a draft',
};

const READINESS_PROBLEMS_BY_ERROR_CODE = {
  HANDOVER_STAGE_NOT_REACHED: 'stageNotReached',
  HANDOVER_CERTIFICATE_MISSING: 'certificateMissing',
};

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

/** Returns undefined when `unit` has no handover. `unit.documents` is ordered newest first. */
export function findLatestHandover(unit) {
  return unit.documents.find(({ type }) => type === 'Handover');
}

/** Returns the key of READINESS_PROBLEM_NAMES to fix first, or null when the latest handover is current and final. */
export function findReadinessProblem(unit) {
  const refusal = findHandoverRefusal(unit);
  if (refusal) return READINESS_PROBLEMS_BY_ERROR_CODE[refusal.code];

  const handover = findLatestHandover(unit);
  if (!handover) return 'handoverMissing';
  if (handover.status === 'Rejected') return 'handoverRejected';
  if (handover.isOutdated) return 'handoverOutdated';
  return handover.isDraft ? 'handoverDraft' : null;
}

/** Returns the statement that the client signs. The signing screen and the site package show the same words. */
export function getAcceptanceStatement(clientOrganisation) {
  return `${clientOrganisation} accepts the listed units, each as described in its handover.`;
}
