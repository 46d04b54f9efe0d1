import { createRouter } from '../../trpc';

export const alertsRouter = createRouter({});
