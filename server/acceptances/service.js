// Signs and lists site acceptances. A signed acceptance is never changed.
import { ApiError, findLatestHandover, findReadinessProblem, READINESS_PROBLEM_NAMES } from '@cellhaul/domain';
import { insertAuditRecords } from '../audit/queries.js';
import { createRecordId } from '../database/recordIds.js';
import { listReadinessUnits } from '../handovers/queries.js';
import { getSite } from '../sites/service.js';
import { addUnitUpdateEvents } from '../units/access.js';
import { lockUnits } from '../units/queries.js';
import { findAcceptance, insertAcceptance, listAcceptancePage } from './queries.js';

export async function listAcceptances(database, { user, siteId, ...page }) {
  await getSite(database, { user, siteId });
  return listAcceptancePage(database, { siteId, ...page });
}

/** Returns null when `sha256` is the checksum of the current, final handover of `unit`. */
function findRefusalMessage(unit, sha256) {
  if (!unit) return "A listed unit isn't at this site";

  const problem = findReadinessProblem(unit);
  if (problem) return `${unit.serial}: ${READINESS_PROBLEM_NAMES[problem]}`;
  return findLatestHandover(unit).sha256 === sha256 ? null : `${unit.serial}: This isn't its latest handover`;
}

function assertAcceptable(handovers, unitsById) {
  const refusals = handovers
    .map(({ unitId, sha256 }) => ({ unitId, message: findRefusalMessage(unitsById.get(unitId), sha256) }))
    .filter(({ message }) => message);
  if (refusals.length === 0) return;

  const details = { unitIds: refusals.map(({ unitId }) => unitId) };
  throw new ApiError('ACCEPTANCE_REFUSED', { message: refusals[0].message, details });
}

export async function signAcceptance(transaction, { user, id = createRecordId(), siteId, handovers, ...signatories }) {
  const site = await getSite(transaction, { user, siteId });
  const unitIds = handovers.map(({ unitId }) => unitId);
  // The row locks keep every handover current from the check until the commit.
  const lockedUnits = await lockUnits(transaction, unitIds);
  const units = await listReadinessUnits(transaction, { siteId, unitIds });
  assertAcceptable(handovers, new Map(units.map((unit) => [unit.id, unit])));

  const acceptedHandovers = units.map((unit) => {
    const { id: documentId, sha256 } = findLatestHandover(unit);
    return { unitId: unit.id, serial: unit.serial, documentId, sha256 };
  });
  await insertAcceptance(transaction, { ...signatories, id, site, byUserId: user.id, handovers: acceptedHandovers });

  const auditRecords = acceptedHandovers.map(({ unitId, sha256 }) => ({
    action: 'acceptance.sign',
    recordId: id,
    unitId,
    subject: signatories.clientOrganisation,
    newValues: { sha256 },
  }));
  await insertAuditRecords(transaction, user, auditRecords);
  addUnitUpdateEvents(transaction, lockedUnits);
  return findAcceptance(transaction, id);
}
