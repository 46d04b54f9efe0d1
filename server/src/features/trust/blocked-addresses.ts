import { defineStrings } from '@portal/domain/strings';
import type { Context } from '../../context';
import { createError } from '../../errors';
import { createKeyedHash } from '../../keyed-hash';

const t = defineStrings('blockedAddresses', {
  blocked: 'This address was suspended and cannot open an account. Write to {{contact}} to appeal',
});

/** Gives the same hash to the aliases of one mailbox: "+tag" suffixes, and Gmail's ignored dots. */
export function getAddressHash(ctx: Context, email: string): string {
  const [localPart = '', domain] = email.replace(/@googlemail\.com$/, '@gmail.com').split('@');
  const mailbox = localPart.replace(/\+.*/, '');
  return createKeyedHash(
    ctx,
    'address',
    `${domain === 'gmail.com' ? mailbox.replaceAll('.', '') : mailbox}@${domain}`,
  );
}

export async function setAddressBlocked(
  ctx: Context,
  addressHash: string,
  isBlocked: boolean,
): Promise<void> {
  if (isBlocked)
    await ctx.db
      .insertInto('blockedAddresses')
      .values({ addressHash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  else await ctx.db.deleteFrom('blockedAddresses').where('addressHash', '=', addressHash).execute();
}

/** An existing account can still sign in, to read why it is suspended or to delete itself. */
export async function assertCanOpenAccount(ctx: Context, email: string): Promise<void> {
  const block = await ctx.db
    .selectFrom('blockedAddresses')
    .select('addressHash')
    .where('addressHash', '=', getAddressHash(ctx, email))
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('users').select('id').where('email', '=', email))),
    )
    .executeTakeFirst();
  if (block) throw createError('FORBIDDEN', t('blocked', { contact: ctx.settings.contactEmail }));
}
