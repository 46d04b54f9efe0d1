import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';
import { applyProcedure } from './features/applications/apply';
import { applicationsRouter } from './features/applications/router';
import { authRouter } from './features/auth/router';
import { companiesRouter } from './features/companies/router';
import { jobsRouter } from './features/jobs/router';
import { noticesRouter } from './features/notices/router';
import { profilesRouter } from './features/profiles/router';
import { resumesRouter } from './features/resumes/router';
import { createRouter } from './trpc';

export const appRouter = createRouter({
  applications: applicationsRouter,
  // tRPC reserves the key "apply", so this procedure is registered under its full path.
  'applications.apply': applyProcedure,
  auth: authRouter,
  companies: companiesRouter,
  jobs: jobsRouter,
  notices: noticesRouter,
  profiles: profilesRouter,
  resumes: resumesRouter,
});

export type AppRouter = typeof appRouter;
export type Inputs = inferRouterInputs<AppRouter>;
export type Outputs = inferRouterOutputs<AppRouter>;
