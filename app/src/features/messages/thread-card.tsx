import type { Role } from '@portal/domain/auth';
import { formatAge } from '@portal/domain/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Outputs } from '@/api/client';
import { VerifiedMark } from '@/features/companies/company-name';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { CountBadge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('threadCard', {
  seekerOutreach: 'Found your resume',
  employerOutreach: 'From candidate search',
  ownPreview: 'You: {{preview}}',
  warningPreview: 'Be careful: this may be a scam',
  deletedPreview: 'This account was deleted',
  unread: '{{count}} unread',
});

type ThreadListItem = Outputs['messages']['threads']['items'][number];

function Preview({ thread: { lastMessage, unreadCount } }: { thread: ThreadListItem }): ReactNode {
  const t = useStrings();
  if (!lastMessage) return <MutedText fill>{t('deletedPreview')}</MutedText>;
  const { preview, isMine, hasWarning } = lastMessage;
  if (hasWarning) {
    return (
      <Text fill size="small" weight="medium" color="warning">
        {t('warningPreview')}
      </Text>
    );
  }
  return (
    <Text fill size="small" weight={unreadCount > 0 ? 'bold' : 'regular'} numberOfLines={1}>
      {isMine ? t('ownPreview', { preview }) : preview}
    </Text>
  );
}

interface ThreadCardProps {
  thread: ThreadListItem;
  viewerRole: Role | null;
  isSelected: boolean;
  /** Replaces navigation, for a list that shows the thread beside itself. */
  onSelect?: () => void;
}

export function ThreadCard({ thread, viewerRole, ...cardProps }: ThreadCardProps): ReactNode {
  const t = useStrings();
  const isSeeker = viewerRole === 'seeker';
  return (
    <LinkCard
      {...cardProps}
      href={`/messages/${thread.id}`}
      avatar={
        <Avatar
          name={thread.name}
          logoKey={thread.logoKey}
          shape={isSeeker ? 'square' : 'circle'}
        />
      }
    >
      <Row gap={4}>
        <Text weight="bold" numberOfLines={1}>
          {thread.name}
        </Text>
        {thread.isVerified && <VerifiedMark />}
      </Row>
      <Row>
        <MutedText fill numberOfLines={1}>
          {thread.jobTitle ?? t(isSeeker ? 'seekerOutreach' : 'employerOutreach')}
        </MutedText>
        <MutedText size="caption">{formatAge(thread.lastMessageAt, new Date())}</MutedText>
      </Row>
      <Row style={{ marginTop: 4 }}>
        <Preview thread={thread} />
        {thread.unreadCount > 0 && (
          <View accessible role="img" aria-label={t('unread', { count: thread.unreadCount })}>
            <CountBadge count={thread.unreadCount} />
          </View>
        )}
      </Row>
    </LinkCard>
  );
}
