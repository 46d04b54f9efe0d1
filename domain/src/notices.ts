import { object } from 'yup';
import { createChoiceSchema, flagSchema } from './fields';
import { defineEnumeration, type ValueOf } from './strings';

/** The categories that a user can turn off. A fraud warning is always sent. */
export const OPTIONAL_CATEGORIES = defineEnumeration('noticeCategories', {
  applications: 'Applications',
  messages: 'Messages',
  job_alerts: 'Job alerts',
  reminders: 'Reminders',
  account: 'Your account',
});
export type OptionalCategory = ValueOf<typeof OPTIONAL_CATEGORIES>;

export const CHANNELS = defineEnumeration('noticeChannels', { mail: 'E-mail', push: 'Push' });

export const preferenceSchema = object({
  category: createChoiceSchema(OPTIONAL_CATEGORIES).required(),
  channel: createChoiceSchema(CHANNELS).required(),
  isEnabled: flagSchema.required(),
});
