import { MINUTE, requestCode } from '@crowd/core';
import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Clock } from '../clock';
import { Refusal } from './refusal';

// A whole pub shares one IP address, so those limits are generous.
const REQUESTS_PER_IP_A_MINUTE = 6000;
const CODES_PER_IP_A_MINUTE = 60;
const WRITES_PER_ACCOUNT_A_MINUTE = 300;
const TRACKED_CALLERS = 50_000;

type Check = (request: FastifyRequest) => Promise<void>;

export interface RateLimits {
  checkAddress: Check;
  checkAccount: Check;
}

/** The machine itself, or a proxy that names no client: a limit there would hit everyone at once. */
function isLoopback(ip: string | undefined): boolean {
  return ip === '127.0.0.1' || ip === '::1' || ip === '::ffff:127.0.0.1';
}

/** Flood guards, kept per server. Limits that are rules of the product live in the database. */
export async function createRateLimits(app: FastifyInstance, clock: Clock): Promise<RateLimits> {
  await app.register(rateLimit, { global: false, cache: TRACKED_CALLERS });

  function limit(options: CreateRateLimitOptions): Check {
    const count = app.createRateLimit({ timeWindow: MINUTE, ...options });
    return async (request) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      const message = 'Too many requests. Try again in a minute.';
      throw new Refusal('rate_limited', message, clock.now() + usage.ttl);
    };
  }

  const requests = limit({ max: REQUESTS_PER_IP_A_MINUTE });
  const codes = limit({ max: CODES_PER_IP_A_MINUTE });
  const writes = limit({
    max: WRITES_PER_ACCOUNT_A_MINUTE,
    keyGenerator: ({ session }) => session?.email ?? '',
  });

  return {
    async checkAddress(request) {
      if (isLoopback(request.ip)) return;
      await (request.routeOptions.url === requestCode.path ? codes : requests)(request);
    },
    async checkAccount(request) {
      if (request.method !== 'GET' && request.method !== 'HEAD') await writes(request);
    },
  };
}
