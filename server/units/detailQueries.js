// SQL for a unit detail: the unit with its whole record, read in one statement and so from one snapshot.
import sql from 'sql-template-tag';
import { selectEntries } from '../checklists/queries.js';
import { selectJsonRows } from '../database/fragments.js';
import { selectDefects } from '../defects/queries.js';
import { selectUnitDocuments } from '../documents/queries.js';
import { selectUnitShipments } from '../shipments/queries.js';
import { selectStageEvents } from '../stages/queries.js';
import { UNIT_COLUMNS } from './queries.js';

const UNIT_ID = sql`units.id`;

/** Changes whenever the unit's record, its site or its active shipment does. A phone compares it with its copy's. */
export const UNIT_VERSION = sql`md5(concat(
  units.updated_at,
  (SELECT updated_at FROM sites WHERE sites.id = units.site_id),
  (SELECT updated_at FROM shipments WHERE shipments.id = units.shipment_id)
))`;

export const UNIT_DETAIL_COLUMNS = sql`
  ${UNIT_COLUMNS},
  ${UNIT_VERSION} AS version,
  ${selectJsonRows(selectStageEvents(UNIT_ID))} AS "stageEvents",
  ${selectJsonRows(selectEntries(sql`unit_id = ${UNIT_ID} AND superseded_at IS NULL`))} AS "checklistEntries",
  ${selectJsonRows(selectEntries(sql`unit_id = ${UNIT_ID} AND superseded_at IS NOT NULL`))} AS "supersededEntries",
  ${selectJsonRows(selectUnitDocuments(UNIT_ID))} AS documents,
  ${selectJsonRows(selectDefects(sql`defects.unit_id = ${UNIT_ID}`))} AS defects,
  ${selectJsonRows(selectUnitShipments(UNIT_ID))} AS shipments`;

export function findUnitDetail(database, unitId) {
  return database.queryRow(sql`SELECT ${UNIT_DETAIL_COLUMNS} FROM units WHERE units.id = ${unitId}`);
}
