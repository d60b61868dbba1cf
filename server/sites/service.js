// Reads, creates and edits sites.
import { ApiError, hasPermission, siteFieldsSchema } from '@cellhaul/domain';
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { createUnitListEvent } from '../events/events.js';
import { ALL_UNITS_ROOM, getReaderRooms } from '../events/rooms.js';
import { findSite, insertSite, listSiteAssignments, lockSite, updateSiteRow } from './queries.js';

const AUDITED_FIELDS = Object.keys(siteFieldsSchema.shape);

export async function getSite(database, { user, siteId }) {
  const site = await findSite(database, { user, siteId });
  if (!site) throw new ApiError('SITE_NOT_FOUND');
  if (site.unitCount === 0 && !hasPermission(user, 'readAllUnits')) throw new ApiError('SITE_NOT_ASSIGNED');
  return site;
}

export async function createSite(transaction, { user, ...fields }) {
  const { id: siteId } = await insertSite(transaction, fields);
  transaction.addEvent(createUnitListEvent([ALL_UNITS_ROOM]));
  return getSite(transaction, { user, siteId });
}

export async function updateSite(transaction, { user, siteId, ...changes }) {
  await lockSite(transaction, siteId);
  const site = await getSite(transaction, { user, siteId });
  await updateSiteRow(transaction, { ...site, ...changes });

  const updatedSite = await getSite(transaction, { user, siteId });
  const changedValues = getChangedValues(site, updatedSite, AUDITED_FIELDS);
  await insertAuditRecords(transaction, user, [{ action: 'site.update', recordId: siteId, ...changedValues }]);
  transaction.addEvent(createUnitListEvent(getReaderRooms(await listSiteAssignments(transaction, siteId))));
  return updatedSite;
}
