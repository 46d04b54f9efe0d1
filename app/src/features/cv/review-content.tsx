import type { CvDraft, CvInput } from '@portal/domain/cv';
import { DISCIPLINES } from '@portal/domain/disciplines';
import { formatPhoneNumber } from '@portal/domain/phone-format';
import { getResumeGaps, type ResumeGap, type ResumeInput } from '@portal/domain/resumes';
import { formatLocation } from '@portal/domain/states';
import type { ReactNode } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { AboutFields, NameField, WorkFields } from '@/features/profiles/profile-fields';
import {
  CertificationsSection,
  EducationSection,
  ExperienceSection,
  SkillsSection,
  SummarySection,
} from '@/features/resumes/resume-sections';
import { ResumeView } from '@/features/resumes/resume-view';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Row, Stack } from '@/ui/layout';
import { joinDetails, MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('cvReviewContent', {
  complete: 'We read your CV. Check the names and dates, then save.',
  drafted: 'Your CV had no summary, so we wrote one from it. Check it and the dates, then save.',
  incomplete: 'We read your CV. To apply with it:',
  nameGap: 'Add your name',
  years_one: '1 year of experience',
  years_other: '{{count}} years of experience',
});

interface ReviewProps {
  form: UseFormReturn<CvInput>;
  draft: CvDraft;
}

/** `CvInput` extends `ResumeInput`, but `Control` is invariant in its values. */
function getResumeControl(form: UseFormReturn<CvInput>): Control<ResumeInput> {
  return form.control as unknown as Control<ResumeInput>;
}

function ProfileSummary({ cv }: Pick<CvDraft, 'cv'>): ReactNode {
  const t = useStrings();
  const years = cv.yearsExperience ? t('years', { count: cv.yearsExperience }) : null;
  const lines = [
    cv.headline,
    joinDetails([formatLocation(cv), cv.phone && formatPhoneNumber(cv.phone)]),
    joinDetails(cv.disciplines.map(DISCIPLINES.getLabel)),
    years,
  ];
  return (
    <Row gap={12} align="flex-start">
      {cv.fullName !== '' && <Avatar name={cv.fullName} shape="circle" />}
      <Stack fill>
        <Text weight="bold">{cv.fullName}</Text>
        <MutedText>{lines.filter(Boolean).join('\n')}</MutedText>
      </Stack>
    </Row>
  );
}

/** Shows what was read, under fields for whatever an application still needs. */
export function ReviewOverview({ form, draft: { cv, isSummaryDrafted } }: ReviewProps): ReactNode {
  const t = useStrings();
  const control = getResumeControl(form);
  const gaps = getResumeGaps({ ...cv, pdfKey: null });
  const hasGap = (section: ResumeGap['section']): boolean =>
    gaps.some((gap) => gap.section === section);
  const requests = [...(cv.fullName ? [] : [t('nameGap')]), ...gaps.map((gap) => gap.message)];
  return (
    <>
      {requests.length > 0 ? (
        <Banner tone="warning" message={[t('incomplete'), ...requests].join('\n• ')} />
      ) : (
        <Banner tone="success" message={t(isSummaryDrafted ? 'drafted' : 'complete')} />
      )}
      {cv.fullName === '' && <NameField form={form} />}
      {(hasGap('title') || hasGap('summary')) && <SummarySection control={control} />}
      {hasGap('history') && <ExperienceSection control={control} />}
      {hasGap('history') && <EducationSection control={control} />}
      {hasGap('skills') && <SkillsSection control={control} />}
      <ProfileSummary cv={cv} />
      <ResumeView
        resume={{
          ...cv,
          summary: hasGap('summary') ? '' : cv.summary,
          skills: hasGap('skills') ? [] : cv.skills,
        }}
      />
    </>
  );
}

export function ReviewEditor({ form, draft: { keptFields } }: ReviewProps): ReactNode {
  const control = getResumeControl(form);
  return (
    <>
      <AboutFields form={form} hiddenFields={keptFields} />
      <WorkFields form={form} hiddenFields={keptFields} />
      <SummarySection control={control} />
      <ExperienceSection control={control} />
      <EducationSection control={control} />
      <SkillsSection control={control} />
      <CertificationsSection control={control} />
    </>
  );
}
