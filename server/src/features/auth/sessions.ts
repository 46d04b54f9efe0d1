import type { Role } from '@portal/domain/auth';
import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import { SIGN_IN_LIMITS } from '@portal/domain/limits';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../context';
import { PREPARED } from '../../db/prepared-statements';
import { disconnectClients } from '../live/events';

export interface Viewer {
  sessionId: string;
  userId: string;
  email: string;
  role: Role | null;
  companyId: string | null;
  suspensionReason: string | null;
  isOperator: boolean;
}

export type ViewerContext = Context & { viewer: Viewer };
export type CompanyContext = Context & { companyId: string };

/** Creates a session and returns its signed token. */
export async function createSession(ctx: Context, userId: string): Promise<string> {
  const expiresAt = addMilliseconds(ctx.clock.now(), SIGN_IN_LIMITS.sessionLifetimeDays * DAY_MS);
  const session = await ctx.db
    .insertInto('sessions')
    .values({ userId, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(session.id)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(ctx.settings.sessionSecret));
}

/** Returns the user of `token`, or null if it is forged or expired or its session has ended. */
export async function findViewer(ctx: Context, token: string): Promise<Viewer | null> {
  const verified = await jwtVerify(token, Buffer.from(ctx.settings.sessionSecret), {
    algorithms: ['HS256'],
    currentDate: ctx.clock.now(),
  }).catch(() => null);
  if (!verified?.payload.jti) return null;

  const user = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('companies', 'companies.ownerUserId', 'users.id')
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'users.email',
      'users.role',
      'users.suspensionReason',
      'companies.id as companyId',
    ])
    .where('sessions.id', '=', verified.payload.jti)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return user ? { ...user, isOperator: ctx.settings.operatorEmails.includes(user.email) } : null;
}

/** Ends one session, or all of the user's sessions if `sessionId` is omitted. */
export async function endSessions(ctx: Context, userId: string, sessionId?: string): Promise<void> {
  const userSessions = ctx.db.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? userSessions.where('id', '=', sessionId) : userSessions).execute();
  await disconnectClients(ctx, userId, sessionId);
}
