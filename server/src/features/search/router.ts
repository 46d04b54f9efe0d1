import { createRouter } from '../../trpc';

export const searchRouter = createRouter({});
