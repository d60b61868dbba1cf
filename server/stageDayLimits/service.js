// Sets the number of days after which a unit in each stage is overdue.
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { createUnitListEvent } from '../events/events.js';
import { EVERY_ROOM } from '../events/rooms.js';
import { getStageDayLimits, lockStageDayLimits, updateStageDayLimits } from './queries.js';

// An audit record needs a record id, and the limits are one record that has none.
const DAY_LIMITS_RECORD_ID = '00000000-0000-0000-0000-000000000000';

export async function setStageDayLimits(transaction, { user, ...changes }) {
  await lockStageDayLimits(transaction);
  const oldLimits = await getStageDayLimits(transaction);
  await updateStageDayLimits(transaction, changes);

  const changedValues = getChangedValues(oldLimits, changes, Object.keys(changes));
  const auditRecord = { action: 'stageDayLimits.update', recordId: DAY_LIMITS_RECORD_ID, ...changedValues };
  await insertAuditRecords(transaction, user, [auditRecord]);
  transaction.addEvent(createUnitListEvent(EVERY_ROOM));
  return { ...oldLimits, ...changes };
}
