import { LIMITS } from '@portal/domain/limits';
import type { AppRouter } from '@portal/server/router';
import { createTRPCClient, httpBatchLink, type TRPCLink } from '@trpc/client';
import { tap } from '@trpc/server/observable';
import { createTRPCOptionsProxy } from '@trpc/tanstack-react-query';
import { getAuthorizationHeaders, SERVER_URL } from '@/platform/server';
import { fetchFromServer, probeServer } from './connectivity';
import { invalidateTopics } from './invalidation';
import { queryClient } from './query-client';

export type { Inputs, Outputs } from '@portal/server/router';

const REQUEST_TIMEOUT_MS = 30_000;

/** Call options for a frequent write whose caller updates the cache itself. */
export const SKIP_INVALIDATION = { context: { skipInvalidation: true } };

/** A write refreshes its own router's queries, so that screens are current without the WebSocket. */
const invalidationLink: TRPCLink<AppRouter> =
  () =>
  ({ op, next }) =>
    next(op).pipe(
      tap({
        next: () => {
          if (op.type === 'mutation' && !op.context.skipInvalidation)
            invalidateTopics(op.path.split('.', 1));
        },
        error: (error) => {
          if (error.data?.code === 'UNAUTHORIZED') invalidateTopics(['auth.me']);
        },
      }),
    );

async function bufferResponse(response: Response): Promise<Response> {
  if (response.status >= 500) void probeServer();
  return new Response(await response.text(), { status: response.status });
}

/** Calls procedures directly. Forms submit through it. */
export const api = createTRPCClient<AppRouter>({
  links: [
    invalidationLink,
    httpBatchLink({
      url: `${SERVER_URL}/api/trpc`,
      maxItems: LIMITS.batchCallCount,
      maxURLLength: 7_000,
      headers: getAuthorizationHeaders,
      fetch: (url, init) =>
        fetchFromServer(url as string, {
          ...init,
          timeoutMs: REQUEST_TIMEOUT_MS,
          readResponse: bufferResponse,
        }),
    }),
  ],
});

/** Builds options and keys for React Query. */
export const trpc = createTRPCOptionsProxy<AppRouter>({ client: api, queryClient });
