import { chooseRoleSchema, sendCodeSchema, verifyCodeSchema, type Role } from '@portal/domain/auth';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction, type Context } from '../../context';
import { createError } from '../../errors';
import { createKeyedHash } from '../../keyed-hash';
import { createRouter, guestProcedure, sessionProcedure, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { assertCanOpenAccount } from '../trust/blocked-addresses';
import { consumeCode, rememberDevice, sendCode } from './codes';
import { createSession, endSessions } from './sessions';

const t = defineStrings('authRouter', {
  roleIsFixed: 'Your role is already set and cannot be changed',
});

interface Account {
  id: string;
  email: string;
  role: Role | null;
  /** The seeker's or the company's name. Empty until profile setup is done. */
  name: string;
  suspensionReason: string | null;
  isOperator: boolean;
}

async function getAccount(ctx: Context, userId: string): Promise<Account> {
  const user = await ctx.db
    .selectFrom('users')
    .leftJoin('seekerProfiles', 'seekerProfiles.userId', 'users.id')
    .leftJoin('companies', 'companies.ownerUserId', 'users.id')
    .select((eb) => [
      'users.id',
      'users.email',
      'users.role',
      'users.suspensionReason',
      eb.fn.coalesce('fullName', 'companies.name', eb.val('')).as('name'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, isOperator: ctx.settings.operatorEmails.includes(user.email) };
}

export const authRouter = createRouter({
  me: guestProcedure.query(async ({ ctx }) => {
    const viewer = await ctx.getViewer();
    return viewer && getAccount(ctx, viewer.userId);
  }),

  sendCode: guestProcedure.input(validateInput(sendCodeSchema)).mutation(async ({ ctx, input }) => {
    await ctx.rateLimiter.consume(
      'codesPerIpAddress',
      createKeyedHash(ctx, 'ipAddress', ctx.ipAddress),
    );
    await sendCode(ctx, input);
  }),

  verifyCode: guestProcedure
    .input(validateInput(verifyCodeSchema))
    .mutation(async ({ ctx, input }) => {
      await consumeCode(ctx, input, input.code);
      await assertCanOpenAccount(ctx, input.email);
      const user = await ctx.db
        .insertInto('users')
        .values({ email: input.email, createdAt: ctx.clock.now() })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: input.email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      if (input.deviceId) await rememberDevice(ctx, user.id, input.deviceId);
      const token = await createSession(ctx, user.id);
      ctx.setSessionCookie(token);
      return { token, account: await getAccount(ctx, user.id) };
    }),

  chooseRole: userProcedure
    .input(validateInput(chooseRoleSchema))
    .mutation(({ ctx, input: { role } }) =>
      runInTransaction(ctx, async (ctx) => {
        const { userId } = ctx.viewer;
        await ctx.db
          .updateTable('users')
          .set({ role })
          .where('id', '=', userId)
          .where((eb) => eb('role', 'is', null).or('role', '=', role))
          .returning('id')
          .executeTakeFirstOrThrow(() => createError('CONFLICT', t('roleIsFixed')));
        if (role === 'seeker') {
          await ctx.db
            .insertInto('seekerProfiles')
            .values({ userId })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        }
        return getAccount(ctx, userId);
      }),
    ),

  signOut: sessionProcedure.mutation(async ({ ctx }) => {
    await endSessions(ctx, ctx.viewer.userId, ctx.viewer.sessionId);
    ctx.setSessionCookie(null);
  }),

  signOutEverywhere: sessionProcedure.mutation(async ({ ctx }) => {
    await endSessions(ctx, ctx.viewer.userId);
    ctx.setSessionCookie(null);
  }),
});
