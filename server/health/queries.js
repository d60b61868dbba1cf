// SQL for the health check.
import sql from 'sql-template-tag';

const HEALTH_CHECK_TIMEOUT_MS = 2000;

export function checkDatabase(database) {
  return database.queryRow(sql`SELECT 'ok' AS status`, { timeoutMs: HEALTH_CHECK_TIMEOUT_MS });
}
