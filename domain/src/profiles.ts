import { object, type InferType } from 'yup';
import { DISCIPLINES } from './disciplines';
import {
  createChoiceSchema,
  createIntegerSchema,
  createMultiChoiceSchema,
  flagSchema,
  lineSchema,
} from './fields';
import { LIMITS } from './limits';
import { STATES } from './states';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';

const t = defineStrings('profiles', { nameRequired: 'Enter your full name' });

export const profileSchema = object({
  fullName: lineSchema.required(() => t('nameRequired')),
  headline: lineSchema,
  phone: lineSchema.nullable(),
  state: createChoiceSchema(STATES).nullable(),
  city: lineSchema,
  disciplines: createMultiChoiceSchema(DISCIPLINES),
  yearsExperience: createIntegerSchema(0, LIMITS.yearsExperience),
  openToWork: flagSchema.nullable(),
});

export type ProfileInput = InferType<typeof profileSchema>;

/** The eight fields that count towards completeness, each labelled with its suggestion. */
export const COMPLETENESS_FIELDS = defineEnumeration('completenessFields', {
  fullName: 'Add your name',
  headline: 'Add a headline',
  state: 'Add your state',
  city: 'Add your city',
  disciplines: 'Choose your disciplines',
  yearsExperience: 'Add your years of experience',
  defaultResumeId: 'Set a default resume',
  openToWork: 'Say whether you are open to work',
});

export type CompletenessField = ValueOf<typeof COMPLETENESS_FIELDS>;

export function getMissingProfileFields(
  profile: Record<CompletenessField, unknown>,
): CompletenessField[] {
  return COMPLETENESS_FIELDS.values.filter((field) => {
    const value = profile[field];
    return value === null || value === '' || (Array.isArray(value) && value.length === 0);
  });
}

/** Returns the percentage of the completeness fields that are filled. */
export function getProfileCompleteness(profile: Record<CompletenessField, unknown>): number {
  const missingShare = getMissingProfileFields(profile).length / COMPLETENESS_FIELDS.values.length;
  return Math.round(100 * (1 - missingShare));
}
