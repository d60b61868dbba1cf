// SQL for checklist template items.
import sql from 'sql-template-tag';
import { ALWAYS, buildFilterCondition } from '../database/fragments.js';
import { buildAscendingCursorCondition, createPage } from '../database/pagination.js';

const ITEM_COLUMNS = sql`
  id, stage, sort_order AS "order", text, photo_required AS "photoRequired",
  allows_not_applicable AS "allowsNotApplicable", measurement,
  to_iso_time(created_at) AS "createdAt", to_iso_time(updated_at) AS "updatedAt",
  to_iso_time(retired_at) AS "retiredAt"`;

const SORT_COLUMNS = sql`stage, sort_order, id`;

export function selectTemplateItems(condition) {
  return sql`SELECT ${ITEM_COLUMNS} FROM checklist_template_items WHERE ${condition} ORDER BY ${SORT_COLUMNS}`;
}

export function findTemplateItem(database, itemId) {
  return database.queryRow(selectTemplateItems(sql`id = ${itemId}`));
}

export function listActiveStageItems(database, stage) {
  return database.queryRows(selectTemplateItems(sql`stage = ${stage} AND retired_at IS NULL`));
}

export async function listTemplateItems(database, { stage, includeRetired, cursor, limit }) {
  const rows = await database.queryRows(sql`
    SELECT ${ITEM_COLUMNS}, json_build_array(${SORT_COLUMNS}) AS cursor
    FROM checklist_template_items
    WHERE ${buildFilterCondition(sql`stage`, stage)}
      AND ${includeRetired ? ALWAYS : sql`retired_at IS NULL`}
      AND ${buildAscendingCursorCondition(SORT_COLUMNS, cursor)}
    ORDER BY ${SORT_COLUMNS}
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

/** Serializes template edits until the transaction ends. */
export async function lockTemplateChanges(transaction) {
  await transaction.queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('template_changes'))`);
}

/** Appends the item to its stage. */
export function insertTemplateItem(transaction, item) {
  const { stage, text, photoRequired = false, allowsNotApplicable = false, measurement } = item;
  return transaction.queryRow(sql`
    INSERT INTO checklist_template_items (stage, sort_order, text, photo_required, allows_not_applicable, measurement)
    VALUES (${stage}, (SELECT coalesce(max(sort_order), 0) + 1 FROM checklist_template_items WHERE stage = ${stage}),
            ${text}, ${photoRequired}, ${allowsNotApplicable}, ${measurement})
    RETURNING ${ITEM_COLUMNS}`);
}

export function updateTemplateItemRow(transaction, item) {
  return transaction.queryRow(sql`
    UPDATE checklist_template_items
    SET text = ${item.text}, photo_required = ${item.photoRequired}, measurement = ${item.measurement},
        allows_not_applicable = ${item.allowsNotApplicable}, updated_at = now(),
        retired_at = CASE WHEN ${item.isRetired} THEN coalesce(retired_at, now()) END
    WHERE id = ${item.id}
    RETURNING ${ITEM_COLUMNS}`);
}

export async function updateSortOrders(transaction, itemIds) {
  await transaction.queryRows(sql`
    UPDATE checklist_template_items SET sort_order = item.ordinal
    FROM unnest(${itemIds}::uuid[]) WITH ORDINALITY AS item (id, ordinal)
    WHERE checklist_template_items.id = item.id`);
}
