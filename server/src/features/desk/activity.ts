import { getLagosDate } from '@portal/domain/dates';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { JobRow } from '../jobs/queries';

const MAX_DAY_COUNT = 30;

interface ActivityDay {
  day: string;
  viewCount: number;
  applicationCount: number;
}

/** Returns one row for each of the job's latest days. A closed job's days end at its last application. */
export async function listDailyActivity(
  ctx: Context,
  job: Pick<JobRow, 'id' | 'status' | 'publishedAt'>,
): Promise<ActivityDay[]> {
  const today = getLagosDate(ctx.clock.now());
  const publishedDay = job.publishedAt ? getLagosDate(job.publishedAt) : today;
  const { rows } = await sql<ActivityDay>`
    with
      daily_views as (
        select day, sum(view_count) as count
        from job_view_counts where job_id = ${job.id} group by day
      ),
      daily_applications as (
        select (created_at at time zone 'Africa/Lagos')::date as day, count(*)
        from applications where job_id = ${job.id} group by day
      ),
      period as (
        select coalesce(max(day) filter (where ${job.status === 'closed'}), ${today}) as last_day
        from daily_applications
      ),
      days as (
        select last_day - day_offset as day
        from period, generate_series(0, ${sql.lit(MAX_DAY_COUNT - 1)}) as day_offset
      )
    select
      day,
      coalesce(daily_views.count, 0)::integer as view_count,
      coalesce(daily_applications.count, 0)::integer as application_count
    from days
    left join daily_views using (day)
    left join daily_applications using (day)
    where day >= ${publishedDay}
    order by day`.execute(ctx.db);
  return rows;
}
