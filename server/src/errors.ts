import type { FieldErrors } from '@portal/domain/fields';
import { defineStrings } from '@portal/domain/strings';
import { TRPCError, type TRPC_ERROR_CODE_KEY } from '@trpc/server';

const t = defineStrings('errors', {
  internal: 'Something went wrong on our side. Please try again',
  notFound: 'We could not find this {{entity}}. It may have been removed',
});

/** A refusal with a message for each field, which forms show beside the fields. */
export class FieldValidationError extends TRPCError {
  constructor(readonly fieldErrors: FieldErrors) {
    const details = Object.entries(fieldErrors).map(([path, message]) => `${path}: ${message}`);
    super({ code: 'BAD_REQUEST', message: details.join('; ') });
  }
}

/** tRPC wraps an error that an input parser throws, so the cause is searched too. */
export function findFieldErrors(error: Error): FieldErrors | undefined {
  return [error, error.cause].find((candidate) => candidate instanceof FieldValidationError)
    ?.fieldErrors;
}

/** Creates a refusal. Users see `message`; clients branch on `code`. */
export function createError(code: TRPC_ERROR_CODE_KEY, message: string): TRPCError {
  return new TRPCError({ code, message });
}

/** A row that belongs to someone else gets this error too, so that ids reveal nothing. */
export function createNotFoundError(entity: string): TRPCError {
  return createError('NOT_FOUND', t('notFound', { entity }));
}

/** Replaces the message of an unexpected error, which could expose internals. */
export function getInternalErrorMessage(): string {
  return t('internal');
}
