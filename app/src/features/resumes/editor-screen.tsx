import { EMPTY_RESUME, getResumeGaps, type ResumeInput } from '@portal/domain/resumes';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import type { Resume } from './draft-sync';
import { PdfSection } from './pdf-section';
import {
  CertificationsSection,
  EducationSection,
  ExperienceSection,
  SkillsSection,
  SummarySection,
} from './resume-sections';
import { useAutosave } from './use-autosave';

const useStrings = createStringsHook('resumeEditor', {
  title: 'Edit resume',
  complete: 'Ready to send',
  draft: 'Draft. {{gap}}',
  saved: 'Saved',
  saving: 'Saving…',
  offline: 'Saved on this device until you are back online',
  invalid: 'Not saved yet. Correct the marked field',
  failed: 'Not saved yet. Choose Done to try again',
  done: 'Done',
});

function Completeness({ control }: { control: Control<ResumeInput> }): ReactNode {
  const t = useStrings();
  const gap = useWatch({
    control,
    compute: (values) => getResumeGaps({ ...EMPTY_RESUME, ...values })[0]?.message ?? '',
  });
  return (
    <Text size="small" weight="medium" color={gap ? 'warning' : 'primary'}>
      {gap ? t('draft', { gap }) : t('complete')}
    </Text>
  );
}

function ResumeEditor({ resume }: { resume: Resume }): ReactNode {
  const t = useStrings();
  const { form, status, saveNow } = useAutosave(resume);
  const { control } = form;
  const [isClosing, setIsClosing] = useState(false);

  async function closeEditor(): Promise<void> {
    setIsClosing(true);
    if (await saveNow()) goBack('/dashboard');
    setIsClosing(false);
  }

  return (
    <>
      <ScreenBody>
        <SummarySection control={control} />
        <ExperienceSection control={control} />
        <EducationSection control={control} />
        <SkillsSection control={control} />
        <CertificationsSection control={control} />
        <PdfSection control={control} savedName={resume.pdfName} />
      </ScreenBody>
      <ScreenFooter>
        <Row gap={12}>
          <Stack fill>
            <Completeness control={control} />
            <Text
              size="caption"
              color={status === 'failed' || status === 'invalid' ? 'danger' : 'textMuted'}
            >
              {t(status)}
            </Text>
          </Stack>
          <Button label={t('done')} isLoading={isClosing} onPress={() => void closeEditor()} />
        </Row>
      </ScreenFooter>
    </>
  );
}

export const ResumeEditorScreen = guardScreen('seeker', function ResumeEditorScreen() {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(trpc.resumes.get.queryOptions({ id }, { refetchOnMount: 'always' }));
  return (
    <Screen title={t('title')} parentHref="/dashboard">
      <QueryView query={query}>
        {(resume) => <ResumeEditor key={resume.id} resume={resume} />}
      </QueryView>
    </Screen>
  );
});
