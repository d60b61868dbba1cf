// Sign-in with a one-time code that is sent by e-mail.
import { ApiError } from '@cellhaul/domain';
import { createSignInMessage } from '../mail/messages.js';
import { findActiveUserByEmail } from '../users/queries.js';
import {
  deleteExpiredSessions,
  deleteSignInState,
  incrementFailureCount,
  lockSignInState,
  startLockout,
  updateSignInCode,
} from './queries.js';
import { createSignInCode, hashSecret } from './secrets.js';
import { startSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 15;

function hashSignInCode(userId, code) {
  return hashSecret(`${userId}:${code}`);
}

function assertNoLockout({ lockoutSeconds }) {
  if (lockoutSeconds > 0) throw new ApiError('SIGN_IN_LOCKED', { details: { retryAfterSeconds: lockoutSeconds } });
}

export async function sendSignInCode(database, { email }, { mailer, rateLimiter, clientAddress }) {
  await rateLimiter.countRequest('signInByAddress', clientAddress);
  const user = await findActiveUserByEmail(database, email);
  if (!user) throw new ApiError('NOT_INVITED');
  await rateLimiter.countRequest('codeMailByUser', user.id);

  const code = createSignInCode();
  const lifetimeMinutes = CODE_LIFETIME_MINUTES;
  await database.runInTransaction(async (transaction) => {
    assertNoLockout(await lockSignInState(transaction, user.id));
    await updateSignInCode(transaction, { userId: user.id, codeHash: hashSignInCode(user.id, code), lifetimeMinutes });
  });
  await mailer.sendMail(createSignInMessage({ email: user.email, code, lifetimeMinutes }));
}

/** Returns a session token, or null for a wrong code. It does not throw then, because the failure must be committed. */
async function redeemSignInCode(transaction, { userId, code }) {
  const state = await lockSignInState(transaction, userId);
  assertNoLockout(state);

  if (state.validCodeHash === hashSignInCode(userId, code)) {
    await deleteSignInState(transaction, userId);
    return startSession(transaction, userId);
  }
  if (state.failureCount + 1 < MAX_FAILURE_COUNT) await incrementFailureCount(transaction, userId);
  else await startLockout(transaction, { userId, lockoutMinutes: LOCKOUT_MINUTES });
  return null;
}

export async function verifySignInCode(database, { email, code }, { rateLimiter, clientAddress }) {
  await rateLimiter.countRequest('signInByAddress', clientAddress);
  const user = await findActiveUserByEmail(database, email);
  if (!user) throw new ApiError('INVALID_CODE');

  // Only a sign-in adds a session, so this bounds the table without a timer.
  await deleteExpiredSessions(database);
  const userId = user.id;
  const token = await database.runInTransaction((transaction) => redeemSignInCode(transaction, { userId, code }));
  if (!token) throw new ApiError('INVALID_CODE');
  return { token, user };
}
