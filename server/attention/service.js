// Counts and lists the work that needs a user's attention.
import { ApiError, findItemsLeftOpen, getAttentionKinds, MAX_ATTENTION_COUNT } from '@cellhaul/domain';
import { createPage } from '../database/pagination.js';
import { countAttentionRows, deleteOpenChecklists, listAttentionRows, loadOpenChecklistState } from './queries.js';

/**
 * An entry, a photo, a template edit, a revert or archiving can each close a checklist. Rather than each of those
 * writes, this read applies the completion rule, and deletes the closed candidates so that none is read twice.
 */
async function listOpenChecklists(database, { cursor, rowCount }) {
  const openRows = [];
  let rows = [];
  do {
    const state = await loadOpenChecklistState(database, { cursor: rows.at(-1)?.cursor ?? cursor, rowCount });
    rows = state.candidates.map(({ checklistState, ...row }) => ({
      ...row,
      itemIds: findItemsLeftOpen(checklistState, state.templateItems, row.stage).map(({ id }) => id),
    }));
    openRows.push(...rows.filter(({ itemIds }) => itemIds.length > 0));

    const closedRows = rows.filter(({ itemIds }) => itemIds.length === 0);
    if (closedRows.length > 0) await deleteOpenChecklists(database, closedRows);
  } while (rows.length === rowCount && openRows.length < rowCount);
  return openRows.slice(0, rowCount);
}

async function countItems(database, kind, filters) {
  if (kind !== 'openChecklists') return countAttentionRows(database, kind, filters);
  const rows = await listOpenChecklists(database, filters);
  return rows.length;
}

export async function listAttentionCounts(database, { user, today }) {
  const items = [];
  for (const kind of getAttentionKinds(user)) {
    items.push({ kind, count: await countItems(database, kind, { user, today, rowCount: MAX_ATTENTION_COUNT }) });
  }
  return { items, nextCursor: null };
}

export async function listAttentionItems(database, { user, kind, today, cursor, limit }) {
  if (!getAttentionKinds(user).includes(kind)) throw new ApiError('FORBIDDEN');

  const filters = { user, today, cursor, rowCount: limit + 1 };
  if (kind === 'openChecklists') return createPage(await listOpenChecklists(database, filters), limit);
  return createPage(await listAttentionRows(database, kind, filters), limit);
}
