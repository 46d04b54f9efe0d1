import { createRouter } from '../../trpc';

export const candidatesRouter = createRouter({});
