import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/domain/dates';
import { SIGN_IN_LIMITS } from '@portal/domain/limits';
import { defineStrings } from '@portal/domain/strings';
import { sql } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import { createError, FieldValidationError } from '../../errors';
import { createKeyedHash } from '../../keyed-hash';
import { renderMail } from '../../mail-template';

const t = defineStrings('signInCodes', {
  subject: '{{code}} is your sign-in code',
  body: 'Enter this code in the app within {{minutes}} minutes. Never share it: we will not ask you for it.',
  footer: 'If you did not ask for a code, you can ignore this e-mail.',
  sendFailed: "Couldn't send code, try again",
  hourlyLimit: 'Too many codes were sent to this address. Try again in an hour',
  dailyLimit: 'Too many codes were sent to this address. Try again tomorrow',
  wrongCode: 'That code is not right. Check the latest e-mail from us',
  expiredCode: 'That code no longer works. Ask for a new one',
});

interface CodeRecipient {
  email: string;
  deviceId?: string;
}

export async function rememberDevice(
  ctx: Context,
  userId: string,
  deviceId: string,
): Promise<void> {
  await ctx.db
    .insertInto('knownDevices')
    .values({ userId, deviceHash: createKeyedHash(ctx, 'device', deviceId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Returns the hash of a device that has signed in to `email` before, or '' for any other device.
 * Codes are scoped to this value, so that a stranger cannot use up the owner's codes or attempts.
 */
async function getKnownDeviceHash(
  ctx: Context,
  { email, deviceId }: CodeRecipient,
): Promise<string> {
  if (!deviceId) return '';
  const device = await ctx.db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('deviceHash')
    .where('users.email', '=', email)
    .where('deviceHash', '=', createKeyedHash(ctx, 'device', deviceId))
    .executeTakeFirst();
  return device?.deviceHash ?? '';
}

/** Stores the hash of `code` and returns its id, or throws if the allowance is used up. */
async function storeCode(ctx: Context, recipient: CodeRecipient, code: string): Promise<string> {
  const { email } = recipient;
  const now = ctx.clock.now();
  await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(ctx.db);

  const deviceHash = await getKnownDeviceHash(ctx, recipient);
  const lastDayCodes = await ctx.db
    .selectFrom('signInCodes')
    .select('createdAt')
    .where((eb) => eb.and({ email, deviceHash }))
    .where('createdAt', '>', addMilliseconds(now, -DAY_MS))
    .execute();
  const lastHourCodes = lastDayCodes.filter(
    ({ createdAt }) => createdAt > addMilliseconds(now, -HOUR_MS),
  );
  if (lastDayCodes.length >= SIGN_IN_LIMITS.unusedCodesPerDay)
    throw createError('TOO_MANY_REQUESTS', t('dailyLimit'));
  if (lastHourCodes.length >= SIGN_IN_LIMITS.unusedCodesPerHour)
    throw createError('TOO_MANY_REQUESTS', t('hourlyLimit'));

  await ctx.db
    .updateTable('signInCodes')
    .set({ attemptCount: SIGN_IN_LIMITS.attemptsPerCode })
    .where('email', '=', email)
    .where('deviceHash', 'in', ['', deviceHash])
    .execute();
  const { id } = await ctx.db
    .insertInto('signInCodes')
    .values({
      email,
      deviceHash,
      codeHash: createKeyedHash(ctx, 'code', `${email}:${code}`),
      createdAt: now,
      expiresAt: addMilliseconds(now, SIGN_IN_LIMITS.codeLifetimeMinutes * MINUTE_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function sendCode(ctx: Context, recipient: CodeRecipient): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeId = await runInTransaction(ctx, (ctx) => storeCode(ctx, recipient, code));
  const mail = renderMail({
    subject: t('subject', { code }),
    body: t('body', { minutes: SIGN_IN_LIMITS.codeLifetimeMinutes }),
    footer: t('footer'),
  });
  try {
    await ctx.mailer.sendImmediately({ ...mail, to: recipient.email });
  } catch (error) {
    ctx.logger.warn({ err: error }, 'sign-in mail failed');
    // A code that was not sent does not count against the allowance.
    await ctx.db
      .deleteFrom('signInCodes')
      .where('id', '=', codeId)
      .where('attemptCount', '=', 0)
      .execute();
    throw createError('SERVICE_UNAVAILABLE', t('sendFailed'));
  }
}

/** Uses up `code`, or throws. Call it outside a transaction, so that a wrong attempt is committed. */
export async function consumeCode(
  ctx: Context,
  recipient: CodeRecipient,
  code: string,
): Promise<void> {
  const { email } = recipient;
  const deviceHash = await getKnownDeviceHash(ctx, recipient);
  // One statement counts the attempt and reads the hash, so parallel guesses cannot exceed the limit.
  const stored = await ctx.db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where((eb) => eb.and({ email, deviceHash }))
    .where('expiresAt', '>', ctx.clock.now())
    .where('attemptCount', '<', SIGN_IN_LIMITS.attemptsPerCode)
    .returning(['id', 'codeHash'])
    .executeTakeFirst();
  if (!stored) throw new FieldValidationError({ code: t('expiredCode') });
  if (stored.codeHash !== createKeyedHash(ctx, 'code', `${email}:${code}`)) {
    throw new FieldValidationError({ code: t('wrongCode') });
  }
  await ctx.db
    .deleteFrom('signInCodes')
    .where('id', '=', stored.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new FieldValidationError({ code: t('expiredCode') }));
}
