import { object, type InferType } from 'yup';
import { formatMonth } from './dates';
import {
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  lineSchema,
  monthSchema,
  tokenSchema,
} from './fields';
import { LIMITS } from './limits';
import { defineStrings } from './strings';
import { cleanLine, deduplicateLines } from './text';

const MIN_SUMMARY_LENGTH = 50;
const MIN_SKILL_COUNT = 3;

export const EDUCATION_YEARS = { min: 1940, max: 2099 };

const t = defineStrings('resumes', {
  title: 'Add a title',
  summary: 'Write a summary of at least {{count}} characters',
  history: 'Add your experience or education',
  skills: 'Add at least {{count}} skills',
  endBeforeStart: 'The end cannot be before the start',
  present: 'Present',
});

const experienceSchema = object({
  employer: lineSchema.default(''),
  role: lineSchema.default(''),
  start: monthSchema.default(null),
  end: monthSchema.default(null).test(
    'order',
    () => t('endBeforeStart'),
    (end, { parent }) => {
      const { start } = parent as { start: unknown };
      return !end || typeof start !== 'string' || end >= start;
    },
  ),
  details: createTextSchema(LIMITS.paragraphLength).default(''),
});

const educationSchema = object({
  school: lineSchema.default(''),
  qualification: lineSchema.default(''),
  year: createIntegerSchema(EDUCATION_YEARS.min, EDUCATION_YEARS.max).default(null),
});

function isStringArray(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

const uniqueLinesSchema = createListSchema(lineSchema.defined(), LIMITS.resumeEntryCount).transform(
  (value: unknown) =>
    isStringArray(value) && value.length <= LIMITS.resumeEntryCount
      ? deduplicateLines(value.map(cleanLine))
      : value,
);

/** A draft may omit any field. `getResumeGaps` holds the stricter rules for applying. */
export const resumeSchema = object({
  title: lineSchema,
  summary: createTextSchema(LIMITS.paragraphLength),
  experience: createListSchema(experienceSchema, LIMITS.resumeEntryCount),
  education: createListSchema(educationSchema, LIMITS.resumeEntryCount),
  skills: uniqueLinesSchema,
  certifications: uniqueLinesSchema,
  pdfKey: tokenSchema.nullable(),
});

export type ExperienceEntry = InferType<typeof experienceSchema>;
export type EducationEntry = InferType<typeof educationSchema>;
export type ResumeInput = InferType<typeof resumeSchema>;
export type ResumeContent = Required<ResumeInput>;

export const EMPTY_RESUME: ResumeContent = {
  title: '',
  summary: '',
  experience: [],
  education: [],
  skills: [],
  certifications: [],
  pdfKey: null,
};

/** Returns the editable fields of a stored resume, without its id and metadata. */
export function getResumeContent(resume: ResumeContent): ResumeContent {
  const { title, summary, experience, education, skills, certifications, pdfKey } = resume;
  return { title, summary, experience, education, skills, certifications, pdfKey };
}

export interface ResumeGap {
  section: 'title' | 'summary' | 'history' | 'skills';
  message: string;
}

/** Returns what `resume` lacks. A resume with no gaps is complete and can be used to apply. */
export function getResumeGaps(resume: ResumeContent): ResumeGap[] {
  const gaps: ResumeGap[] = [];
  const hasHistory =
    resume.experience.some((entry) => entry.role !== '' || entry.employer !== '') ||
    resume.education.some((entry) => entry.school !== '' || entry.qualification !== '');
  if (resume.title.trim() === '') gaps.push({ section: 'title', message: t('title') });
  if (resume.summary.trim().length < MIN_SUMMARY_LENGTH) {
    gaps.push({ section: 'summary', message: t('summary', { count: MIN_SUMMARY_LENGTH }) });
  }
  if (!hasHistory) gaps.push({ section: 'history', message: t('history') });
  if (resume.skills.length < MIN_SKILL_COUNT) {
    gaps.push({ section: 'skills', message: t('skills', { count: MIN_SKILL_COUNT }) });
  }
  return gaps;
}

/** Returns "Mar 2021 – Present", or an empty string for an entry with no dates. */
export function formatPeriod({ start, end }: Pick<ExperienceEntry, 'start' | 'end'>): string {
  if (!start) return end ? formatMonth(end) : '';
  return `${formatMonth(start)} – ${end ? formatMonth(end) : t('present')}`;
}
