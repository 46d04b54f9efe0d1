import type { OptionalCategory } from '@portal/domain/notices';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { NoticeChannel } from '../../db/types';
import { invalidateForUsers } from '../live/events';

interface Preference {
  userId: string;
  category: OptionalCategory;
  channel: NoticeChannel;
  isEnabled: boolean;
}

/**
 * The condition on `notices` for sending on `channel`: not about a message already read, not
 * quoting a user who has since been suspended, and not muted.
 */
export function shouldDeliverOn(channel: NoticeChannel): RawBuilder<boolean> {
  return sql`(notices.category <> 'messages' or notices.read_at is null)
    and not exists (select from users quoted
      where quoted.id = notices.about_user_id and quoted.suspension_reason is not null)
    and not exists (select from muted_notices muted
      where muted.user_id = notices.user_id and muted.category = notices.category
        and muted.channel = ${channel})`;
}

export async function setPreference(
  ctx: Context,
  { isEnabled, ...key }: Preference,
): Promise<void> {
  if (isEnabled)
    await ctx.db
      .deleteFrom('mutedNotices')
      .where((eb) => eb.and(key))
      .execute();
  else
    await ctx.db
      .insertInto('mutedNotices')
      .values(key)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  await invalidateForUsers(ctx, [key.userId], ['notices.muted']);
}
