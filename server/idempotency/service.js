// Applies a write at most once for each Idempotency-Key.
import { ApiError, createFieldError } from '@cellhaul/domain';
import { findIdempotencyKey, insertIdempotencyKey, updateResponseBody } from './queries.js';

const MAX_KEY_LENGTH = 255;

/** Returns the result of `operation`, or the stored result of the first request that succeeded with `request.key`. */
export async function runIdempotently(transaction, request, operation) {
  if (!request.key) return operation();
  if (request.key.length > MAX_KEY_LENGTH) {
    throw createFieldError({ 'Idempotency-Key': `Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters` });
  }

  const isNewKey = await insertIdempotencyKey(transaction, request);
  if (!isNewKey) {
    const { method, path, responseBody } = await findIdempotencyKey(transaction, request);
    if (method !== request.method || path !== request.path) throw new ApiError('IDEMPOTENCY_KEY_REUSED');
    return responseBody;
  }

  const responseBody = await operation();
  await updateResponseBody(transaction, request, responseBody);
  return responseBody;
}
