import { object, string, type InferType, type Schema } from 'yup';
import { EMPLOYER_STAGES, stageMessageSchema, STAGES } from './applications';
import {
  createChoiceSchema,
  createIntegerSchema,
  createListSchema,
  createMultiChoiceSchema,
  createTextSchema,
  idSchema,
  lineSchema,
} from './fields';
import { MUST_HAVE_STATUSES } from './fit';
import { LIMITS } from './limits';
import { STATES } from './states';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';

const t = defineStrings('desk', { selectionRequired: 'Choose the applicants, or give a filter' });

export const APPLICANT_SORTS = defineEnumeration('applicantSorts', {
  fit: 'Best fit first',
  newest: 'Newest first',
});
export type ApplicantSort = ValueOf<typeof APPLICANT_SORTS>;

export const applicantFilterSchema = object({
  keyword: lineSchema,
  stages: createMultiChoiceSchema(STAGES),
  mustHaves: createChoiceSchema(MUST_HAVE_STATUSES),
  state: createChoiceSchema(STATES),
  minYears: createIntegerSchema(0, LIMITS.yearsExperience),
});
export type ApplicantFilter = InferType<typeof applicantFilterSchema>;

export const moveApplicantsSchema = object({
  jobId: idSchema,
  stage: string().oneOf(EMPLOYER_STAGES).required(),
  message: stageMessageSchema,
  ids: createListSchema(idSchema, LIMITS.selectedApplicantCount).when('filter', {
    is: undefined,
    then: (schema: Schema<string[] | undefined>) =>
      schema.defined(() => t('selectionRequired')) as typeof schema,
  }),
  filter: applicantFilterSchema.optional().default(undefined),
  excludedIds: createListSchema(idSchema, LIMITS.selectedApplicantCount),
  /** Excludes the applications that arrived after the one with this id. */
  upToId: idSchema.optional(),
});

export const noteSchema = object({ text: createTextSchema(LIMITS.paragraphLength).defined() });

export function getApplicantsCsvPath(jobId: string): string {
  return `/api/jobs/${jobId}/applicants.csv`;
}
