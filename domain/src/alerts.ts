import { addMilliseconds, DAY_MS, getLagosDate } from './dates';
import type { ProfileInput } from './profiles';
import type { SearchFilter } from './search';
import { defineEnumeration, type ValueOf } from './strings';

export const ALERT_FREQUENCIES = defineEnumeration('alertFrequencies', {
  instant: 'At once',
  daily: 'Daily',
  weekly: 'Weekly',
});

export type AlertFrequency = ValueOf<typeof ALERT_FREQUENCIES>;

const MONDAY = 1;
const MID_LEVEL_YEARS = 3;
const SENIOR_LEVEL_YEARS = 7;

/** Returns the first time after `now` at which an alert is due. A digest is due at 07:00 in Lagos. */
export function getNextDueTime(frequency: AlertFrequency, now: Date): Date {
  if (frequency === 'instant') return addMilliseconds(now, 1);
  let dueTime = new Date(`${getLagosDate(now)}T07:00:00+01:00`);
  while (dueTime <= now || (frequency === 'weekly' && dueTime.getUTCDay() !== MONDAY))
    dueTime = addMilliseconds(dueTime, DAY_MS);
  return dueTime;
}

function getExperienceLevel(yearsExperience: number): SearchFilter['experienceLevel'] {
  if (yearsExperience >= SENIOR_LEVEL_YEARS) return 'senior';
  return yearsExperience >= MID_LEVEL_YEARS ? 'mid' : 'entry';
}

/** Returns the search behind "For you". */
export function getProfileFilter({
  disciplines,
  state,
  yearsExperience,
}: Partial<ProfileInput>): SearchFilter {
  return {
    disciplines,
    state,
    experienceLevel:
      typeof yearsExperience === 'number' ? getExperienceLevel(yearsExperience) : null,
  };
}
