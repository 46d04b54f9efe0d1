import { RATE_LIMITS, type RateLimitName } from '@portal/domain/limits';
import { defineStrings } from '@portal/domain/strings';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createError } from './errors';

const t = defineStrings('rateLimits', {
  exceeded_one:
    'You have reached the limit of {{limit}} {{action}} {{period}}. Try again in a minute',
  exceeded_other:
    'You have reached the limit of {{limit}} {{action}} {{period}}. Try again in {{count}} minutes',
  minute: 'a minute',
  hour: 'an hour',
  day: 'a day',
  codesPerIpAddress: 'codes from this network',
  applications: 'applications',
  publishedJobs: 'published jobs',
  uploads: 'uploads',
  exports: 'downloads',
  reports: 'reports',
  messages: 'messages',
  outreachThreads: 'new conversations',
  verifiedOutreachThreads: 'new conversations',
  openedResumes: 'opened resumes',
  verifiedOpenedResumes: 'opened resumes',
});

const PERIOD_SECONDS = { minute: 60, hour: 3_600, day: 86_400 };

export interface RateLimiter {
  /**
   * Counts one action by `subject`, or throws TOO_MANY_REQUESTS. It takes its own connection from
   * the pool, so call it before opening a transaction.
   */
  consume: (name: RateLimitName, subject: string) => Promise<void>;
}

export function createRateLimiter(pool: Pool): RateLimiter {
  return {
    async consume(name, subject) {
      const { count: limit, period } = RATE_LIMITS[name];
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: limit,
        duration: PERIOD_SECONDS[period],
      });
      try {
        await limiter.consume(subject);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const count = Math.ceil(rejection.msBeforeNext / 60_000);
        throw createError(
          'TOO_MANY_REQUESTS',
          t('exceeded', { limit, action: t(name), period: t(period), count }),
        );
      }
    },
  };
}
