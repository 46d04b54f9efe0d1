import type { Role } from '@portal/domain/auth';
import { defineStrings } from '@portal/domain/strings';
import { initTRPC } from '@trpc/server';
import type { Context } from './context';
import { createError, findFieldErrors, getInternalErrorMessage } from './errors';
import type { Viewer } from './features/auth/sessions';

const t = defineStrings('permissions', {
  signIn: 'Sign in to continue',
  suspended: 'Your account is suspended: {{reason}}',
  seeker: 'You do not have permission to do this. It is for job seekers only',
  employer: 'You do not have permission to do this. It is for employers only',
  operator: 'You do not have permission to do this. It is for operators only',
  company: 'Set up your company first',
});

export interface RequestContext extends Context {
  ipAddress: string;
  userAgent: string;
  /** Loads the signed-in user once a request. A procedure that needs no user skips that query. */
  getViewer: () => Promise<Viewer | null>;
  /** Sets the browser's session cookie, or clears it when `token` is null. */
  setSessionCookie: (token: string | null) => void;
}

const trpc = initTRPC.context<RequestContext>().create({
  isDev: false,
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    message: error.code === 'INTERNAL_SERVER_ERROR' ? getInternalErrorMessage() : shape.message,
    data: {
      ...shape.data,
      fieldErrors: findFieldErrors(error),
    },
  }),
});

/** Returns `viewer`, suspended or not, or throws if nobody is signed in. */
export function requireSession(viewer: Viewer | null): Viewer {
  if (!viewer) throw createError('UNAUTHORIZED', t('signIn'));
  return viewer;
}

/** Returns the signed-in viewer, or throws if it is suspended or lacks the given `role`. */
export function requireViewer(candidate: Viewer | null, role?: Role): Viewer {
  const viewer = requireSession(candidate);
  if (viewer.suspensionReason !== null)
    throw createError('FORBIDDEN', t('suspended', { reason: viewer.suspensionReason }));
  if (role && viewer.role !== role) throw createError('FORBIDDEN', t(role));
  return viewer;
}

export const createRouter = trpc.router;

export const guestProcedure = trpc.procedure;

/** For what a suspended user may still do, such as signing out or deleting the account. */
export const sessionProcedure = guestProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { viewer: requireSession(await ctx.getViewer()) } }),
);

export const userProcedure = guestProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { viewer: requireViewer(await ctx.getViewer()) } }),
);

export const seekerProcedure = guestProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { viewer: requireViewer(await ctx.getViewer(), 'seeker') } }),
);

export const employerProcedure = guestProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { viewer: requireViewer(await ctx.getViewer(), 'employer') } }),
);

/** For an employer who has set up a company. */
export const companyProcedure = employerProcedure.use(({ ctx, next }) => {
  if (!ctx.viewer.companyId) throw createError('PRECONDITION_FAILED', t('company'));
  return next({ ctx: { companyId: ctx.viewer.companyId } });
});

export const operatorProcedure = userProcedure.use(({ ctx, next }) => {
  if (!ctx.viewer.isOperator) throw createError('FORBIDDEN', t('operator'));
  return next();
});
