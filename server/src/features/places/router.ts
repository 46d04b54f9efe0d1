import { createRouter } from '../../trpc';

export const placesRouter = createRouter({});
