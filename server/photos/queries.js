// SQL for the photos of checklist entries and defects.
import sql from 'sql-template-tag';

/** An expression for the URLs of the photos that match `condition`, oldest first. */
export function selectPhotoUrls(condition) {
  return sql`ARRAY(
    SELECT '/photos/' || photos.id FROM photos WHERE ${condition} AND removed_at IS NULL ORDER BY photos.sequence
  )`;
}

export function findPhoto(database, photoId) {
  return database.queryRow(sql`
    SELECT photos.id, photos.unit_id AS "unitId", photos.entry_id AS "entryId",
           json_build_object('sha256', originals.sha256, 'sizeBytes', originals.size_bytes,
                             'contentType', originals.content_type) AS original,
           json_build_object('sha256', thumbnails.sha256, 'sizeBytes', thumbnails.size_bytes,
                             'contentType', thumbnails.content_type) AS thumbnail
    FROM photos
    JOIN stored_files AS originals ON originals.sha256 = photos.file_sha256
    JOIN stored_files AS thumbnails ON thumbnails.sha256 = coalesce(originals.thumbnail_sha256, originals.sha256)
    WHERE photos.id = ${photoId} AND photos.removed_at IS NULL`);
}

export async function insertPhoto(transaction, { id, unitId, entryId, defectId, fileSha256, byUserId, at }) {
  await transaction.queryRows(sql`
    INSERT INTO photos (id, unit_id, entry_id, defect_id, file_sha256, by_user_id, at)
    VALUES (${id}, ${unitId}, ${entryId}, ${defectId}, ${fileSha256}, ${byUserId}, ${at})`);
}

/** Returns false when the photo is already removed. */
export async function updatePhotoAsRemoved(transaction, photoId) {
  const row = await transaction.queryRow(sql`
    UPDATE photos SET removed_at = now() WHERE id = ${photoId} AND removed_at IS NULL RETURNING id`);
  return row !== undefined;
}
