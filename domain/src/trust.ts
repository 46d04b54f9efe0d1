import { object } from 'yup';
import {
  createChoiceSchema,
  createTextSchema,
  idSchema,
  lineSchema,
  tokenSchema,
  transformString,
} from './fields';
import { LIMITS } from './limits';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';
import { cleanLine } from './text';

const t = defineStrings('trust', {
  reasonRequired: 'Choose what is wrong',
  explanationRequired: 'Give a reason. The owner will read it',
  notCacNumber: 'Enter the number on your certificate, such as RC 1234567',
  certificateRequired: 'Attach your CAC certificate',
});

export const TRUST_RULES = {
  reportersToHoldCompany: 3,
  reporterMinAccountAgeDays: 3,
  evidenceRetentionDays: 90,
} as const;

export const REPORT_TARGETS = defineEnumeration('reportTargets', {
  job: 'job',
  company: 'company',
  message: 'message',
});
export type ReportTarget = ValueOf<typeof REPORT_TARGETS>;

export const REPORT_REASONS = defineEnumeration('reportReasons', {
  asked_for_money: 'Asked for money or bank details',
  fake: 'Fake or misleading',
  abusive: 'Abusive or offensive',
  other: 'Something else',
});

export const reportSchema = object({
  target: createChoiceSchema(REPORT_TARGETS).required(),
  targetId: idSchema,
  reason: createChoiceSchema(REPORT_REASONS).required(() => t('reasonRequired')),
  details: createTextSchema(LIMITS.messageLength).default(''),
});

export const verificationRequestSchema = object({
  cacNumber: lineSchema
    .transform(
      transformString((text) =>
        cleanLine(text)
          .toUpperCase()
          .replace(/NUMBER|NO|[ .:,/-]/g, ''),
      ),
    )
    .required(() => t('notCacNumber'))
    .matches(/^(?:CAC)?(?:RC|BN|IT|LL?P)?\d{1,10}$/, { message: () => t('notCacNumber') }),
  certificateKey: tokenSchema.required(() => t('certificateRequired')),
});

/** An operator's decision about the row `id`. */
export const decisionSchema = object({
  id: idSchema,
  reason: createTextSchema(LIMITS.messageLength).required(() => t('explanationRequired')),
});
