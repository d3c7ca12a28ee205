import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.ts';
import { signText } from '../lib/signature.ts';
import { ApiError } from './errors.ts';

export interface RateLimit {
  name: string;
  points: number;
  durationSec: number;
  /** The code of the 429 reply. The default is `rate_limited`. */
  errorCode?: string;
}

function createLimiter(context: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.durationSec,
  });
}

/** Counts one use of `limit` by `key` across all processes, or throws a 429. Keys are hashed. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(signText(context.config, limit.name, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    // A refused use is not counted, so a later refund makes room for exactly one more.
    await refundRateLimit(context, limit, key);
    throw new ApiError(
      429,
      limit.errorCode ?? 'rate_limited',
      `${limit.name} allows ${limit.points} in ${limit.durationSec} s`,
      { retryAfterSec: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
}

export async function refundRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = createLimiter(context, limit);
  const hashedKey = signText(context.config, limit.name, key);
  const { consumedPoints } = await limiter.reward(hashedKey);
  // With no use left in it, the window ends, so the next use starts a full one.
  if (consumedPoints <= 0) await limiter.delete(hashedKey);
}
