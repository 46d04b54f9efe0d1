import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { invalidateForUsers } from '../live/events';

/** Refreshes the screens of the seekers who saved any of `jobIds`. */
export async function invalidateFavourites(ctx: Context, jobIds: string[]): Promise<void> {
  const favourites = await ctx.db
    .selectFrom('favourites')
    .select('seekerId')
    .where(isAnyOf('jobId', jobIds))
    .execute();
  await invalidateForUsers(
    ctx,
    favourites.map(({ seekerId }) => seekerId),
    ['favourites.list', 'jobs.get'],
  );
}
