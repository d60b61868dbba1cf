// SQL for sign-in codes and sessions.
import sql from 'sql-template-tag';
import { USER_COLUMNS } from '../users/queries.js';

const IS_SESSION_EXPIRED = sql`sessions.last_used_at <= now() - interval '30 days'`;

/** Returns the user's sign-in state, creating it if needed. Its row stays locked, which serializes concurrent guesses. */
export function lockSignInState(transaction, userId) {
  return transaction.queryRow(sql`
    INSERT INTO sign_in_codes (user_id) VALUES (${userId})
    ON CONFLICT (user_id) DO UPDATE SET user_id = excluded.user_id
    RETURNING CASE WHEN expires_at > now() THEN code_hash END AS "validCodeHash",
              failure_count AS "failureCount",
              greatest(ceil(extract(epoch FROM locked_until - clock_timestamp())), 0) AS "lockoutSeconds"`);
}

export async function updateSignInCode(transaction, { userId, codeHash, lifetimeMinutes }) {
  await transaction.queryRows(sql`
    UPDATE sign_in_codes SET code_hash = ${codeHash}, expires_at = now() + make_interval(mins => ${lifetimeMinutes})
    WHERE user_id = ${userId}`);
}

export async function incrementFailureCount(transaction, userId) {
  await transaction.queryRows(
    sql`UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE user_id = ${userId}`,
  );
}

export async function startLockout(transaction, { userId, lockoutMinutes }) {
  await transaction.queryRows(sql`
    UPDATE sign_in_codes
    SET code_hash = NULL, failure_count = 0, locked_until = now() + make_interval(mins => ${lockoutMinutes})
    WHERE user_id = ${userId}`);
}

export async function deleteSignInState(transaction, userId) {
  await transaction.queryRows(sql`DELETE FROM sign_in_codes WHERE user_id = ${userId}`);
}

export function insertSession(transaction, { userId, tokenHash }) {
  return transaction.queryRow(sql`
    INSERT INTO sessions (user_id, token_hash) VALUES (${userId}, ${tokenHash}) RETURNING id`);
}

async function queryValidSessions(database, condition) {
  const rows = await database.queryRows(sql`
    SELECT sessions.id AS "sessionId", sessions.last_used_at < now() - interval '1 minute' AS "isLastUseStale",
           ${USER_COLUMNS}
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    WHERE ${condition} AND users.active AND NOT ${IS_SESSION_EXPIRED}`);
  return rows.map(({ sessionId, isLastUseStale, ...user }) => ({ sessionId, isLastUseStale, user }));
}

export async function findValidSession(database, tokenHash) {
  const [session] = await queryValidSessions(database, sql`sessions.token_hash = ${tokenHash}`);
  return session;
}

export function listValidSessions(database, sessionIds) {
  return queryValidSessions(database, sql`sessions.id = ANY(${sessionIds})`);
}

export async function updateLastUse(database, { sessionId, userId }) {
  await database.queryRows(sql`UPDATE users SET last_active_at = now() WHERE id = ${userId}`);
  await database.queryRows(sql`UPDATE sessions SET last_used_at = now() WHERE id = ${sessionId}`);
}

export async function deleteSession(transaction, sessionId) {
  await transaction.queryRows(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

export async function deleteUserSessions(transaction, userId) {
  await transaction.queryRows(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export async function deleteExpiredSessions(database) {
  await database.queryRows(sql`DELETE FROM sessions WHERE ${IS_SESSION_EXPIRED}`);
}
