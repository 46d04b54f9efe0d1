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

/** Returns the id of the block that keeps `email` from opening an account, if there is one. */
export async function findAddressBlockId(ctx: Context, email: string): Promise<string | undefined> {
  const block = await ctx.db
    .selectFrom('blockedAddresses')
    .select('id')
    .where('addressHash', '=', getAddressHash(ctx, email))
    // An existing account can still sign in, to read why it is suspended or to delete itself.
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('users').select('users.id').where('email', '=', email))),
    )
    .executeTakeFirst();
  return block?.id;
}

export async function assertCanOpenAccount(ctx: Context, email: string): Promise<void> {
  if (await findAddressBlockId(ctx, email))
    throw createError('FORBIDDEN', t('blocked', { contact: ctx.settings.contactEmail }));
}
