// SQL for the day limits of the stages.
import sql from 'sql-template-tag';

export async function getStageDayLimits(database) {
  const { limits } = await database.queryRow(sql`
    SELECT json_object_agg(stage, day_limit ORDER BY stage) AS limits FROM stage_day_limits`);
  return limits;
}

export async function lockStageDayLimits(transaction) {
  await transaction.queryRows(sql`SELECT FROM stage_day_limits ORDER BY stage FOR UPDATE`);
}

export async function updateStageDayLimits(transaction, limits) {
  await transaction.queryRows(sql`
    UPDATE stage_day_limits SET day_limit = changes.value::integer
    FROM json_each_text(${JSON.stringify(limits)}) AS changes
    WHERE stage = changes.key::stage`);
}
