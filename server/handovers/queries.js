// SQL for handovers, and for the readiness of a site's units.
import sql from 'sql-template-tag';
import { ALWAYS, selectJsonRow, selectJsonRows, selectUserName } from '../database/fragments.js';
import { buildAscendingCursorCondition } from '../database/pagination.js';
import { selectDefects } from '../defects/queries.js';
import { selectUnitDocuments } from '../documents/queries.js';
import { selectTemplateItems } from '../templates/queries.js';
import { UNIT_DETAIL_COLUMNS } from '../units/detailQueries.js';
import { selectEntryResults, selectExitEvents } from './checklistQueries.js';

const SORT_COLUMNS = sql`units.serial_key, units.id`;

// A file that was first stored as a thumbnail has none of its own.
const PHOTOS = sql`
  SELECT photos.id, sha256, size_bytes AS "sizeBytes", content_type AS "contentType",
         coalesce(thumbnail_sha256, sha256) AS "thumbnailSha256",
         ${selectUserName(sql`photos.by_user_id`)} AS "byUserName", to_iso_time(photos.at) AS at
  FROM photos JOIN stored_files ON stored_files.sha256 = photos.file_sha256
  WHERE photos.unit_id = units.id AND photos.removed_at IS NULL`;

/** A unit detail with `photos`: the file and author of each photo that its entries and defects refer to. */
const UNIT_RECORD_COLUMNS = sql`${UNIT_DETAIL_COLUMNS}, ${selectJsonRows(PHOTOS)} AS photos`;

const READINESS_COLUMNS = sql`
  units.id, units.serial, units.model, units.site_position AS "sitePosition", units.stage,
  ${selectJsonRows(selectUnitDocuments(sql`units.id`))} AS documents,
  ARRAY(
    SELECT document_id FROM document_units AS links
    WHERE unit_id = units.id AND EXISTS (SELECT FROM acceptance_handovers WHERE document_id = links.document_id)
  ) AS "acceptedDocumentIds"`;

/** Returns all that a handover prints, from one snapshot: the unit record with `coordinates` and `templateItems`. */
export function findHandoverRecord(database, unitId) {
  const coordinates = sql`SELECT latitude, longitude FROM sites WHERE id = units.site_id AND latitude IS NOT NULL`;
  return database.queryRow(sql`
    SELECT ${UNIT_RECORD_COLUMNS}, ${selectJsonRow(coordinates)} AS coordinates,
           ${selectJsonRows(selectTemplateItems(ALWAYS))} AS "templateItems"
    FROM units
    WHERE units.id = ${unitId}`);
}

export async function insertHandover(transaction, { documentId, unitId, revision, isDraft }) {
  await transaction.queryRows(sql`
    INSERT INTO handovers (document_id, revision, evidence_hash, is_draft)
    VALUES (${documentId}, ${revision}, compute_evidence_hash(${unitId}), ${isDraft})`);
}

function listSiteUnits(database, columns, { siteId, cursor, rowCount }) {
  return database.queryRows(sql`
    SELECT ${columns}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM units
    WHERE site_id = ${siteId} AND archived_at IS NULL AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${rowCount}`);
}

export function listSiteUnitRecords(database, range) {
  return listSiteUnits(database, UNIT_RECORD_COLUMNS, range);
}

/** Returns the SHA-256 of each photo, verified document and latest handover of the site's units. */
export async function listSiteFileHashes(database, siteId) {
  const documents = sql`
    SELECT file_sha256 FROM document_units JOIN documents ON documents.id = document_id WHERE unit_id = units.id`;
  const rows = await database.queryRows(sql`
    SELECT sha256
    FROM units, LATERAL (
      SELECT file_sha256 FROM photos WHERE unit_id = units.id AND removed_at IS NULL
      UNION ALL (${documents} AND type <> 'Handover' AND status = 'Verified')
      UNION ALL (${documents} AND type = 'Handover' ORDER BY sequence DESC LIMIT 1)
    ) AS files (sha256)
    WHERE site_id = ${siteId} AND archived_at IS NULL`);
  return rows.map(({ sha256 }) => sha256);
}

export function listSiteReadinessUnits(database, range) {
  return listSiteUnits(database, READINESS_COLUMNS, range);
}

/** Returns those of `unitIds` that are at the site and not archived, each with its `documents`. */
export function listReadinessUnits(database, { siteId, unitIds }) {
  return database.queryRows(sql`
    SELECT ${READINESS_COLUMNS} FROM units
    WHERE units.id = ANY(${unitIds}) AND site_id = ${siteId} AND archived_at IS NULL`);
}

/** Returns `{ units, templateItems }`, with only what `findDraftReasons` reads. */
export function loadDraftState(database, unitIds) {
  const units = sql`
    SELECT id, stage, ${selectExitEvents('Commissioning')} AS "stageEvents",
           ${selectEntryResults(sql`entries.stage = 'Commissioning' OR measured_value IS NOT NULL`)} AS "checklistEntries",
           ${selectJsonRows(selectDefects(sql`defects.unit_id = units.id`))} AS defects
    FROM units
    WHERE id = ANY(${unitIds})`;
  return database.queryRow(sql`
    SELECT ${selectJsonRows(units)} AS units, ${selectJsonRows(selectTemplateItems(ALWAYS))} AS "templateItems"`);
}
