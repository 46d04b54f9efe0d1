import { useQuery } from '@tanstack/react-query';
import { trpc } from '@/api/client';
import { useAccount } from '@/features/auth/session';

export function useUnreadMessageCount(): number {
  const enabled = Boolean(useAccount()?.role);
  return useQuery(trpc.messages.unreadCount.queryOptions(undefined, { enabled })).data ?? 0;
}
