import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { createStringsHook } from '@/i18n';
import { createRandomId } from '@/platform/random-id';
import { Button, type ButtonProps } from '@/ui/button';

const useStrings = createStringsHook('createResume', {
  label: 'Create resume',
  defaultTitle: 'My resume',
});

export function CreateResumeButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const t = useStrings();
  const queryClient = useQueryClient();
  const [requestId, setRequestId] = useState(createRandomId);
  const create = useMutation(
    trpc.resumes.create.mutationOptions({
      onSuccess: (resume) => {
        setRequestId(createRandomId());
        queryClient.setQueryData(trpc.resumes.get.queryKey({ id: resume.id }), resume);
        invalidateTopics(['profiles']);
        router.push(`/resumes/${resume.id}`);
      },
    }),
  );
  return (
    <Button
      label={t('label')}
      icon={Plus}
      variant={variant}
      requiresNetwork
      isLoading={create.isPending}
      onPress={() => create.mutate({ title: t('defaultTitle'), requestId })}
    />
  );
}
