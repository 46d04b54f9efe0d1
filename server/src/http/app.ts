import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { LIMITS } from '@portal/domain/limits';
import { fastifyTRPCPlugin, type FastifyTRPCPluginOptions } from '@trpc/server/adapters/fastify';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { appRouter, type AppRouter } from '../router';
import { registerRoutes } from '../routes';
import { registerCompression } from './compression';
import { handleHttpError } from './error-handler';
import { registerObservability } from './observability';
import { createRequestContext } from './request-context';
import { registerSecurity } from './security';

export async function createHttpApp(ctx: Context): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: ctx.logger,
    // The default request log includes the URL, whose query string holds users' text.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    trustProxy: ctx.settings.trustedProxies.length > 0 && ctx.settings.trustedProxies,
    // A tRPC batch lists its procedures in one path parameter.
    routerOptions: { maxParamLength: 2_000 },
  });
  app.setErrorHandler(handleHttpError);
  // A keep-alive connection whose request ends during shutdown would hold the server open.
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });

  registerObservability(app, ctx);
  await registerCompression(app);
  await registerSecurity(app, ctx.settings);
  await app.register(cookie);
  await app.register(formBody);
  await app.register(multipart, { limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 4 } });
  await app.register(websocket, { options: { maxPayload: 1_024 } });

  await app.register(fastifyTRPCPlugin, {
    prefix: '/api/trpc',
    trpcOptions: {
      router: appRouter,
      maxBatchSize: LIMITS.batchCallCount,
      createContext: ({ req, res }) => createRequestContext(ctx, req, res),
      responseMeta: () => ({ headers: { 'cache-control': 'no-store' } }),
      onError: ({ error, path }) => {
        if (error.code === 'INTERNAL_SERVER_ERROR')
          ctx.logger.error({ err: error.cause ?? error, procedure: path }, 'procedure failed');
      },
    },
  } satisfies FastifyTRPCPluginOptions<AppRouter>);
  await registerRoutes(app, ctx);

  return app;
}
