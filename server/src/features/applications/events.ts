import { ACTIVE_STAGES } from '@portal/domain/applications';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import type { ApplicationEventType } from '../../db/types';
import { invalidateForUsers } from '../live/events';

/** Adds an event to the timeline of each of `applications`. */
export async function recordEvents(
  ctx: Context,
  type: ApplicationEventType,
  applications: { id: string; message?: string | null }[],
): Promise<void> {
  const ids = applications.map(({ id }) => id);
  const messages = applications.map(({ message }) => message ?? null);
  await sql`
    insert into application_events (application_id, message, type, created_at)
    select *, ${type}, ${ctx.clock.now()}
    from unnest(${ids}::bigint[], ${messages}::text[])`.execute(ctx.db);
}

/** Adds an event to the timeline of every active application to `jobIds`. */
export async function recordJobEvents(
  ctx: Context,
  type: 'job_closed' | 'job_reopened',
  jobIds: string[],
): Promise<void> {
  const applications = await ctx.db
    .selectFrom('applications')
    .select(['id', 'seekerId'])
    .where(isAnyOf('jobId', jobIds))
    .where('stage', 'in', ACTIVE_STAGES)
    .execute();
  await recordEvents(ctx, type, applications);
  const seekerIds = applications.map(({ seekerId }) => seekerId);
  await invalidateForUsers(ctx, seekerIds, ['applications', 'jobs.get']);
}
