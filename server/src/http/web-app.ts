import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { isAssetPath, isServerPath, SHELL_PATH } from '@portal/domain/server-paths';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from '../errors';
import { StartupError } from '../settings';

const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;

/** The file in the web build that lists the paths which the light pages prefetch. */
export const PREFETCH_LIST_FILE_NAME = 'prefetch.json';

declare module 'fastify' {
  interface FastifyInstance {
    /** The files that the web app needs to start. Undefined if this server does not serve it. */
    prefetchPaths?: string[];
  }
}

/** Serves the exported web app. Every path that is not a route or a file gets the app's shell. */
export async function serveWebApp(app: FastifyInstance, directory: string): Promise<void> {
  if (!existsSync(directory))
    throw new StartupError('The web app is not built. Run "npm run build" first.');

  const prefetchList = await readFile(path.join(directory, PREFETCH_LIST_FILE_NAME), 'utf8');
  app.decorate('prefetchPaths', JSON.parse(prefetchList) as string[]);

  await app.register(fastifyStatic, {
    root: directory,
    index: false,
    wildcard: false,
    preCompressed: true,
    acceptRanges: false,
    lastModified: false,
    cacheControl: false,
    setHeaders: (reply, filePath) => {
      const isImmutable = CONTENT_HASH.test(path.basename(filePath));
      // The policy applies to documents and workers, so on a chunk it only costs bytes.
      if (isImmutable) reply.removeHeader('content-security-policy');
      reply.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) && !isServerPath(pathname) && !isAssetPath(pathname);
    if (!isScreen) throw createNotFoundError('address');
    return reply.sendFile(SHELL_PATH);
  });
}
