import { createHash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './errors';

export interface RateRule {
  name: string;
  tries: number;
  minutes: number;
  /** What to do past the limit, where there is no need to wait. */
  advice?: string;
}

export interface RateLimit {
  /** Counts one try for the key, on every instance. Past the limit it throws a 429. */
  spend(key: string): Promise<void>;
  isSpent(key: string): Promise<boolean>;
  /** Takes back a try that proved honest. */
  refund(key: string): Promise<void>;
  reset(key: string): Promise<unknown>;
}

function tooMany({ msBeforeNext }: RateLimiterRes, advice?: string): HttpError {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
  const words = new Intl.RelativeTimeFormat('en');
  const wait = minutes > 90 ? words.format(Math.ceil(minutes / 60), 'hour') : words.format(minutes, 'minute');
  return new HttpError(429, `Too many tries. ${advice ?? `Try again ${wait}.`}`, {
    'retry-after': Math.ceil(msBeforeNext / 1000),
  });
}

// Keys hold e-mail addresses, of any length.
const stored = (key: string) => createHash('sha256').update(key).digest('base64url');

export function createRateLimit(pool: Pool, { name, tries, minutes, advice }: RateRule): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: tries,
    duration: minutes * 60,
  });
  return {
    async spend(key) {
      await limiter.consume(stored(key)).catch(refusal => {
        throw refusal instanceof RateLimiterRes ? tooMany(refusal, advice) : refusal;
      });
    },
    isSpent: async key => (await limiter.get(stored(key)))?.remainingPoints === 0,
    async refund(key) {
      await limiter.reward(stored(key));
    },
    reset: key => limiter.delete(stored(key)),
  };
}

/** The caller's network address. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function addressOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ip) {
    throw new HttpError(400, 'The connection has closed.');
  }
  if (!isIPv6(ip) || ip.includes('.')) {
    return ip.replace(/^::ffff:/i, '');
  }
  const [head = [], tail = []] = ip.split('::').map(half => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, 4).join(':');
}
