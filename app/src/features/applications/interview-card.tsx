import { formatInterviewTime, getCalendarPath } from '@portal/domain/interviews';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { DownloadButton } from '@/ui/download-button';
import { Card, Row, Stack } from '@/ui/layout';
import { Heading, MutedText, Text } from '@/ui/text';
import { DemandWarning, QuotedText } from './employer-message';
import { InvitationBadge } from './stage-badge';
import type { Interview } from './types';

const useStrings = createStringsHook('interviewCard', {
  title: 'Invitation',
  unanswered: 'Not answered yet',
  duration: 'About {{count}} minutes',
  reply: 'Reply: {{note}}',
  calendar: 'Add to calendar',
  openLink: 'Open link',
});

interface InterviewCardProps {
  applicationId: string;
  interview: Interview;
  children?: ReactNode;
}

export function InterviewCard({
  applicationId,
  interview,
  children,
}: InterviewCardProps): ReactNode {
  const t = useStrings();
  const { address, link, response, responseNote } = interview;
  return (
    <Card gap={12}>
      <Row wrap justify="space-between">
        <Heading>{t('title')}</Heading>
        {response ? <InvitationBadge response={response} /> : <Badge label={t('unanswered')} />}
      </Row>
      <DemandWarning warning={interview.warning} />
      <Stack gap={4}>
        <Text weight="bold">{formatInterviewTime(interview.startsAt)}</Text>
        {address !== '' && <Text selectable>{address}</Text>}
        {link !== null && <Text selectable>{link}</Text>}
        <MutedText>{t('duration', { count: interview.durationMinutes })}</MutedText>
      </Stack>
      <QuotedText text={interview.message} />
      <QuotedText text={responseNote && t('reply', { note: responseNote })} />
      <ButtonRow justify="flex-start">
        {link !== null && (
          <Button
            label={t('openLink')}
            icon={Video}
            variant="secondary"
            onPress={() => void Linking.openURL(link)}
          />
        )}
        <DownloadButton
          label={t('calendar')}
          icon={CalendarPlus}
          path={getCalendarPath(applicationId)}
          fileName="interview.ics"
        />
      </ButtonRow>
      {children}
    </Card>
  );
}
