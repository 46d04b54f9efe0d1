import { createRouter } from '../../trpc';

export const deskRouter = createRouter({});
