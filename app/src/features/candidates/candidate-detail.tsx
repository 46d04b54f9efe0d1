import { getFilePath } from '@portal/domain/files';
import { formatPhoneNumber } from '@portal/domain/phone-format';
import { formatLocation } from '@portal/domain/states';
import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { ExportPdfButton } from '@/features/cv/export-button';
import { ResumeView } from '@/features/resumes/resume-view';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { DownloadButton } from '@/ui/download-button';
import { FactList } from '@/ui/fact-list';
import { Card, Row, Stack } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { Heading, MutedText } from '@/ui/text';

const useStrings = createStringsHook('candidateDetail', {
  location: 'Lives in',
  experience: 'Years of experience',
  email: 'E-mail',
  phone: 'Phone',
  pdf: 'Attached PDF',
  detailsHidden: 'Contact details stay hidden until this candidate applies to you or shares them.',
  message: 'Message',
});

function ProfileCard({ candidate }: { candidate: Outputs['candidates']['get'] }): ReactNode {
  const t = useStrings();
  const { fullName, headline, pdfKey } = candidate;
  return (
    <Card gap={12}>
      <Row gap={12}>
        <Avatar name={fullName} shape="circle" size={56} />
        <Stack fill>
          <Heading>{fullName}</Heading>
          {headline !== '' && <MutedText>{headline}</MutedText>}
        </Stack>
      </Row>
      <FactList
        facts={[
          [t('location'), formatLocation(candidate)],
          [t('experience'), candidate.yearsExperience?.toString()],
          [t('email'), candidate.email],
          [t('phone'), candidate.phone && formatPhoneNumber(candidate.phone)],
        ]}
      />
      {!candidate.hasContactAccess && <Banner icon={Lock} message={t('detailsHidden')} />}
      {pdfKey ? (
        <DownloadButton
          label={t('pdf')}
          path={getFilePath('resume', pdfKey)}
          fileName={`${fullName}.pdf`}
        />
      ) : null}
    </Card>
  );
}

export function CandidateDetail({ id }: { id: string }): ReactNode {
  const t = useStrings();
  // With a gcTime of 0 the resume is not stored on the device, so access ends when the seeker ends it.
  const query = useQuery(trpc.candidates.get.queryOptions({ id }, { gcTime: 0 }));
  return (
    <QueryView query={query}>
      {(candidate) => (
        <>
          <ScreenBody>
            <ProfileCard candidate={candidate} />
            <ResumeView resume={candidate} />
          </ScreenBody>
          <ScreenFooter>
            <ButtonRow>
              <ExportPdfButton source="candidate" id={id} name={candidate.fullName} />
              <Button
                label={t('message')}
                icon={MessageSquare}
                href={`/messages/new?seekerId=${id}`}
              />
            </ButtonRow>
          </ScreenFooter>
        </>
      )}
    </QueryView>
  );
}
