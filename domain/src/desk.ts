import { object, type InferType } from 'yup';
import { stageMessageSchema, STAGES } from './applications';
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
import { defineEnumeration, type ValueOf } from './strings';

/** The limit of one selection. A move by filter has none. */
const MAX_SELECTED_COUNT = 5_000;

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
  minYears: createIntegerSchema(0, 60),
});
export type ApplicantFilter = InferType<typeof applicantFilterSchema>;

/** The caller gives `ids` or `filter`. */
export const moveApplicantsSchema = object({
  jobId: idSchema,
  stage: createChoiceSchema(STAGES).required(),
  message: stageMessageSchema,
  ids: createListSchema(idSchema, MAX_SELECTED_COUNT),
  filter: applicantFilterSchema.optional().default(undefined),
  /** Excludes the applications that arrived after the one with this id. */
  upToId: idSchema.optional(),
});

export const noteSchema = object({ text: createTextSchema(LIMITS.paragraphLength).defined() });
