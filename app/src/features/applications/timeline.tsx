import { NO_RESPONSE_DAYS } from '@portal/domain/applications';
import { formatDate } from '@portal/domain/dates';
import { RADII } from '@portal/domain/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStringsHook } from '@/i18n';
import { Card, Row, Stack } from '@/ui/layout';
import { MutedText, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { DemandWarning, QuotedText } from './employer-message';
import type { Application } from './types';

const useStrings = createStringsHook('timeline', {
  title: 'Timeline',
  submitted: 'Application sent',
  viewed: 'Viewed by the employer',
  reviewed: 'Application reviewed',
  shortlisted: 'Put on the shortlist',
  interview: 'Chosen for an interview',
  invited: 'Interview time sent',
  invitation_accepted: 'Interview accepted',
  invitation_declined: 'Interview declined',
  invitation_reschedule: 'Asked for another time',
  offered: 'Job offered',
  hired: 'Hired for the job',
  declined: 'Job offer declined',
  rejected: 'Not chosen this time',
  withdrawn: 'Application withdrawn',
  job_closed: 'The job closed',
  job_reopened: 'The job opened again',
  no_response: 'No response for {{days}} days',
});

export function Timeline({ events }: { events: Application['events'] }): ReactNode {
  const t = useStrings();
  const colors = useColors();
  return (
    <Card title={t('title')} gap={12}>
      <Stack role="list">
        {events.map(({ type, createdAt, message, warning }, index) => {
          const isLatest = index === events.length - 1;
          return (
            <Row key={index} role="listitem" gap={12} align="stretch">
              <Stack align="center">
                <View
                  style={[
                    styles.marker,
                    { backgroundColor: isLatest ? colors.primary : colors.borderStrong },
                  ]}
                />
                {!isLatest && <View style={[styles.line, { backgroundColor: colors.border }]} />}
              </Stack>
              <Stack fill gap={8} style={!isLatest && { paddingBottom: 12 }}>
                <Stack>
                  <Text weight={isLatest ? 'bold' : 'regular'}>
                    {t(type, { days: NO_RESPONSE_DAYS })}
                  </Text>
                  <MutedText size="caption">{formatDate(createdAt)}</MutedText>
                </Stack>
                <DemandWarning warning={warning} />
                <QuotedText text={message} />
              </Stack>
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { width: 12, height: 12, marginVertical: 6, borderRadius: RADII.pill },
  line: { flex: 1, width: 2 },
});
