// SQL for checklist entries and their readings.
import sql from 'sql-template-tag';
import { buildFilterCondition, selectJsonRows, selectUserName } from '../database/fragments.js';
import { buildAscendingCursorCondition, createPage } from '../database/pagination.js';
import { selectPhotoUrls } from '../photos/queries.js';

const READINGS = sql`
  SELECT id, value, measurement, by_user_id AS "byUserId", ${selectUserName(sql`by_user_id`)} AS "byUserName",
         to_iso_time(at) AS at
  FROM checklist_readings AS readings
  WHERE entry_id = entries.id AND entries.measured_value IS NOT NULL
  ORDER BY readings.at, sequence`;

const NOTES = sql`
  SELECT text, "isReplaced", "byUserId", ${selectUserName(sql`"byUserId"`)} AS "byUserName", note.at
  FROM jsonb_to_recordset(entries.notes) AS note (text text, "isReplaced" boolean, "byUserId" uuid, at text)
  WHERE entries.notes <> '[]'`;

const ENTRY_COLUMNS = sql`
  entries.id, entries.unit_id AS "unitId", entries.item_id AS "itemId", entries.stage, entries.item_snapshot AS item,
  entries.done, entries.not_applicable_reason AS "notApplicableReason", entries.note,
  ${selectJsonRows(NOTES)} AS notes,
  entries.measured_value AS "measuredValue", ${selectJsonRows(READINGS)} AS readings,
  ${selectPhotoUrls(sql`entry_id = entries.id`)} AS "photoUrls",
  entries.by_user_id AS "byUserId", ${selectUserName(sql`entries.by_user_id`)} AS "byUserName",
  to_iso_time(entries.at) AS at, to_iso_time(entries.superseded_at) AS "supersededAt"`;

const SORT_COLUMNS = sql`items.stage, items.sort_order, items.id`;

export function selectEntries(condition) {
  return sql`
    SELECT ${ENTRY_COLUMNS} FROM checklist_entries AS entries
    WHERE ${condition}
    ORDER BY entries.stage, entries.at, entries.id`;
}

export function findCurrentEntry(database, { unitId, itemId }) {
  return database.queryRow(selectEntries(sql`unit_id = ${unitId} AND item_id = ${itemId} AND superseded_at IS NULL`));
}

export function findEntry(database, entryId) {
  return database.queryRow(selectEntries(sql`id = ${entryId}`));
}

export function listSupersededEntries(database, unitIds) {
  return database.queryRows(selectEntries(sql`unit_id = ANY(${unitIds}) AND superseded_at IS NOT NULL`));
}

/** Returns each `{ unitId, stage, at }`, oldest first. `at` equals the `supersededAt` of the entries that it reset. */
export function listChecklistResets(database, unitIds) {
  return database.queryRows(sql`
    SELECT unit_id AS "unitId", new_values ->> 'stage' AS stage, to_iso_time(recorded_at) AS at
    FROM audit_records
    WHERE unit_id = ANY(${unitIds}) AND action = 'checklist.reset'
    ORDER BY recorded_at`);
}

export async function listEntryPage(database, { unitId, stage, cursor, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${ENTRY_COLUMNS}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM checklist_entries AS entries
    JOIN checklist_template_items AS items ON items.id = entries.item_id
    WHERE entries.unit_id = ${unitId} AND entries.superseded_at IS NULL
      AND ${buildFilterCondition(sql`entries.stage`, stage)}
      AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export async function upsertEntries(transaction, entries) {
  const rows = entries.map((entry) => ({ ...entry, notes: entry.notes.map(({ byUserName, ...note }) => note) }));
  await transaction.queryRows(sql`
    INSERT INTO checklist_entries (id, unit_id, item_id, stage, item_snapshot, done, not_applicable_reason, note,
                                   notes, measured_value, by_user_id, at, superseded_at)
    SELECT id, "unitId", "itemId", stage, item, done, "notApplicableReason", note, notes, "measuredValue", "byUserId",
           at, "supersededAt"
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS entry (id uuid, "unitId" uuid, "itemId" uuid, stage stage, item jsonb, done boolean,
                "notApplicableReason" text, note text, notes jsonb, "measuredValue" double precision, "byUserId" uuid,
                at timestamptz, "supersededAt" timestamptz)
    ON CONFLICT (id) DO UPDATE
    SET item_snapshot = excluded.item_snapshot, done = excluded.done,
        not_applicable_reason = excluded.not_applicable_reason, note = excluded.note, notes = excluded.notes,
        measured_value = excluded.measured_value, by_user_id = excluded.by_user_id, at = excluded.at`);
}

export async function insertReading(transaction, { id, entryId, value, measurement, byUserId, at }) {
  await transaction.queryRows(sql`
    INSERT INTO checklist_readings (id, entry_id, value, measurement, by_user_id, at)
    VALUES (${id}, ${entryId}, ${value}, ${measurement}, ${byUserId}, ${at})`);
}

/** Turns the entries of each unit's current stage into history. */
export async function supersedeCurrentEntries(transaction, units) {
  await transaction.queryRows(sql`
    UPDATE checklist_entries AS entries SET superseded_at = now()
    FROM units
    WHERE units.id = ANY(${units.map(({ id }) => id)})
      AND entries.unit_id = units.id AND entries.stage = units.stage AND entries.superseded_at IS NULL`);
}
