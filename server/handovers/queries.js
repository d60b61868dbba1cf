// SQL for handovers.
import sql from 'sql-template-tag';
import { ALWAYS, selectJsonRow, selectJsonRows, selectUserName } from '../database/fragments.js';
import { selectTemplateItems } from '../templates/queries.js';
import { UNIT_DETAIL_COLUMNS } from '../units/detailQueries.js';

const PHOTOS = sql`
  SELECT photos.id, sha256, size_bytes AS "sizeBytes", content_type AS "contentType",
         thumbnail_sha256 AS "thumbnailSha256",
         ${selectUserName(sql`photos.by_user_id`)} AS "byUserName", to_iso_time(photos.at) AS at
  FROM photos JOIN stored_files ON stored_files.sha256 = photos.file_sha256
  WHERE photos.unit_id = units.id AND photos.removed_at IS NULL`;

/** A unit detail with `photos`: the file and author of each photo that its entries and defects refer to. */
export const UNIT_RECORD_COLUMNS = sql`${UNIT_DETAIL_COLUMNS}, ${selectJsonRows(PHOTOS)} AS photos`;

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
