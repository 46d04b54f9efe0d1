import { getFilePath } from '@portal/domain/files';
import { formatPhoneNumber } from '@portal/domain/phone-format';
import { formatLocation } from '@portal/domain/states';
import { useEffect, type ReactNode } from 'react';
import { api, SKIP_INVALIDATION } from '@/api/client';
import { InterviewCard } from '@/features/applications/interview-card';
import { StageBadge } from '@/features/applications/stage-badge';
import { Timeline } from '@/features/applications/timeline';
import type { Application } from '@/features/applications/types';
import { ExportPdfButton } from '@/features/cv/export-button';
import { MessageButton } from '@/features/messages/message-button';
import { ResumeView } from '@/features/resumes/resume-view';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { ButtonRow } from '@/ui/button-row';
import { DownloadButton } from '@/ui/download-button';
import { Card, Row, Stack } from '@/ui/layout';
import { ScreenBody } from '@/ui/screen';
import { Heading, joinDetails, MutedText, Text } from '@/ui/text';
import { useIsDesktop } from '@/ui/theme';
import { ApplicantActions } from './applicant-actions';
import { FitReasons } from './fit-reasons';
import { NoteCard } from './note-card';

const useStrings = createStringsHook('applicantDetail', {
  deletedUser: 'Deleted user',
  contact: 'Contact',
  pdf: 'Attached PDF',
  coverNote: 'Cover note',
});

export default function ApplicantDetail({ application }: { application: Application }): ReactNode {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const { id, coverNote, interview, events, resumeSnapshot: snapshot } = application;
  const name = snapshot?.fullName ?? t('deletedUser');

  const isViewed = events.some(({ type }) => type === 'viewed');
  useEffect(() => {
    // A failure needs no message: the next view tries again.
    if (!isViewed) api.desk.markViewed.mutate({ id }, SKIP_INVALIDATION).catch(() => undefined);
  }, [id, isViewed]);

  return (
    <>
      <ScreenBody>
        <Card gap={12}>
          <Row gap={12} align="flex-start">
            <Avatar name={name} shape="circle" />
            <Stack fill>
              <Row wrap style={{ rowGap: 0 }}>
                <Heading selectable>{name}</Heading>
                <StageBadge stage={application.stage} />
              </Row>
              {snapshot && (
                <MutedText>{joinDetails([snapshot.headline, formatLocation(snapshot)])}</MutedText>
              )}
            </Stack>
            {snapshot && <MessageButton applicationId={id} isIconOnly={!isDesktop} />}
          </Row>
          {snapshot && (
            <FitReasons answers={application.answers} reasons={application.fitReasons ?? []} />
          )}
        </Card>
        {interview && application.stage === 'interview' && (
          <InterviewCard applicationId={id} interview={interview} />
        )}
        {coverNote !== null && (
          <Card gap={4}>
            <Heading size="body">{t('coverNote')}</Heading>
            <Text selectable>{coverNote}</Text>
          </Card>
        )}
        {snapshot && (
          <>
            <ResumeView resume={snapshot} />
            <Card title={t('contact')} gap={12}>
              <Stack>
                <Text selectable>{snapshot.email}</Text>
                {snapshot.phone !== null && (
                  <Text selectable>{formatPhoneNumber(snapshot.phone)}</Text>
                )}
              </Stack>
              <ButtonRow justify="flex-start">
                {snapshot.pdfKey ? (
                  <DownloadButton
                    label={t('pdf')}
                    path={getFilePath('resume', snapshot.pdfKey)}
                    fileName={`${name}.pdf`}
                  />
                ) : null}
                <ExportPdfButton source="application" id={id} name={name} />
              </ButtonRow>
            </Card>
            <NoteCard applicationId={id} savedText={application.note ?? ''} />
          </>
        )}
        <Timeline events={events} />
      </ScreenBody>
      <ApplicantActions application={application} name={name} />
    </>
  );
}
