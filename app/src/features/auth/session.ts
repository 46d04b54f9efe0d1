import { hashKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { trpc, type Outputs } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { QUERY_CACHE_KEY } from '@/api/query-provider';
import { clearDrafts } from '@/features/drafts/store';
import { clearCachedFiles } from '@/platform/download';
import { dismissNotifications } from '@/platform/push';
import { createRandomId } from '@/platform/random-id';
import { saveSessionToken } from '@/platform/server';
import { storage } from '@/platform/storage';

export type Account = NonNullable<Outputs['auth']['me']>;

const DEVICE_ID_KEY = 'device-id';

/** `data` is null for a guest, and undefined until the cache or the server has answered. */
export function useAccountQuery(): UseQueryResult<Account | null, unknown> {
  return useQuery(trpc.auth.me.queryOptions());
}

export function useAccount(): Account | null {
  return useAccountQuery().data ?? null;
}

export function setAccount(account: Account | null): void {
  const queryKey = trpc.auth.me.queryKey();
  // A slow response from before this change would otherwise overwrite it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, account);
}

export function getHomeHref(account: Account | null): string {
  if (account?.role === 'employer') return '/employer';
  return account?.isOperator && !account.role ? '/operator' : '/jobs';
}

/** Identifies this device to the sign-in limits. It says nothing about the account. */
export function getDeviceId(): string {
  const deviceId = storage.getItem(DEVICE_ID_KEY) ?? createRandomId();
  storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Removes an account from this device, after the server has ended its session. */
export async function clearSession(accountId: string): Promise<void> {
  clearDrafts(accountId);
  // Leaves any guarded screen first, so that it does not redirect the next person back to itself.
  router.dismissTo('/jobs');
  // Leaving the tabs and returning discards their searches and filters.
  router.replace('/start');
  router.replace('/jobs');
  await saveSessionToken(null);
  setAccount(null);
}

/**
 * Discards cached data whenever the account changes: at sign-in, sign-out and suspension, and when a
 * token expires. Drafts survive an expired token. Returns a function that stops watching.
 */
export function watchAccountChanges(): () => void {
  const accountQueryHash = hashKey(trpc.auth.me.queryKey());
  let previous: Account | null | undefined;
  return queryClient.getQueryCache().subscribe(({ query }) => {
    const current = query.state.data as Account | null | undefined;
    if (query.queryHash !== accountQueryHash || current === undefined) return;
    const hasChanged =
      previous !== undefined &&
      (previous?.id !== current?.id || previous?.suspensionReason !== current?.suspensionReason);
    previous = current;
    if (!hasChanged) return;
    storage.removeItem(QUERY_CACHE_KEY);
    clearCachedFiles();
    void dismissNotifications();
    void queryClient.resetQueries({ predicate: ({ queryHash }) => queryHash !== accountQueryHash });
  });
}
