// Reads the audit trail of a unit or a user.
import { getReadableUnit } from '../units/access.js';
import { getUser } from '../users/service.js';
import { listUnitAuditRecords, listUserAuditRecords } from './queries.js';

export async function getUnitAuditTrail(database, { user, unitId, ...page }) {
  await getReadableUnit(database, { user, unitId });
  return listUnitAuditRecords(database, { unitId, ...page });
}

export async function getUserAuditTrail(database, { userId, cursor, limit }) {
  await getUser(database, { userId });
  return listUserAuditRecords(database, { userId, cursor, limit });
}
