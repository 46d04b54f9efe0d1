import { TRPCError } from '@trpc/server';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { FastifyError, FastifyRequest } from 'fastify';
import { getInternalErrorMessage } from '../errors';

/** Logs `error` if it is unexpected, and returns the status and the message that clients may see. */
export function reportHttpError(
  error: FastifyError | TRPCError,
  request: FastifyRequest,
): { statusCode: number; message: string } {
  const statusCode =
    error instanceof TRPCError ? getHTTPStatusCodeFromError(error) : (error.statusCode ?? 500);
  if (statusCode !== 500) return { statusCode, message: error.message };
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return { statusCode, message: getInternalErrorMessage() };
}
