import { formatCount } from '@embossa/domain/text.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

/** Limits on codes are shared by all processes. The rest count per process and cost no query. */
export function createRateLimiters(rateLimits, pool) {
  const createLimiter = (name, limit) =>
    name.startsWith('code')
      ? new RateLimiterPostgres({
          ...limit,
          keyPrefix: name,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        })
      : new RateLimiterMemory(limit);
  return Object.fromEntries(
    Object.entries(rateLimits).map(([name, limit]) => [name, createLimiter(name, limit)]),
  );
}

export async function consumeRateLimit(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
    throw new ApiError(429, 'rate_limited', `Too many tries. Try again in ${delay}.`, {
      retryAfterSeconds,
    });
  }
}
