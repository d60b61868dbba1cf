// Request rate limits. The counters are in PostgreSQL, so that they hold across instances.
import { ApiError } from '@cellhaul/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export const RATE_LIMITS = {
  signInByAddress: { requestCount: 2000, windowSeconds: 15 * 60 },
  codeMailByUser: { requestCount: 20, windowSeconds: 15 * 60 },
  trackingByShipment: { requestCount: 6000, windowSeconds: 60 },
};

// A client address comes from X-Forwarded-For, which can be longer than the key column.
const MAX_KEY_LENGTH = 100;

export function createRateLimiter(pool) {
  const limitersByName = new Map(
    Object.entries(RATE_LIMITS).map(([name, { requestCount, windowSeconds }]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: requestCount,
        duration: windowSeconds,
      }),
    ]),
  );

  /** Throws a 429 error past the limit. It takes a pool connection, so call it outside a transaction. */
  async function countRequest(limitName, key) {
    try {
      await limitersByName.get(limitName).consume(String(key).slice(0, MAX_KEY_LENGTH));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError('RATE_LIMITED', { details: { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) } });
    }
  }

  return { countRequest };
}
