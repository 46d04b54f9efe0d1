import { createRouter } from '../../trpc';

export const messagesRouter = createRouter({});
