import type { Cv } from '@portal/domain/cv';
import type { EducationEntry, ExperienceEntry } from '@portal/domain/resumes';
import { defineStrings } from '@portal/domain/strings';

const t = defineStrings('cvSummary', {
  years_one: '{{role}} with 1 year of work experience',
  years_other: '{{role}} with {{count}} years of work experience',
  employer: '{{introduction}}, most recently at {{employer}}',
  education: '{{qualification}} from {{school}}',
  school: 'Studied at {{school}}',
  skills: 'Key skills: {{skills}}',
});

const SKILL_COUNT = 4;

export interface SummaryFacts extends Pick<Cv, 'skills' | 'yearsExperience'> {
  latestJob?: ExperienceEntry;
  latestEducation?: EducationEntry;
}

function describeWork({ role, employer }: ExperienceEntry, count: number | null): string {
  if (role === '') return '';
  const introduction = count ? t('years', { role, count }) : role;
  return employer ? t('employer', { introduction, employer }) : introduction;
}

function describeEducation({ school, qualification }: EducationEntry): string {
  if (qualification === '') return t('school', { school });
  return school ? t('education', { qualification, school }) : qualification;
}

/** Writes a summary that claims nothing but `facts`. */
export function draftSummary(facts: SummaryFacts): string {
  const { latestJob, latestEducation, skills, yearsExperience } = facts;
  const sentences = [
    latestJob ? describeWork(latestJob, yearsExperience) : '',
    latestEducation ? describeEducation(latestEducation) : '',
    skills.length > 0 ? t('skills', { skills: skills.slice(0, SKILL_COUNT).join(', ') }) : '',
  ];
  return sentences
    .filter(Boolean)
    .map((sentence) => sentence.replace(/\.?$/, '.'))
    .join(' ');
}
