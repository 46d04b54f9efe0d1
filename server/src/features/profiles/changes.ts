import type { Context } from '../../context';
import { indexSeekers } from '../candidates/index-seekers';
import { invalidateForUsers } from '../live/events';

/** Call in the transaction of every write to a seeker's profile or resumes. */
export async function publishSeekerChange(
  ctx: Context,
  seekerId: string,
  topics: string[],
): Promise<void> {
  await indexSeekers(ctx, [seekerId]);
  await invalidateForUsers(
    ctx,
    [seekerId],
    ['profiles', 'privacy.status', 'alerts.forYou', ...topics],
  );
}
