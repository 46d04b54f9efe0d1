import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream } from 'pino';

/**
 * Keeps an error's type, code and stack frames. Messages from PostgreSQL and SMTP servers quote
 * values and addresses, so quoted text and e-mail addresses are removed.
 */
function serializeError(error: NodeJS.ErrnoException): object {
  return {
    type: error.name,
    code: error.code,
    message: String(error.message)
      .slice(0, 500)
      .replace(/\S+@\S+/g, '[address]')
      .replace(/: ".*/s, ': [value]'),
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  };
}

export function createLogger(level: string, destination?: DestinationStream): FastifyBaseLogger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
