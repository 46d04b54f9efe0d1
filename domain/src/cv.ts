import type { InferType } from 'yup';
import { profileSchema } from './profiles';
import { resumeSchema } from './resumes';

/** The profile fields that a CV can fill. */
export const cvProfileSchema = profileSchema.omit(['openToWork']);

/** What the seeker reviews after an import: one resume, and the profile fields beside it. */
export const cvSchema = resumeSchema.concat(cvProfileSchema);

export type CvProfile = Required<InferType<typeof cvProfileSchema>>;
export type CvInput = InferType<typeof cvSchema>;
export type Cv = Omit<Required<CvInput>, 'pdfKey'>;

/** The response to an uploaded CV. Nothing is saved until the seeker has reviewed it. */
export interface CvDraft {
  cv: Cv;
  /** True if the CV had no summary and one was written from its facts. */
  isSummaryDrafted: boolean;
  /** The profile fields that already had a value. `cv` holds that value, not the file's. */
  keptFields: string[];
}
