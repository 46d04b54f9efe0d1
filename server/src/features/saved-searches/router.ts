import { createRouter } from '../../trpc';

export const savedSearchesRouter = createRouter({});
