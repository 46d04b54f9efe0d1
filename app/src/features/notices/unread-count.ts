import { useQuery } from '@tanstack/react-query';
import { trpc } from '@/api/client';
import { useAccount } from '@/features/auth/session';

export function useUnreadNoticeCount(): number {
  return (
    useQuery(trpc.notices.unreadCount.queryOptions(undefined, { enabled: useAccount() !== null }))
      .data ?? 0
  );
}
