import { TRPCError } from '@trpc/server';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { getInternalErrorMessage } from '../errors';

/** Answers a failed request outside tRPC with its status and `{message}`. */
export function handleHttpError(
  error: FastifyError | TRPCError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode =
    error instanceof TRPCError ? getHTTPStatusCodeFromError(error) : (error.statusCode ?? 500);
  if (statusCode === 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return reply
    .code(statusCode)
    .type('application/json')
    .header('cache-control', 'no-store')
    .removeHeader('content-disposition')
    .send({ message: statusCode === 500 ? getInternalErrorMessage() : error.message });
}
