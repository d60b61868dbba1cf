// Lists which of a site's units are ready for acceptance, and why the others are not.
import { findDraftReasons, findHandoverRefusal, findLatestHandover, findReadinessProblem } from '@cellhaul/domain';
import { createPage } from '../database/pagination.js';
import { getSite } from '../sites/service.js';
import { listSiteReadinessUnits, loadDraftState } from './queries.js';

/** An acceptance stops counting when its handover is replaced, rejected or outdated. `unit` needs `documents`. */
export function getReadiness(unit, acceptedDocumentIds) {
  const problem = findReadinessProblem(unit);
  const handover = findLatestHandover(unit) ?? null;
  return {
    isReady: problem === null,
    problem,
    canGenerate: findHandoverRefusal(unit) === null,
    isAccepted: problem === null && acceptedDocumentIds.has(handover.id),
    handover,
  };
}

function countDraftReasons(unit, templateItems) {
  const { isDraft, openItems, failedEntries, blockingDefects } = findDraftReasons(unit, templateItems);
  if (!isDraft) return null;
  return {
    openItemCount: openItems.length,
    failedReadingCount: failedEntries.length,
    blockingDefectCount: blockingDefects.length,
  };
}

/** A unit has `draftReasons` when it needs a handover, and one that was generated now would be a draft. */
export async function listSiteReadiness(database, { user, siteId, cursor, limit }) {
  await getSite(database, { user, siteId });
  const units = await listSiteReadinessUnits(database, { siteId, cursor, rowCount: limit + 1 });
  const rows = units.map(({ documents, acceptedDocumentIds, ...unit }) => ({
    ...unit,
    ...getReadiness({ ...unit, documents }, new Set(acceptedDocumentIds)),
  }));

  const unitIds = rows.filter(({ isReady, canGenerate }) => canGenerate && !isReady).map(({ id }) => id);
  const state = await loadDraftState(database, unitIds);
  const reasonsByUnitId = new Map(state.units.map((unit) => [unit.id, countDraftReasons(unit, state.templateItems)]));
  const items = rows.map((row) => ({ ...row, draftReasons: reasonsByUnitId.get(row.id) ?? null }));
  return createPage(items, limit);
}
