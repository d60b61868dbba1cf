// SQL for idempotency keys.
import sql from 'sql-template-tag';

/** Returns false when the key exists. It waits for a concurrent transaction that has inserted the same key. */
export async function insertIdempotencyKey(transaction, { userId, key, method, path }) {
  const row = await transaction.queryRow(sql`
    INSERT INTO idempotency_keys (user_id, key, method, path)
    VALUES (${userId}, ${key}, ${method}, ${path})
    ON CONFLICT DO NOTHING
    RETURNING key`);
  return row !== undefined;
}

export function findIdempotencyKey(transaction, { userId, key }) {
  return transaction.queryRow(sql`
    SELECT method, path, response_body AS "responseBody"
    FROM idempotency_keys
    WHERE user_id = ${userId} AND key = ${key}`);
}

export async function updateResponseBody(transaction, { userId, key }, responseBody) {
  await transaction.queryRows(sql`
    UPDATE idempotency_keys SET response_body = ${JSON.stringify(responseBody)}
    WHERE user_id = ${userId} AND key = ${key}`);
}
