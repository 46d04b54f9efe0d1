import { formatDate } from '@portal/domain/dates';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { PAGING } from '@/api/paging';
import { ImportCvButton } from '@/features/cv/import-button';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { MutedText, Text } from '@/ui/text';
import { CreateResumeButton } from './create-resume-button';
import { ResumeMenu, type ResumeSummary } from './resume-menu';

const useStrings = createStringsHook('resumeList', {
  count_one: '1 resume',
  count_other: '{{count}} resumes',
  untitled: 'Untitled resume',
  edited: 'Edited {{date}}',
  default: 'Default',
  complete: 'Complete',
  draft: 'Draft',
  emptyTitle: 'No resumes yet',
  emptyMessage: 'Import your CV or write one, then apply to any job in two taps.',
});

function ResumeCard({ resume }: { resume: ResumeSummary }): ReactNode {
  const t = useStrings();
  const title = resume.title || t('untitled');
  return (
    <LinkCard
      href={`/resumes/${resume.id}`}
      action={<ResumeMenu resume={{ ...resume, title }} />}
      footer={
        <Row wrap gap={4}>
          {resume.isDefault && <Badge label={t('default')} tone="success" />}
          {resume.isComplete ? (
            <Badge label={t('complete')} />
          ) : (
            <Badge label={t('draft')} tone="warning" />
          )}
        </Row>
      }
    >
      <Text weight="bold" numberOfLines={2}>
        {title}
      </Text>
      <MutedText>{resume.gaps[0] ?? t('edited', { date: formatDate(resume.updatedAt) })}</MutedText>
    </LinkCard>
  );
}

export function ResumeList({ header }: { header: ReactNode }): ReactNode {
  const t = useStrings();
  const query = useInfiniteQuery(
    trpc.resumes.list.infiniteQueryOptions({}, { ...PAGING, subscribed: useIsFocused() }),
  );
  const count = query.data?.pages[0]?.totalCount ?? 0;
  return (
    <PagedList
      query={query}
      renderItem={(resume) => <ResumeCard resume={resume} />}
      header={
        <>
          {header}
          {count > 0 && (
            <>
              <ButtonRow justify="flex-start">
                <ImportCvButton variant="secondary" />
                <CreateResumeButton variant="secondary" />
              </ButtonRow>
              <Text weight="bold">{t('count', { count })}</Text>
            </>
          )}
        </>
      }
      empty={
        <EmptyState icon={FileText} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Stack gap={8} style={{ alignSelf: 'stretch' }}>
            <ImportCvButton />
            <CreateResumeButton variant="secondary" />
          </Stack>
        </EmptyState>
      }
    />
  );
}
