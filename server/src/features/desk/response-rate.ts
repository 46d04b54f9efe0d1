import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import { RESPONSE_RATE_RULES } from '@portal/domain/response-rate';
import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { runInTransaction, type Context } from '../../context';
import type { DB } from '../../db/types';
import type { Task } from '../../task-queue';

/** A column of `companies`. Null until the company has enough applications old enough to count. */
export const responseRateColumn = jsonObjectFrom(
  expressionBuilder<DB, 'companies'>()
    .selectFrom('responseRates')
    .select(['answeredPercent', 'medianDays'])
    .whereRef('responseRates.companyId', '=', 'companies.id'),
).as('responseRate');

async function replaceResponseRates(ctx: Context): Promise<void> {
  const { minApplicationCount, minAgeDays, maxAgeDays } = RESPONSE_RATE_RULES;
  const now = ctx.clock.now();
  await ctx.db.deleteFrom('responseRates').execute();
  // An application that the seeker withdrew or deleted before its answer does not count.
  await sql`
    insert into response_rates (company_id, answered_percent, median_days)
    select
      jobs.company_id,
      100 * count(answered_at) / count(*),
      percentile_disc(0.5) within group (
        order by greatest(1, ceil(extract(epoch from answered_at - applications.created_at) / 86400))
      ) filter (where answered_at is not null)
    from applications
    join jobs on jobs.id = applications.job_id
    where applications.created_at between ${addMilliseconds(now, -maxAgeDays * DAY_MS)}
        and ${addMilliseconds(now, -minAgeDays * DAY_MS)}
      and (answered_at is not null or (stage <> 'withdrawn' and seeker_id is not null))
    group by jobs.company_id
    having count(*) >= ${minApplicationCount}`.execute(ctx.db);
}

export const refreshResponseRatesTask: Task = {
  name: 'refresh-response-rates',
  cron: '20 * * * *',
  run: (ctx) => runInTransaction(ctx, replaceResponseRates),
};
