// SQL for the health check.
import sql from 'sql-template-tag';

export function checkDatabase(database) {
  return database.queryRow(sql`SELECT 'ok' AS status`);
}
