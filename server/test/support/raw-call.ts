import { appRouter } from '../../src/router';

export const PROCEDURES = appRouter._def.procedures;

/** Calls the procedure at `path` with any JSON input and returns the HTTP response. */
export function callProcedure(client, path, input) {
  const body = JSON.stringify(input ?? {});
  return PROCEDURES[path]._def.type === 'query'
    ? client.fetch(`/api/trpc/${path}?input=${encodeURIComponent(body)}`)
    : client.fetch(`/api/trpc/${path}`, {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json' },
      });
}
