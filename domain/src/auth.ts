import { object, string } from 'yup';
import { createChoiceSchema, emailSchema, tokenSchema, transformString } from './fields';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';
import { cleanLine } from './text';

const t = defineStrings('auth', { notCode: 'Enter the 6-digit code' });

export const ROLES = defineEnumeration('roles', { seeker: 'Job seeker', employer: 'Employer' });
export type Role = ValueOf<typeof ROLES>;

export const codeSchema = string()
  .transform(transformString((text) => cleanLine(text).replace(/[ -]/g, '')))
  .required(() => t('notCode'))
  .matches(/^\d{6}$/, { message: () => t('notCode') });

export const sendCodeSchema = object({ email: emailSchema, deviceId: tokenSchema });
export const verifyCodeSchema = sendCodeSchema.shape({ code: codeSchema });
export const chooseRoleSchema = object({ role: createChoiceSchema(ROLES).required() });
