import { createRouter } from '../../trpc';

export const privacyRouter = createRouter({});
