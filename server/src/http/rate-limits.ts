import { isIP } from 'node:net';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rethrowDatabaseError } from '../db/errors.js';
import { SECOND_MS } from '../domain/dates.js';
import { ApiError } from '../domain/errors.js';
import { LIMITS } from '../domain/limits.js';
import { hashText } from '../hash.js';
import { getClientNetwork } from './networks.js';

/** `points` requests per `duration` seconds. Limits by IP fit 30 people on one Wi-Fi network. */
export const RATE_LIMITS = {
  signInCodeByEmail: { points: 10, duration: 3600 },
  signInCodeByIp: { points: 150, duration: 600 },
  signInByIp: { points: 300, duration: 600 },
  invitePageByIp: { points: 200, duration: 600 },
  accountStatusByIp: { points: 60, duration: 600 },
  inviteLookup: { points: 60, duration: 600 },
  pactCreation: { points: 60, duration: 3600 },
  profileUpdate: { points: 120, duration: 600 },
  pactManagement: { points: 120, duration: 600 },
  meal: { points: 120, duration: 600 },
  cheer: { points: 120, duration: 600 },
  photoUpload: { points: LIMITS.photoUploadsPerHour, duration: 3600 },
  helpRequest: { points: LIMITS.helpRequestsPerHour, duration: 3600 },
  helpReply: { points: 60, duration: 600 },
  challenge: { points: 30, duration: 3600 },
  dayOffRequest: { points: 30, duration: 3600 },
  undo: { points: 60, duration: 3600 },
  accountExport: { points: LIMITS.exportsPerHour, duration: 3600 },
  block: { points: 60, duration: 3600 },
  report: { points: 20, duration: 3600 },
  usageStats: { points: 60, duration: 3600 },
  purchase: { points: 30, duration: 3600 },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request for `key`, and throws `rate_limited` above the limit. */
  consume: (name: RateLimitName, key: string) => Promise<void>;
  /** Takes back one counted request. */
  refund: (name: RateLimitName, key: string) => Promise<void>;
}

/** Hashed, so that the table holds no e-mail address, IP address or user id. */
function getStoredKey(key: string): string {
  return hashText(isIP(key) ? getClientNetwork(key) : key);
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    ]),
  ) as Record<RateLimitName, RateLimiterPostgres>;

  return {
    async consume(name, key) {
      try {
        await limiters[name].consume(getStoredKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) rethrowDatabaseError(rejection);
        const { points, duration } = RATE_LIMITS[name];
        throw new ApiError('rate_limited', `At most ${points} requests in ${duration} seconds`, {
          retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS),
        });
      }
    },
    async refund(name, key) {
      await limiters[name].reward(getStoredKey(key)).catch(rethrowDatabaseError);
    },
  };
}
