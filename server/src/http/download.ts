import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

/** Marks a response as a private download. `baseName` may be users' text; `extension` may not. */
export function setDownloadHeaders(reply: FastifyReply, baseName: string, extension: string): void {
  reply.header('cache-control', 'private, no-store');
  reply.header(
    'content-disposition',
    createContentDisposition(`${baseName.replace(/[\\/]/g, '-')}.${extension}`),
  );
}
