import { object, type InferType } from 'yup';
import { DISCIPLINES } from './disciplines';
import {
  createChoiceSchema,
  createIntegerSchema,
  createListSchema,
  createMultiChoiceSchema,
  lineSchema,
} from './fields';
import { LIMITS } from './limits';
import { STATES } from './states';
import { defineStrings } from './strings';

const t = defineStrings('candidates', {
  maximumBelowMinimum: 'The most years cannot be below the fewest',
  nameRequired: 'Enter a name for this search',
  years_one: '1 yr',
  years_other: '{{count}} yrs',
  yearRange: '{{minimum}}–{{maximum}} yrs',
  minimumYears: '{{minimum}}+ yrs',
});

const yearsSchema = createIntegerSchema(0, LIMITS.yearsExperience);

/** There is no `openToWorkOnly` field: only seekers who are open to work can be found. */
export const candidateCriteriaSchema = object({
  keyword: lineSchema,
  state: createChoiceSchema(STATES).nullable(),
  disciplines: createMultiChoiceSchema(DISCIPLINES),
  expMin: yearsSchema,
  expMax: yearsSchema.test(
    'order',
    () => t('maximumBelowMinimum'),
    (expMax, { parent }) => {
      const expMin = (parent as { expMin?: unknown } | undefined)?.expMin;
      return typeof expMax !== 'number' || typeof expMin !== 'number' || expMax >= expMin;
    },
  ),
  skills: createListSchema(lineSchema.defined(), LIMITS.searchedSkillCount),
});

export type CandidateCriteria = InferType<typeof candidateCriteriaSchema>;

export const searchNameSchema = object({ name: lineSchema.required(() => t('nameRequired')) });

export function formatYears(yearCount: number): string {
  return t('years', { count: yearCount });
}

/** Returns "3–5 yrs", or an empty string if `criteria` has no experience bound. */
export function formatExperienceRange({ expMin, expMax }: CandidateCriteria): string {
  const minimum = expMin ?? 0;
  if (typeof expMax !== 'number') return minimum > 0 ? t('minimumYears', { minimum }) : '';
  return minimum === expMax ? formatYears(expMax) : t('yearRange', { minimum, maximum: expMax });
}

/** Returns "Lagos, Sales, 3–5 yrs", or an empty string if `criteria` is empty. */
export function formatCriteria(criteria: CandidateCriteria): string {
  const { keyword, state, disciplines = [], skills = [] } = criteria;
  const labels = [
    keyword,
    state && STATES.getLabel(state),
    ...disciplines.map(DISCIPLINES.getLabel),
    formatExperienceRange(criteria),
    ...skills,
  ];
  return labels.filter(Boolean).join(', ');
}
