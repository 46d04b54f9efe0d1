import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';

export const registerDeskRoutes: (app: FastifyInstance, ctx: Context) => void = () => undefined;
