import { formatPhoneNumber } from '@portal/domain/phone-format';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/layout';
import { joinDetails, MutedText, Text } from '@/ui/text';
import type { Thread } from './use-thread';

const useStrings = createStringsHook('threadSummary', {
  verified: 'Verified employer',
  unverified: 'Not verified',
  detailsHidden: 'This candidate has not shared contact details here',
  detailsShared: 'You shared your details',
  share: 'Share my details',
  shareTitle: 'Share your details?',
  shareMessage:
    '{{company}} will get your e-mail address, your phone number and the PDF on your default resume, with a message that says so. A genuine employer never asks you to pay.',
  confirmShare: 'Share',
});

function ShareDetailsButton({
  conversationId,
  companyName,
}: {
  conversationId: string;
  companyName: string;
}): ReactNode {
  const t = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('share')}
        variant="quiet"
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('shareTitle')}
          message={t('shareMessage', { company: companyName })}
          confirmLabel={t('confirmShare')}
          onConfirm={() => api.messages.setDetailsShared.mutate({ conversationId, isShared: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function SharingStatus({ thread }: { thread: Thread }): ReactNode {
  const t = useStrings();
  const { conversationId, sharedDetails } = thread;
  if (thread.viewerRole === 'employer') {
    return sharedDetails ? (
      <Text size="small" weight="medium" selectable>
        {joinDetails([
          sharedDetails.email,
          sharedDetails.phone && formatPhoneNumber(sharedDetails.phone),
        ])}
      </Text>
    ) : (
      <MutedText>{t('detailsHidden')}</MutedText>
    );
  }
  if (sharedDetails) return <MutedText>{t('detailsShared')}</MutedText>;
  if (!conversationId || thread.sendRefusal) return null;
  return (
    <ShareDetailsButton conversationId={conversationId} companyName={thread.counterpart.name} />
  );
}

/** Says whether the company is verified, and names the job or, for outreach, what is shared. */
export function ThreadSummary({ thread }: { thread: Thread }): ReactNode {
  const t = useStrings();
  const verificationBadge = thread.counterpart.isVerified ? (
    <Badge label={t('verified')} tone="success" icon={BadgeCheck} />
  ) : (
    <Badge label={t('unverified')} />
  );
  return (
    <Row wrap justify="space-between" style={styles.summary}>
      {thread.viewerRole === 'seeker' && verificationBadge}
      {thread.jobTitle === null ? (
        <SharingStatus thread={thread} />
      ) : (
        <MutedText fill numberOfLines={1}>
          {thread.jobTitle}
        </MutedText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 16, paddingBottom: 8, rowGap: 0 },
});
