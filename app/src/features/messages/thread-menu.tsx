import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Building from 'lucide-react-native/icons/building';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import type { Thread } from './use-thread';

const useStrings = createStringsHook('threadMenu', {
  actions: 'Conversation options',
  viewApplication: 'View application',
  viewCompany: 'View company',
  viewResume: 'View resume',
  stopSharing: 'Stop sharing my details',
  block: 'Block',
  blockTitle: 'Block {{name}}?',
  blockCompanyMessage:
    'They will not be able to message you or find you in candidate search. Applications that you sent them stay as they are. You can unblock them here.',
  blockSeekerMessage:
    'They will not be able to message you, and will not show in your candidate search. You can unblock them here.',
});

export function ThreadMenu({ thread }: { thread: Thread }): ReactNode {
  const t = useStrings();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const setDetailsShared = useMutation(trpc.messages.setDetailsShared.mutationOptions());
  const { conversationId, applicationId, counterpart } = thread;
  const isSeeker = thread.viewerRole === 'seeker';
  if (!conversationId) return null;

  return (
    <>
      <ActionMenu
        label={t('actions')}
        title={counterpart.name}
        actions={[
          applicationId !== null && {
            label: t('viewApplication'),
            icon: FileText,
            isAvailableOffline: true,
            onPress: () =>
              router.push(
                `${isSeeker ? '/applications' : '/employer/applicants'}/${applicationId}`,
              ),
          },
          isSeeker && {
            label: t('viewCompany'),
            icon: Building,
            isAvailableOffline: true,
            onPress: () => router.push(`/companies/${thread.companyId}`),
          },
          !isSeeker &&
            applicationId === null && {
              label: t('viewResume'),
              icon: FileText,
              onPress: () => router.push(`/candidates/${thread.seekerId}`),
            },
          isSeeker &&
            thread.sharedDetails !== null && {
              label: t('stopSharing'),
              icon: EyeOff,
              onPress: () => setDetailsShared.mutate({ conversationId, isShared: false }),
            },
          thread.sendRefusal !== 'blockedByViewer' && {
            label: t('block'),
            icon: Ban,
            isDestructive: true,
            onPress: () => setIsConfirmingBlock(true),
          },
        ]}
      />
      {isConfirmingBlock && (
        <ConfirmSheet
          title={t('blockTitle', { name: counterpart.name })}
          message={t(isSeeker ? 'blockCompanyMessage' : 'blockSeekerMessage')}
          confirmLabel={t('block')}
          isDestructive
          onConfirm={() => api.messages.setBlocked.mutate({ conversationId, isBlocked: true })}
          onClose={() => setIsConfirmingBlock(false)}
        />
      )}
    </>
  );
}
