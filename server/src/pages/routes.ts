import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export const registerPageRoutes: (app: FastifyInstance, ctx: Context) => void = () => undefined;
