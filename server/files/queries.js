// SQL for stored files.
import sql from 'sql-template-tag';

export async function insertStoredFile(transaction, { sha256, sizeBytes, contentType, thumbnail }) {
  await transaction.queryRows(sql`
    INSERT INTO stored_files (sha256, size_bytes, content_type, thumbnail_sha256)
    VALUES (${sha256}, ${sizeBytes}, ${contentType}, ${thumbnail?.sha256})
    ON CONFLICT DO NOTHING`);
}

export async function listStoredFileHashes(database) {
  const rows = await database.queryRows(sql`SELECT sha256 FROM stored_files ORDER BY sha256`);
  return rows.map(({ sha256 }) => sha256);
}
