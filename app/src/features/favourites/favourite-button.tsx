import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { getSignInHref } from '@/features/auth/pending-sign-in';
import { useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { IconButton } from '@/ui/button';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('favouriteButton', {
  add: 'Add {{title}} to favourites',
  remove: 'Remove {{title}} from favourites',
  added: 'Added to your favourites',
});

export function FavouriteButton({ jobId, title }: { jobId: string; title: string }): ReactNode {
  const t = useStrings();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const role = useAccount()?.role;
  const isSeeker = role === 'seeker';
  const { data: isFavourite = false } = useQuery(
    trpc.favourites.jobIds.queryOptions(undefined, {
      enabled: isSeeker,
      select: (jobIds) => jobIds.includes(jobId),
    }),
  );

  function updateCache(isSaved: boolean): void {
    queryClient.setQueryData(trpc.favourites.jobIds.queryKey(), (jobIds = []) =>
      isSaved ? [...jobIds, jobId] : jobIds.filter((id) => id !== jobId),
    );
  }
  const { mutate: setFavourite } = useMutation(
    trpc.favourites.set.mutationOptions({
      // Quick taps reach the server in order.
      scope: { id: `favourite-${jobId}` },
      onMutate: (input) => updateCache(input.isFavourite),
      onError: (_error, input) => updateCache(!input.isFavourite),
    }),
  );

  // A guest who tapped the heart returns from sign-up with `action=save`.
  const { action, id } = useLocalSearchParams<{ action?: string; id?: string }>();
  const isSavePending = isSeeker && action === 'save' && id === jobId;
  useEffect(() => {
    if (!isSavePending) return;
    setFavourite(
      { jobId, isFavourite: true },
      {
        onSuccess: () => showToast(t('added')),
        onSettled: () => router.setParams({ action: undefined }),
      },
    );
  }, [isSavePending, jobId, setFavourite, t]);

  if (role === 'employer') return null;
  return (
    <IconButton
      label={t(isFavourite ? 'remove' : 'add', { title })}
      icon={Heart}
      color={isFavourite ? 'primary' : 'textMuted'}
      isFilled={isFavourite}
      disabled={!isOnline}
      onPress={() =>
        isSeeker
          ? setFavourite({ jobId, isFavourite: !isFavourite })
          : router.push(getSignInHref(`/jobs/${jobId}?action=save`))
      }
    />
  );
}
