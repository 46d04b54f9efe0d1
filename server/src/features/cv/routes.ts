import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';

export const registerCvRoutes: (app: FastifyInstance, ctx: Context) => void = () => undefined;
