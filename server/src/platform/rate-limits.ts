import { hash } from 'node:crypto';
import { refuse } from '@oddjobs/core/errors';
import ipaddr from 'ipaddr.js';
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

/** An upload URL can be tried again after a refusal, and a refused file may have taken a second to decode. */
const decodesByAccount = { points: 400, duration: HOUR };

type Rate = keyof typeof sharedRates;

export type RateLimits = ReturnType<typeof createRateLimits>;

const refuseExcess = (reason: unknown) =>
  reason instanceof RateLimiterRes ? refuse('tooManyTries') : rethrowOutage(reason);

/** One phone has a whole IPv6 /64 to pick addresses from. */
const networkOf = (address: string) =>
  ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : address;

/** Hashed, so that the table holds no email or address. */
const keyOf = (rate: Rate, subject: string) =>
  hash('sha256', rate.endsWith('ByAddress') ? networkOf(subject) : subject);

export function createRateLimits(pool: pg.Pool) {
  const store = { storeClient: pool, storeType: 'pool', tableName: 'rate_limits', tableCreated: true };
  const shared = Object.fromEntries(
    Object.entries(sharedRates).map(([name, rate]) => [
      name,
      new RateLimiterPostgres({ ...store, ...rate, keyPrefix: name }),
    ]),
  ) as Record<Rate, RateLimiterPostgres>;
  const calls = new RateLimiterMemory(callsByAccount);
  const decodes = new RateLimiterMemory(decodesByAccount);

  return {
    count: (rate: Rate, subject: string) => shared[rate].consume(keyOf(rate, subject)).catch(refuseExcess),
    forgive: (rate: Rate, subject: string) => shared[rate].delete(keyOf(rate, subject)).catch(rethrowOutage),
    countCall: (userId: string) => calls.consume(userId).catch(refuseExcess),
    countDecode: (userId: string) => decodes.consume(userId).catch(refuseExcess),
  };
}
