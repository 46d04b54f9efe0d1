import { defineEnumeration, defineStrings, type ValueOf } from './strings';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Lagos is UTC+1 all year, and Hermes does not guarantee the Africa/Lagos time zone.
const LAGOS_OFFSET_MS = HOUR_MS;

export const MONTHS = defineEnumeration('months', {
  '1': 'Jan',
  '2': 'Feb',
  '3': 'Mar',
  '4': 'Apr',
  '5': 'May',
  '6': 'Jun',
  '7': 'Jul',
  '8': 'Aug',
  '9': 'Sep',
  '10': 'Oct',
  '11': 'Nov',
  '12': 'Dec',
});

const WEEKDAYS = defineEnumeration<string>('weekdays', {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
});

const t = defineStrings('dates', {
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo_one: '1 hour ago',
  hoursAgo_other: '{{count}} hours ago',
  daysAgo_one: '1 day ago',
  daysAgo_other: '{{count}} days ago',
});

/** A point in time: a Date on the server, an ISO 8601 string after JSON transport. */
export type Instant = Date | string;

export function addMilliseconds(instant: Instant, milliseconds: number): Date {
  return new Date(new Date(instant).getTime() + milliseconds);
}

/** Returns the calendar date in Lagos as "2027-03-01". */
export function getLagosDate(instant: Instant): string {
  return addMilliseconds(instant, LAGOS_OFFSET_MS).toISOString().slice(0, 10);
}

export function isCalendarDate(text: string): boolean {
  return (
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    getLagosDate(text) === text
  );
}

/** Formats "2027-03" as "Mar 2027". */
export function formatMonth(month: string): string {
  const monthNumber = String(Number(month.slice(5, 7))) as ValueOf<typeof MONTHS>;
  return `${MONTHS.getLabel(monthNumber)} ${month.slice(0, 4)}`;
}

/** Formats an instant or a calendar date as "1 Mar 2027", in Lagos. */
export function formatDate(instant: Instant): string {
  const date = getLagosDate(instant);
  return `${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** Formats an instant or a calendar date as "Monday 1 Mar 2027", in Lagos. */
export function formatDateWithWeekday(instant: Instant): string {
  const weekdayIndex = new Date(getLagosDate(instant)).getUTCDay();
  return `${WEEKDAYS.getLabel(String(weekdayIndex))} ${formatDate(instant)}`;
}

/** Formats the time since `instant` as "3 hours ago", or as its date after 30 days. */
export function formatAge(instant: Instant, now: Date): string {
  const ageMs = now.getTime() - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return t('justNow');
  if (ageMs < HOUR_MS) return t('minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < 30 * DAY_MS) return t('daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  return formatDate(instant);
}
