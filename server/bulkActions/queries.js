// SQL that only bulk actions need.
import sql from 'sql-template-tag';
import { selectTemplateItems } from '../templates/queries.js';

export function listTemplateItemsByIds(database, itemIds) {
  return database.queryRows(selectTemplateItems(sql`id = ANY(${itemIds})`));
}
