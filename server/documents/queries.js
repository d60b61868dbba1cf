// SQL for documents and their links to units.
import sql from 'sql-template-tag';
import { selectUserName } from '../database/fragments.js';
import { buildDescendingCursorCondition, createPage } from '../database/pagination.js';

/** `isDraft` and `isOutdated` are null unless the document is a handover. The evidence is hashed once at most. */
function selectDocumentColumns(unitId) {
  return sql`
    documents.id, links.unit_id AS "unitId", documents.type, documents.status,
    '/documents/' || documents.id || '/file' AS "fileUrl", documents.file_name AS "fileName",
    stored_files.size_bytes AS "sizeBytes", stored_files.content_type AS "contentType", stored_files.sha256,
    CASE WHEN documents.status = 'Verified' THEN documents.reviewed_by END AS "verifiedBy",
    ${selectUserName(sql`documents.reviewed_by`)} AS "reviewedByName", to_iso_time(documents.reviewed_at) AS "reviewedAt",
    documents.reject_reason AS "rejectReason", documents.replaces_document_id AS "replacesDocumentId",
    documents.uploaded_by AS "uploadedBy", ${selectUserName(sql`documents.uploaded_by`)} AS "uploadedByName",
    to_iso_time(documents.uploaded_at) AS "uploadedAt",
    EXISTS (SELECT FROM document_units WHERE document_id = documents.id AND unit_id <> links.unit_id) AS "isShared",
    handovers.is_draft AS "isDraft",
    CASE WHEN documents.type = 'Handover'
         THEN handovers.evidence_hash <> (SELECT compute_evidence_hash(${unitId})) END AS "isOutdated"`;
}

// One row for each pair of a document and a unit that it is linked to.
const LINKED_DOCUMENTS = sql`
  document_units AS links
  JOIN documents ON documents.id = links.document_id
  JOIN stored_files ON stored_files.sha256 = documents.file_sha256
  LEFT JOIN handovers ON handovers.document_id = documents.id`;

export function selectUnitDocuments(unitId) {
  return sql`
    SELECT ${selectDocumentColumns(unitId)} FROM ${LINKED_DOCUMENTS}
    WHERE links.unit_id = ${unitId}
    ORDER BY documents.sequence DESC`;
}

export async function listDocumentPage(database, { unitId, cursor, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${selectDocumentColumns(unitId)}, json_build_array(documents.sequence) AS cursor
    FROM ${LINKED_DOCUMENTS}
    WHERE links.unit_id = ${unitId} AND ${buildDescendingCursorCondition(sql`documents.sequence`, cursor)}
    ORDER BY documents.sequence DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function findUnitDocument(database, { unitId, documentId }) {
  return database.queryRow(sql`
    SELECT ${selectDocumentColumns(unitId)} FROM ${LINKED_DOCUMENTS}
    WHERE links.unit_id = ${unitId} AND links.document_id = ${documentId}`);
}

/** Returns the fields that decide access for each unit of the document, by serial and with archived units last. */
export function listDocumentUnits(database, documentId) {
  return database.queryRows(sql`
    SELECT units.id, units.assigned_engineer_id AS "assignedEngineerId", to_iso_time(units.archived_at) AS "archivedAt"
    FROM document_units
    JOIN units ON units.id = document_units.unit_id
    WHERE document_id = ${documentId}
    ORDER BY units.archived_at NULLS FIRST, units.serial_key`);
}

/** The document is Pending, or Verified when it has `verifiedBy`. */
export async function insertDocument(transaction, document) {
  const { id, type, file, replacesDocumentId, uploadedBy, verifiedBy, at, units } = document;
  await transaction.queryRows(sql`
    WITH inserted_document AS (
      INSERT INTO documents (id, type, file_sha256, file_name, replaces_document_id, uploaded_by, uploaded_at,
                             status, reviewed_by, reviewed_at)
      VALUES (${id}, ${type}, ${file.sha256}, ${file.name}, ${replacesDocumentId}, ${uploadedBy}, ${at},
              ${verifiedBy ? 'Verified' : 'Pending'}, ${verifiedBy}, ${verifiedBy ? at : null})
      RETURNING id
    )
    INSERT INTO document_units (document_id, unit_id)
    SELECT id, unnest(${units.map((unit) => unit.id)}::uuid[]) FROM inserted_document`);
}

export async function updateDocumentStatus(transaction, { documentId, status, reviewedBy, rejectReason }) {
  await transaction.queryRows(sql`
    UPDATE documents
    SET status = ${status}, reviewed_by = ${reviewedBy}, reviewed_at = now(), reject_reason = ${rejectReason}
    WHERE id = ${documentId}`);
}
