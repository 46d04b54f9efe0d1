import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** Up to this size, one synchronous call costs less than a stream and the thread pool. */
const MAX_SYNCHRONOUS_BYTES = 64 * 1024;

export async function registerCompression(app: FastifyInstance): Promise<void> {
  // tRPC replies with a stream, which would be compressed as one, however short it is.
  app.addHook('onSend', async (_request, reply, payload) => {
    if (!(payload instanceof Response)) return payload;
    reply.code(payload.status).headers(Object.fromEntries(payload.headers));
    return payload.text();
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    // On a feed page, quality 5 takes the time of the default, 4, and sends 6% fewer bytes.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } },
    syncThreshold: MAX_SYNCHRONOUS_BYTES,
    globalDecompression: false,
  });
}
