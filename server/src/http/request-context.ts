import type { CookieSerializeOptions } from '@fastify/cookie';
import { DAY_MS } from '@portal/domain/dates';
import { SIGN_IN_LIMITS } from '@portal/domain/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { findViewer, type Viewer } from '../features/auth/sessions';
import type { RequestContext } from '../trpc';

const SESSION_COOKIE = 'session';

/** Phones send the token as a bearer token; browsers send it as a cookie. */
export async function findRequestViewer(
  ctx: Context,
  request: FastifyRequest,
): Promise<Viewer | null> {
  const token =
    request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? request.cookies[SESSION_COOKIE];
  return token ? findViewer(ctx, token) : null;
}

export function createRequestContext(
  ctx: Context,
  request: FastifyRequest,
  reply: FastifyReply,
): RequestContext {
  let viewer: Promise<Viewer | null> | undefined;
  return {
    ...ctx,
    ipAddress: request.ip,
    userAgent: request.headers['user-agent'] ?? '',
    getViewer: () => (viewer ??= findRequestViewer(ctx, request)),
    setSessionCookie: (token) => {
      const options: CookieSerializeOptions = {
        path: '/',
        httpOnly: true,
        sameSite: 'lax',
        secure: ctx.settings.publicUrl.startsWith('https:'),
        maxAge: token ? (SIGN_IN_LIMITS.sessionLifetimeDays * DAY_MS) / 1_000 : 0,
      };
      reply.setCookie(SESSION_COOKIE, token ?? '', options);
    },
  };
}
