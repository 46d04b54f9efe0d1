import { defineStrings } from './strings';

export const RESPONSE_RATE_RULES = {
  minApplicationCount: 10,
  /** An application counts while its age in days is within these bounds. */
  minAgeDays: 14,
  maxAgeDays: 180,
} as const;

const t = defineStrings('responseRate', {
  share: 'Answers {{percent}}% of applications',
  shareAndSpeed_one: 'Answers {{percent}}% of applications, usually within a day',
  shareAndSpeed_other: 'Answers {{percent}}% of applications, usually within {{count}} days',
});

export interface ResponseRate {
  answeredPercent: number;
  /** The median time to an answer, rounded up. Null if no application was answered. */
  medianDays: number | null;
}

export function formatResponseRate({ answeredPercent: percent, medianDays }: ResponseRate): string {
  return medianDays === null
    ? t('share', { percent })
    : t('shareAndSpeed', { percent, count: medianDays });
}
