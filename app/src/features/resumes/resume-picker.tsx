import { useInfiniteQuery } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';
import { ImportCvButton } from '@/features/cv/import-button';
import { createStringsHook } from '@/i18n';
import { IconButton } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Field } from '@/ui/form/field';
import { Row, Stack } from '@/ui/layout';
import { MenuRow } from '@/ui/menu-row';
import type { PagedQuery } from '@/ui/paged-list';
import { QueryPlaceholder } from '@/ui/query-view';
import { ShowMoreButton } from '@/ui/show-more-button';
import { MutedText } from '@/ui/text';
import { CreateResumeButton } from './create-resume-button';
import type { ResumeSummary } from './resume-menu';

const useStrings = createStringsHook('resumePicker', {
  label: 'Resume',
  untitled: 'Untitled resume',
  edit: 'Edit {{title}}',
  empty: 'You need a resume to apply. Import your CV from a PDF or Word file, or write one.',
});

interface ResumeChoice {
  query: PagedQuery<ResumeSummary>;
  /** The user's choice, or else the default resume, or else the newest complete one. */
  resumeId: string | undefined;
  selectResume: (resumeId: string) => void;
}

export function useResumeChoice(): ResumeChoice {
  const query = useInfiniteQuery(trpc.resumes.list.infiniteQueryOptions({}, PAGING));
  const [selectedId, selectResume] = useState<string>();
  const completeResumes = getItems(query.data).filter((resume) => resume.isComplete);
  const resume =
    completeResumes.find(({ id }) => id === selectedId) ??
    completeResumes.find(({ isDefault }) => isDefault) ??
    completeResumes[0];
  return { query, resumeId: resume?.id, selectResume };
}

export function ResumePicker({
  choice: { query, resumeId, selectResume },
}: {
  choice: ResumeChoice;
}): ReactNode {
  const t = useStrings();
  if (!query.data) return <QueryPlaceholder query={query} />;
  const resumes = getItems(query.data);
  return (
    <Field label={t('label')}>
      {resumes.length === 0 && <MutedText style={{ marginBottom: 8 }}>{t('empty')}</MutedText>}
      {resumes.map(({ id, title, isComplete, gaps }) => (
        <Row key={id} gap={0}>
          <Stack fill>
            <MenuRow
              role="radio"
              aria-checked={id === resumeId}
              isSelected={id === resumeId}
              icon={id === resumeId ? CircleCheck : Circle}
              label={title || t('untitled')}
              description={gaps.join('\n')}
              disabled={!isComplete}
              onPress={() => selectResume(id)}
            />
          </Stack>
          <IconButton
            label={t('edit', { title: title || t('untitled') })}
            icon={Pencil}
            color="primary"
            href={`/resumes/${id}`}
          />
        </Row>
      ))}
      <ShowMoreButton query={query} />
      <ButtonRow justify="flex-start">
        <ImportCvButton variant={resumeId ? 'quiet' : 'primary'} onSaved={selectResume} />
        <CreateResumeButton variant={resumeId ? 'quiet' : 'secondary'} />
      </ButtonRow>
    </Field>
  );
}
