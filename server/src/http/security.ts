import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createError } from '../errors';
import type { Settings } from '../settings';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** For a route that its URL authorises, with no use of the session cookie. */
    allowsCrossSiteRequests?: boolean;
  }
}

// These headers govern only documents, and would add a quarter to the bytes of a feed page.
const DOCUMENT_HEADERS = [
  'content-security-policy',
  'cross-origin-opener-policy',
  'referrer-policy',
  'x-frame-options',
];
const NON_DOCUMENT_TYPE = /json|javascript|webp/;

/** Browsers send Origin with every write and WebSocket upgrade. Phones and scripts need not. */
function isCrossSiteRequest(request: FastifyRequest, publicUrl: string): boolean {
  const { origin, host } = request.headers;
  return origin !== undefined && origin !== publicUrl && URL.parse(origin)?.host !== host;
}

export async function registerSecurity(app: FastifyInstance, settings: Settings): Promise<void> {
  const isHttps = settings.publicUrl.startsWith('https:');
  const tileOrigin = settings.mapTileUrl.split('/', 3).join('/').replace('{s}', '*');

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web and the light pages use inline styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', tileOrigin],
        connectSrc: ["'self'", settings.publicUrl.replace(/^http/, 'ws')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // OpenStreetMap's tile usage policy requires a Referer header.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    strictTransportSecurity: isHttps,
    crossOriginOpenerPolicy: isHttps,
    // Current browsers ignore these headers or default to them, and each costs bytes on every response.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (NON_DOCUMENT_TYPE.test(String(reply.getHeader('content-type')))) {
      for (const name of DOCUMENT_HEADERS) reply.raw.removeHeader(name);
    }
    done();
  });

  app.addHook('preValidation', (request, _reply, done) => {
    const isRefused =
      !request.routeOptions.config.allowsCrossSiteRequests &&
      isCrossSiteRequest(request, settings.publicUrl);
    done(
      isRefused ? createError('FORBIDDEN', 'Requests from other sites are not allowed') : undefined,
    );
  });
}
