import type { inferRouterInputs, inferRouterOutputs } from '@trpc/server';
import { applyProcedure } from './features/applications/apply';
import { applicationsRouter } from './features/applications/router';
import { authRouter } from './features/auth/router';
import { companiesRouter } from './features/companies/router';
import { favouritesRouter } from './features/favourites/router';
import { jobsRouter } from './features/jobs/router';
import { noticesRouter } from './features/notices/router';
import { profilesRouter } from './features/profiles/router';
import { resumesRouter } from './features/resumes/router';
import { placesRouter } from './features/places/router';
import { searchRouter } from './features/search/router';
import { alertsRouter } from './features/alerts/router';
import { candidatesRouter } from './features/candidates/router';
import { savedSearchesRouter } from './features/saved-searches/router';
import { messagesRouter } from './features/messages/router';
import { privacyRouter } from './features/privacy/router';
import { prepRouter } from './features/prep/router';
import { deskRouter } from './features/desk/router';
import { accountRouter } from './features/account/router';
import { operatorRouter } from './features/operator/router';
import { trustRouter } from './features/trust/router';
import { verificationRouter } from './features/verification/router';
import { createRouter } from './trpc';

export const appRouter = createRouter({
  account: accountRouter,
  operator: operatorRouter,
  trust: trustRouter,
  verification: verificationRouter,
  applications: applicationsRouter,
  // tRPC reserves the key "apply", so this procedure is registered under its full path.
  'applications.apply': applyProcedure,
  auth: authRouter,
  companies: companiesRouter,
  favourites: favouritesRouter,
  jobs: jobsRouter,
  notices: noticesRouter,
  profiles: profilesRouter,
  resumes: resumesRouter,
  desk: deskRouter,
  prep: prepRouter,
  privacy: privacyRouter,
  messages: messagesRouter,
  savedSearches: savedSearchesRouter,
  candidates: candidatesRouter,
  alerts: alertsRouter,
  search: searchRouter,
  places: placesRouter,
});

export type AppRouter = typeof appRouter;
export type Inputs = inferRouterInputs<AppRouter>;
export type Outputs = inferRouterOutputs<AppRouter>;
