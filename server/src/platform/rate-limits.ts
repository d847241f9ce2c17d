import { hash } from 'node:crypto';
import { refuse } from '@oddjobs/core/errors';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rethrowOutage } from './database/errors';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** Held across servers. Many phones share one carrier address, so limits by address are generous. */
export const sharedRates = {
  passwordsByAccount: { points: 10, duration: 15 * MINUTE },
  resetCodesByAccount: { points: 5, duration: HOUR },
  uploadsByAccount: { points: 200, duration: HOUR },
  reportsByAccount: { points: 30, duration: HOUR },
  downloadsByAccount: { points: 5, duration: HOUR },
  publicWritesByAddress: { points: 1000, duration: 10 * MINUTE },
};

/** Counted by each server for itself, since a shared count would cost every call a write. */
export const callsByAccount = { points: 1200, duration: MINUTE };

type Rate = keyof typeof sharedRates;

export type RateLimits = ReturnType<typeof createRateLimits>;

const refuseExcess = (reason: unknown) =>
  reason instanceof RateLimiterRes ? refuse('tooManyTries') : rethrowOutage(reason);

export function createRateLimits(pool: pg.Pool) {
  const store = { storeClient: pool, storeType: 'pool', tableName: 'rate_limits', tableCreated: true };
  const shared = Object.fromEntries(
    Object.entries(sharedRates).map(([name, rate]) => [
      name,
      new RateLimiterPostgres({ ...store, ...rate, keyPrefix: name }),
    ]),
  ) as Record<Rate, RateLimiterPostgres>;
  const calls = new RateLimiterMemory(callsByAccount);

  // Subjects are hashed so that the table holds no email or address.
  return {
    count: (rate: Rate, subject: string) => shared[rate].consume(hash('sha256', subject)).catch(refuseExcess),
    forgive: (rate: Rate, subject: string) =>
      shared[rate].delete(hash('sha256', subject)).catch(rethrowOutage),
    countCall: (userId: string) => calls.consume(userId).catch(refuseExcess),
  };
}
