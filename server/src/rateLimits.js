import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './errors.js';
import { hashToken } from './secrets.js';

// An outbox of 200 requests with 3 photos each replays as 800 writes.
const MAX_WRITES_PER_MINUTE = 1000;

/** A fixed-window counter in PostgreSQL, shared by every server process. */
export function createRateLimiter(pool, { name, maxCount, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  // Keys hold emails and network addresses, which the table does not need.
  const hashKey = (key) => hashToken(key).toString('base64url');

  return {
    /** Counts one attempt for `key`, and throws RateLimitError past `maxCount`. */
    async countAttempt(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
        }
        throw rejection;
      }
    },
    resetAttempts: (key) => limiter.delete(hashKey(key)),
  };
}

/** The per-user limit that HTTP writes and socket events share. */
export function createWriteLimiter(pool) {
  return createRateLimiter(pool, { name: 'write', maxCount: MAX_WRITES_PER_MINUTE, windowSeconds: 60 });
}
