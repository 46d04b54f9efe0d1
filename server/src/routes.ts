import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import { registerAccountExportRoute } from './features/account/export';
import { certificatePolicy } from './features/verification/certificate';
import { logoPolicy } from './features/companies/logo';
import { registerFileRoutes } from './features/files/routes';
import { registerLiveRoute } from './features/live/route';
import { registerUnsubscribeRoute } from './features/notices/unsubscribe';
import { resumePdfPolicy } from './features/resumes/pdf';
import { registerHealthRoute } from './http/health';
import { registerPageRoutes } from './pages/routes';
import { registerCvRoutes } from './features/cv/routes';
import { registerDeskRoutes } from './features/desk/routes';

/** Registers the HTTP routes that are not tRPC procedures. */
export async function registerRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  const liveListener = await registerLiveRoute(app, ctx);
  registerHealthRoute(app, ctx, liveListener);
  registerUnsubscribeRoute(app, ctx);
  registerAccountExportRoute(app, ctx);
  registerFileRoutes(app, ctx, certificatePolicy);
  registerFileRoutes(app, ctx, logoPolicy);
  registerFileRoutes(app, ctx, resumePdfPolicy);
  registerDeskRoutes(app, ctx);
  registerCvRoutes(app, ctx);
  registerPageRoutes(app, ctx);
}
