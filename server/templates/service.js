// Adds, edits, reorders and retires checklist template items.
import { ApiError } from '@cellhaul/domain';
import { getChangedValues } from '../audit/changes.js';
import { insertAuditRecords } from '../audit/queries.js';
import { createTemplateEvent } from '../events/events.js';
import {
  findTemplateItem,
  insertTemplateItem,
  listActiveStageItems,
  lockTemplateChanges,
  updateSortOrders,
  updateTemplateItemRow,
} from './queries.js';

const AUDITED_FIELDS = ['text', 'photoRequired', 'allowsNotApplicable', 'measurement', 'retiredAt'];

async function recordTemplateChange(transaction, { user, oldItem, newItem }) {
  const changedValues = getChangedValues(oldItem, newItem, AUDITED_FIELDS);
  await insertAuditRecords(transaction, user, [{ action: 'template.update', recordId: newItem.id, ...changedValues }]);
  transaction.addEvent(createTemplateEvent());
}

export async function getTemplateItem(database, itemId) {
  const item = await findTemplateItem(database, itemId);
  if (!item) throw new ApiError('CHECKLIST_ITEM_NOT_FOUND');
  return item;
}

export async function addTemplateItem(transaction, { user, ...fields }) {
  await lockTemplateChanges(transaction);
  const newItem = await insertTemplateItem(transaction, fields);
  await recordTemplateChange(transaction, { user, oldItem: {}, newItem });
  return newItem;
}

export async function updateTemplateItem(transaction, { user, itemId, ...changes }) {
  await lockTemplateChanges(transaction);
  const oldItem = await getTemplateItem(transaction, itemId);
  const isRetired = oldItem.retiredAt !== null;
  const newItem = await updateTemplateItemRow(transaction, { ...oldItem, isRetired, ...changes });
  await recordTemplateChange(transaction, { user, oldItem, newItem });
  return newItem;
}

/** Retiring is final: a restored item would reopen the stages that units left while it was retired. */
export function retireTemplateItem(transaction, { user, itemId }) {
  return updateTemplateItem(transaction, { user, itemId, isRetired: true });
}

/** `itemIds` lists every item of `stage` that is not retired, in the new order. */
export async function reorderTemplateItems(transaction, { stage, itemIds }) {
  await lockTemplateChanges(transaction);
  const items = await listActiveStageItems(transaction, stage);
  const isSameSet = items.length === itemIds.length && items.every(({ id }) => itemIds.includes(id));
  if (!isSameSet) throw new ApiError('TEMPLATE_ORDER_CONFLICT');

  await updateSortOrders(transaction, itemIds);
  transaction.addEvent(createTemplateEvent());
}
