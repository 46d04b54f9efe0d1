import type { Context } from '../../context';
import { invalidateForUsers } from '../live/events';

/** Call in the transaction of every write to a seeker's profile or resumes. */
export async function publishSeekerChange(
  ctx: Context,
  seekerId: string,
  topics: string[],
): Promise<void> {
  await invalidateForUsers(ctx, [seekerId], ['profiles', ...topics]);
}
