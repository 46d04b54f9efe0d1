import { PAGES_ROOT, parsePagePath } from '@portal/domain/page-paths';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { createNotFoundError } from '../errors';
import { registerAppLinkRoutes } from '../features/sharing/app-links';
import { registerSitemapRoutes } from '../features/sharing/sitemap';
import { reportHttpError } from '../http/report-error';
import { createRequestContext, findRequestViewer } from '../http/request-context';
import type { RequestContext } from '../trpc';
import { loadCompanyPage } from './company-page';
import { renderDocument, type LightPage } from './document';
import { createErrorPage } from './error-page';
import { loadHomePage } from './home-page';
import { loadJobPage } from './job-page';
import { loadListPage } from './list-page';

function loadPage(ctx: RequestContext, { pathname, searchParams }: URL): Promise<LightPage> {
  const address = parsePagePath(pathname);
  if (!address) throw createNotFoundError('page');
  // A form submits its empty fields too.
  const query = Object.fromEntries([...searchParams].filter(([, value]) => value !== ''));
  switch (address.type) {
    case 'job':
      return loadJobPage(ctx, address.id);
    case 'company':
      return loadCompanyPage(ctx, address.id, query);
    case 'list':
      return loadListPage(ctx, { ...address.filter, ...query });
  }
}

export function registerPageRoutes(app: FastifyInstance, ctx: Context): void {
  const { publicUrl } = ctx.settings;

  function sendPage(reply: FastifyReply, page: LightPage): FastifyReply {
    const isSavingData = reply.request.headers['save-data'] === 'on';
    const prefetchPaths = isSavingData ? [] : (app.prefetchPaths ?? []);
    return reply
      .type('text/html; charset=utf-8')
      .headers({ 'cache-control': 'no-cache', vary: 'save-data' })
      .send(renderDocument(page, publicUrl, prefetchPaths));
  }

  function errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const { statusCode, message } = reportHttpError(error, request);
    sendPage(reply.code(statusCode), createErrorPage(statusCode, message));
  }

  app.get('/', { errorHandler }, async (request, reply) => {
    if (await findRequestViewer(ctx, request)) return reply.redirect('/start');
    return sendPage(reply, await loadHomePage(ctx));
  });

  for (const route of [PAGES_ROOT, `${PAGES_ROOT}/*`]) {
    app.get(route, { errorHandler }, async (request, reply) => {
      const url = new URL(request.url, publicUrl);
      const page = await loadPage(createRequestContext(ctx, request, reply), url);
      // The search form submits to PAGES_ROOT, where a redirect would add a round trip.
      if (!page.path || [page.path, PAGES_ROOT].includes(url.pathname))
        return sendPage(reply, page);
      // A title can change back, so a browser that cached this redirect could loop.
      return reply.header('cache-control', 'no-cache').redirect(page.path + url.search, 301);
    });
  }

  registerSitemapRoutes(app, ctx);
  registerAppLinkRoutes(app, ctx.settings);
}
