import type { TRPCError } from '@trpc/server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { reportHttpError } from './report-error';

/** Answers a failed request outside tRPC with its status and `{message}`. */
export function handleHttpError(
  error: FastifyError | TRPCError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, message } = reportHttpError(error, request);
  return reply
    .code(statusCode)
    .type('application/json')
    .header('cache-control', 'no-store')
    .removeHeader('content-disposition')
    .send({ message });
}
