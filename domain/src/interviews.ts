import { object, string, type InferType } from 'yup';
import { companySchema } from './companies';
import { addMilliseconds, DAY_MS, formatDateWithWeekday, HOUR_MS, type Instant } from './dates';
import {
  createChoiceSchema,
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  lineSchema,
} from './fields';
import { LIMITS } from './limits';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';

/** In order of preference. */
const REMINDER_LEAD_TIMES_MS = [DAY_MS, 2 * HOUR_MS];

const t = defineStrings('interviews', {
  dateRequired: 'Choose a date',
  timeRequired: 'Choose a time',
  notTime: 'Use a 24-hour time such as 14:30',
  locationRequired: 'Give an address or a link',
  noteRequired: 'Say which days and times suit you',
  morningTime: '{{time}} am',
  afternoonTime: '{{time}} pm',
  dateAndTime: '{{date}}, {{time}} (WAT)',
});

export const INVITATION_RESPONSES = defineEnumeration('invitationResponses', {
  accepted: 'Accepted',
  declined: 'Declined',
  reschedule: 'Another time requested',
});
export type InvitationResponse = ValueOf<typeof INVITATION_RESPONSES>;

/** `date` and `time` are in Lagos. */
export const invitationSchema = object({
  date: dateSchema.required(() => t('dateRequired')),
  time: string()
    .required(() => t('timeRequired'))
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: () => t('notTime') }),
  durationMinutes: createIntegerSchema(5, LIMITS.interviewMinutes).nonNullable().default(60),
  link: companySchema.fields.website as ReturnType<typeof lineSchema.nullable>,
  address: lineSchema.default('').when('link', {
    is: (link: unknown) => !link,
    then: (schema) => schema.required(() => t('locationRequired')),
  }),
  message: createTextSchema(LIMITS.messageLength).default(''),
});
export type InvitationInput = InferType<typeof invitationSchema>;

export const invitationResponseSchema = object({
  response: createChoiceSchema(INVITATION_RESPONSES).required(),
  note: createTextSchema(LIMITS.messageLength)
    .default('')
    .when('response', {
      is: 'reschedule',
      then: (schema) => schema.required(() => t('noteRequired')),
    }),
});

/** Returns the instant of a date ("2027-03-01") and a time ("14:30") in Lagos. */
export function parseLagosTime(date: string, time: string): Date {
  return new Date(`${date}T${time}:00+01:00`);
}

/** Returns the time of day in Lagos as "14:30". */
export function getLagosTime(instant: Instant): string {
  return addMilliseconds(instant, HOUR_MS).toISOString().slice(11, 16);
}

/** Formats "14:30" as "2:30 pm". */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return t(hour < 12 ? 'morningTime' : 'afternoonTime', {
    time: `${hour % 12 || 12}${time.slice(2)}`,
  });
}

/** Formats an instant as "Monday 1 Mar 2027, 2:30 pm (WAT)". */
export function formatInterviewTime(startsAt: Instant): string {
  return t('dateAndTime', {
    date: formatDateWithWeekday(startsAt),
    time: formatTime(getLagosTime(startsAt)),
  });
}

/** Returns null when the interview is so near that the invitation itself is the reminder. */
export function getReminderTime(startsAt: Date, now: Date): Date | null {
  const times = REMINDER_LEAD_TIMES_MS.map((leadTimeMs) => addMilliseconds(startsAt, -leadTimeMs));
  return times.find((time) => time > now) ?? null;
}

export function getCalendarPath(applicationId: string): string {
  return `/api/applications/${applicationId}/interview.ics`;
}
