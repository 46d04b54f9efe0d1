import { createRouter } from '../../trpc';

export const prepRouter = createRouter({});
