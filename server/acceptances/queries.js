// SQL for site acceptances.
import sql from 'sql-template-tag';
import { selectJsonRows, selectUserName } from '../database/fragments.js';
import { buildDescendingCursorCondition, createPage } from '../database/pagination.js';

const HANDOVERS = sql`
  SELECT unit_id AS "unitId", serial, document_id AS "documentId", sha256
  FROM acceptance_handovers
  WHERE acceptance_id = acceptances.id
  ORDER BY lower(serial COLLATE "C")`;

const ACCEPTANCE_COLUMNS = sql`
  id, site_id AS "siteId", site_name AS "siteName", site_region AS "siteRegion",
  manager_name AS "managerName", manager_signature AS "managerSignature",
  client_name AS "clientName", client_organisation AS "clientOrganisation", client_signature AS "clientSignature",
  by_user_id AS "byUserId", ${selectUserName(sql`by_user_id`)} AS "byUserName", to_iso_time(signed_at) AS "signedAt",
  ${selectJsonRows(HANDOVERS)} AS handovers`;

export function findAcceptance(database, acceptanceId) {
  return database.queryRow(sql`SELECT ${ACCEPTANCE_COLUMNS} FROM acceptances WHERE id = ${acceptanceId}`);
}

/** Returns every acceptance of the site, oldest first. */
export function listSiteAcceptances(database, siteId) {
  return database.queryRows(sql`
    SELECT ${ACCEPTANCE_COLUMNS} FROM acceptances WHERE site_id = ${siteId} ORDER BY sequence`);
}

export async function listAcceptancePage(database, { siteId, cursor, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${ACCEPTANCE_COLUMNS}, json_build_array(sequence) AS cursor
    FROM acceptances
    WHERE site_id = ${siteId} AND ${buildDescendingCursorCondition(sql`sequence`, cursor)}
    ORDER BY sequence DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

/** Each of `handovers` is `{ unitId, serial, documentId, sha256 }`. */
export async function insertAcceptance(transaction, { id, site, byUserId, handovers, ...signatories }) {
  const { managerName, managerSignature, clientName, clientOrganisation, clientSignature } = signatories;
  await transaction.queryRows(sql`
    WITH inserted_acceptance AS (
      INSERT INTO acceptances (id, site_id, site_name, site_region, manager_name, manager_signature,
                               client_name, client_organisation, client_signature, by_user_id)
      VALUES (${id}, ${site.id}, ${site.name}, ${site.region}, ${managerName}, ${managerSignature},
              ${clientName}, ${clientOrganisation}, ${clientSignature}, ${byUserId})
    )
    INSERT INTO acceptance_handovers (acceptance_id, unit_id, serial, document_id, sha256)
    SELECT ${id}, "unitId", serial, "documentId", sha256
    FROM json_to_recordset(${JSON.stringify(handovers)})
      AS handover ("unitId" uuid, serial text, "documentId" uuid, sha256 text)`);
}
