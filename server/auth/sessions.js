// Starts, authenticates and ends sessions.
import { ApiError } from '@cellhaul/domain';
import { createSignOutEvent } from '../events/events.js';
import { deleteSession, findValidSession, insertSession, updateLastUse } from './queries.js';
import { createToken, hashSecret } from './secrets.js';

/** Returns the session token. Only its hash is stored. */
export async function startSession(transaction, userId) {
  const token = createToken();
  const session = await insertSession(transaction, { userId, tokenHash: hashSecret(token) });
  await updateLastUse(transaction, { sessionId: session.id, userId });
  return token;
}

/** Returns `{ user, sessionId }` for a valid `token`, and throws a 401 error otherwise. */
export async function authenticateSession(database, token) {
  const session = typeof token === 'string' && (await findValidSession(database, hashSecret(token)));
  if (!session) throw new ApiError('UNAUTHENTICATED');

  const { user, sessionId, isLastUseStale } = session;
  // The time of last use is written at most once a minute, so most requests authenticate with one read.
  if (isLastUseStale) await updateLastUse(database, { sessionId, userId: user.id });
  return { user, sessionId };
}

export async function endSession(transaction, _input, { sessionId }) {
  await deleteSession(transaction, sessionId);
  transaction.addEvent(createSignOutEvent(sessionId));
}
