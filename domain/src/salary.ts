import { formatInteger } from './numbers';
import { defineStrings } from './strings';

export const MINIMUM_WAGE_NGN = 70_000;

const t = defineStrings('salary', {
  notStated: 'Pay not stated',
  exact: '{{amount}} / month',
  from: 'From {{amount}} / month',
  upTo: 'Up to {{amount}} / month',
  range: '{{minimum}} – {{maximum}} / month',
});

export interface SalaryRange {
  salaryMinNgn: number | null;
  salaryMaxNgn: number | null;
}

export function hasSalary(salary: SalaryRange): boolean {
  return salary.salaryMinNgn !== null || salary.salaryMaxNgn !== null;
}

export function formatNaira(amount: number): string {
  return `₦${formatInteger(amount)}`;
}

export function formatSalary({
  salaryMinNgn: minimum,
  salaryMaxNgn: maximum,
}: SalaryRange): string {
  if (minimum === null) {
    return maximum === null ? t('notStated') : t('upTo', { amount: formatNaira(maximum) });
  }
  if (maximum === null) return t('from', { amount: formatNaira(minimum) });
  if (minimum === maximum) return t('exact', { amount: formatNaira(minimum) });
  return t('range', { minimum: formatNaira(minimum), maximum: formatNaira(maximum) });
}

// "#" is the usual substitute for "₦" on keyboards that lack it.
const AMOUNT_PATTERN = /^(?:₦|ngn|n|#)?(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d+))?(k|m)?(?:naira|ngn)?$/;
const MULTIPLIERS: Record<string, number> = { k: 1_000, m: 1_000_000 };

/** Parses "250,000", "₦250,000.00", "N250000" or "250k" to whole naira. Returns NaN otherwise. */
export function parseNaira(text: string): number {
  const match = AMOUNT_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return NaN;
  const [, integerPart = '', fraction = '0', suffix = ''] = match;
  // "250.000" could mean 250 or 250,000.
  if (suffix === '' && fraction.length > 2) return NaN;
  return Math.round(
    Number(`${integerPart.replaceAll(',', '')}.${fraction}`) * (MULTIPLIERS[suffix] ?? 1),
  );
}
