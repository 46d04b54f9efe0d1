import { canMoveTo, EMPLOYER_STAGES, STAGES } from '@portal/domain/applications';
import { getFilePath } from '@portal/domain/files';
import { formatLocation } from '@portal/domain/states';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { ResumeView } from '@/features/resumes/resume-view';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { DownloadButton } from '@/ui/download-button';
import { FactList } from '@/ui/fact-list';
import { Card, Row } from '@/ui/layout';
import { OptionSheet } from '@/ui/option-sheet';
import { QueryView } from '@/ui/query-view';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { StageBadge } from './stage-badge';
import type { Stage } from '@portal/domain/applications';

const useStrings = createStringsHook('applicantDetail', {
  deletedUser: 'Deleted user',
  email: 'E-mail',
  phone: 'Phone',
  location: 'Lives in',
  pdf: 'Attached PDF',
  coverNote: 'Cover note',
  changeStage: 'Change stage',
  confirmTitle: 'Move to {{stage}}?',
  confirmMessage: 'We will tell the applicant. A stage cannot be moved back.',
  confirm: 'Move',
});

export function ApplicantDetail({ id }: { id: string }): ReactNode {
  const t = useStrings();
  const query = useQuery(trpc.applications.get.queryOptions({ id }));
  const [isChoosing, setIsChoosing] = useState(false);
  const [nextStage, setNextStage] = useState<Stage>();
  return (
    <QueryView query={query}>
      {({ stage, coverNote, resumeSnapshot: snapshot }) => (
        <>
          <ScreenBody>
            <Card title={snapshot?.fullName ?? t('deletedUser')} gap={12}>
              <Row>
                <StageBadge stage={stage} />
              </Row>
              {snapshot && (
                <FactList
                  facts={[
                    [t('email'), snapshot.email],
                    [t('phone'), snapshot.phone],
                    [t('location'), formatLocation(snapshot)],
                  ]}
                />
              )}
              {snapshot?.pdfKey ? (
                <DownloadButton
                  label={t('pdf')}
                  path={getFilePath('resume', snapshot.pdfKey)}
                  fileName={`${snapshot.fullName}.pdf`}
                />
              ) : null}
            </Card>
            {coverNote !== null && (
              <Card title={t('coverNote')} gap={8}>
                <Text selectable>{coverNote}</Text>
              </Card>
            )}
            {snapshot && <ResumeView resume={snapshot} />}
          </ScreenBody>
          {canMoveTo(stage, 'rejected') && (
            <ScreenFooter>
              <Button
                label={t('changeStage')}
                requiresNetwork
                onPress={() => setIsChoosing(true)}
              />
            </ScreenFooter>
          )}
          {isChoosing && (
            <OptionSheet
              title={t('changeStage')}
              options={EMPLOYER_STAGES.filter((next) => canMoveTo(stage, next)).map((value) => ({
                value,
                label: STAGES.getLabel(value),
              }))}
              values={[]}
              onChange={([value]) => setNextStage(value)}
              onClose={() => setIsChoosing(false)}
            />
          )}
          {nextStage && (
            <ConfirmSheet
              title={t('confirmTitle', { stage: STAGES.getLabel(nextStage) })}
              message={t('confirmMessage')}
              confirmLabel={t('confirm')}
              onConfirm={() => api.applications.setStage.mutate({ id, stage: nextStage })}
              onClose={() => setNextStage(undefined)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
