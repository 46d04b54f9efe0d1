import type { FieldErrors } from '@portal/domain/fields';
import { defineStrings } from '@portal/domain/strings';
import type { AppRouter } from '@portal/server/router';
import { isTRPCClientError } from '@trpc/client';
import type { TRPC_ERROR_CODE_KEY } from '@trpc/server';

const t = defineStrings('app/errors', {
  network: 'We could not reach the server. Check your connection and try again',
});

/** A refusal from outside tRPC, such as an upload's. Users see its message. */
export class RefusalError extends Error {}

/** Converts the `{message}` body of a failed response. A proxy's error page has no such body. */
export function createResponseError(body: unknown): Error {
  const message = (body as { message?: unknown } | null)?.message;
  return typeof message === 'string'
    ? new RefusalError(message)
    : new Error('Response has no error message');
}

/** Returns the server's error code, or undefined if the server did not answer. */
export function getErrorCode(error: unknown): TRPC_ERROR_CODE_KEY | undefined {
  return isTRPCClientError<AppRouter>(error) ? error.data?.code : undefined;
}

/** Returns whether the server said that the data is gone or forbidden. */
export function isAccessLost(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'NOT_FOUND' || code === 'FORBIDDEN';
}

export function getFieldErrors(error: unknown): FieldErrors {
  return (isTRPCClientError<AppRouter>(error) && error.data?.fieldErrors) || {};
}

export function getErrorMessage(error: unknown): string {
  const isRefusal = error instanceof RefusalError || getErrorCode(error) !== undefined;
  return isRefusal
    ? (Object.values(getFieldErrors(error))[0] ?? (error as Error).message)
    : t('network');
}
