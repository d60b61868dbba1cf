// SQL for label sheets.
import sql from 'sql-template-tag';
import { UNIT_COLUMNS } from '../units/queries.js';

/** Returns the units that exist, in the order of `unitIds`. */
export function listUnitsByIds(database, unitIds) {
  return database.queryRows(sql`
    SELECT ${UNIT_COLUMNS}
    FROM unnest(${unitIds}::uuid[]) WITH ORDINALITY AS selection (unit_id, ordinal)
    JOIN units ON units.id = selection.unit_id
    ORDER BY ordinal`);
}
