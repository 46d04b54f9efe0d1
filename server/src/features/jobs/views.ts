import { getLagosDate } from '@portal/domain/dates';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { createKeyedHash } from '../../keyed-hash';
import type { RequestContext } from '../../trpc';
import { invalidateForUsers } from '../live/events';

const CRAWLER_USER_AGENT = /bot\b\/|crawler|spider|^WhatsApp\/|facebookexternalhit/i;

/** Counts one view a viewer a day. The hash differs by job and day, so it cannot track a person. */
export async function recordJobView(
  ctx: RequestContext,
  jobId: string,
  ownerUserId: string | null,
): Promise<void> {
  if (CRAWLER_USER_AGENT.test(ctx.userAgent)) return;
  const day = getLagosDate(ctx.clock.now());
  const identity = (await ctx.getViewer())?.userId ?? `${ctx.ipAddress}:${ctx.userAgent}`;
  const viewerHash = createKeyedHash(ctx, 'jobView', `${jobId}:${day}:${identity}`).slice(0, 16);
  const newView = await ctx.db
    .insertInto('jobViews')
    .values({ jobId, day, viewerHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('jobId')
    .executeTakeFirst();
  if (newView) await invalidateForUsers(ctx, [ownerUserId], ['jobs.mine']);
}

/** Replaces the views of past days with daily totals. One statement keeps every count exact. */
export async function aggregatePastViews(ctx: Context): Promise<void> {
  await sql`
    with past_views as (
      delete from job_views where day < ${getLagosDate(ctx.clock.now())} returning job_id, day
    )
    insert into job_view_totals (job_id, day, view_count)
    select job_id, day, count(*) from past_views group by job_id, day
    on conflict (job_id, day)
      do update set view_count = job_view_totals.view_count + excluded.view_count`.execute(ctx.db);
}
