import { getCurrentTicks } from '@portal/domain/prep';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api, SKIP_INVALIDATION, trpc, type Outputs } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { invalidateTopics } from '@/api/invalidation';
import { useAccount } from '@/features/auth/session';
import { getDraft, type Draft } from '@/features/drafts/store';

export type Article = Outputs['prep']['get'];

function getGuestDraft(articleId: string): Draft<string[]> {
  return getDraft('guest', `ticks.${articleId}`);
}

function getGuestQueryKey(articleId: string): unknown[] {
  return [['guestTicks'], articleId];
}

/** Returns the items that were ticked on this device without an account. */
export function useGuestTicks(articleId: string): string[] {
  const readTicks = (): string[] => getGuestDraft(articleId).read() ?? [];
  return useQuery({
    queryKey: getGuestQueryKey(articleId),
    queryFn: readTicks,
    initialData: readTicks,
    networkMode: 'always',
    gcTime: 0,
  }).data;
}

interface Ticks {
  tickedItems: string[];
  isEditable: boolean;
  setTick: (item: string, isTicked: boolean) => void;
}

/** A user's ticks are on the server. A guest's are on the device, and carry over after sign-up. */
export function useTicks(article: Article): Ticks {
  const { id } = article;
  const queryClient = useQueryClient();
  const isGuest = useAccount() === null;
  const isOnline = useIsOnline();
  const guestTicks = useGuestTicks(id);
  const tickedItems = getCurrentTicks(article.checklist, article.tickedItems ?? guestTicks);

  function saveOnDevice(items: string[]): void {
    getGuestDraft(id).write(items);
    queryClient.setQueryData(getGuestQueryKey(id), items);
  }

  const { mutate: saveOnServer } = useMutation({
    // Mutations with one scope run in order, so the last tap wins.
    scope: { id: `prep.setTicks.${id}` },
    mutationFn: (items: string[]) =>
      api.prep.setTicks.mutate({ id, tickedItems: items }, SKIP_INVALIDATION),
    onMutate: async (items) => {
      const queryKey = trpc.prep.get.queryKey({ id });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { ...article, tickedItems: items });
    },
    onSuccess: () => {
      saveOnDevice([]);
      invalidateTopics(['prep.list']);
    },
    onError: () => invalidateTopics(['prep.get']),
  });

  function setTick(item: string, isTicked: boolean): void {
    const otherItems = tickedItems.filter((tickedItem) => tickedItem !== item);
    const items = isTicked ? [...otherItems, item] : otherItems;
    if (isGuest) saveOnDevice(items);
    else saveOnServer(items);
  }

  return { tickedItems, isEditable: isGuest || isOnline, setTick };
}
