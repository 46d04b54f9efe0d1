// A season stands for its first month.
const MONTH_PATTERNS =
  'jan|winter feb mar|spring apr may jun|summer jul aug sep|fall|autumn oct nov dec'
    .split(' ')
    .map((source) => new RegExp(source, 'i'));

const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|winter|spring|summer|fall|autumn)\.?`;
const DAY = String.raw`\d{1,2}(?: ?(?:st|nd|rd|th))?`;
// An unfilled template has "20XX".
const YEAR = String.raw`(?:19|20)(?:\d\d|XX)`;
const MONTH_NUMBER = String.raw`(?:1[0-2]|0?[1-9])`;
const DATE = [
  String.raw`(?:${DAY} (?:of )?)?${MONTH}(?: ${DAY},)?[ ,/-]{0,2}(?:${YEAR}|['’]\d\d)`,
  String.raw`(?:\d{1,2}[/.-])?${MONTH_NUMBER}[/.-]${YEAR}`,
  String.raw`${YEAR}[/-](?:0[1-9]|1[0-2])(?!\d)`,
  YEAR,
].join('|');
const ONGOING = String.raw`(?:(?:till|to|until) ?)?(?:the )?(?:present(?: day)?|date|now|current(?:ly)?|ongoing|today)`;
const RANGE_SEPARATOR = String.raw`\s?(?:[-–—−‑~/]{1,2}|to|till|until|and)\s?|\s`;

const PERIOD = new RegExp(
  String.raw`(?<![\p{L}\d/])(?:(?<prefix>from|since|between|in):? )?` +
    String.raw`(?:(?<start>${DATE}|${MONTH})(?! ${YEAR})(?:${RANGE_SEPARATOR})(?<end>${DATE}|${ONGOING})` +
    String.raw`|(?<date>${DATE})(?: ?[-–/] ?(?<shortEndYear>\d\d))?)(?![\p{L}\d])`,
  'iu',
);

/** A length of service, such as "(2 years 4 months)" or "· 2 yrs". */
export const DURATION = /^[ ·(]*(?:\d+ (?:years?|yrs?|months?|mos?),? ?)+(?:\)|$)/i;

export interface Period {
  /** A month such as "2021-03". A year with no month starts in January and ends in December. */
  start: string | null;
  /** Null while the period is ongoing. */
  end: string | null;
}

export interface PeriodMatch extends Period {
  isRange: boolean;
  textBefore: string;
  textAfter: string;
}

function findYear(date: string): string | undefined {
  const shortYear = /['’](\d\d)/.exec(date)?.[1];
  if (shortYear) return `${Number(shortYear) > 60 ? 19 : 20}${shortYear}`;
  return /(?:19|20)\d\d/.exec(date)?.[0];
}

/** Numeric dates have the day before the month, as in Nigeria. */
function findMonthNumber(date: string): number | undefined {
  const nameIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(date));
  if (nameIndex !== -1) return nameIndex + 1;
  const [, beforeYear, afterYear] = /(\d{1,2})[/.-]\d{4}|\d{4}[/-](\d\d)/.exec(date) ?? [];
  return Number(beforeYear ?? afterYear) || undefined;
}

function parseMonth(date: string, defaultMonth: number, defaultYear?: string): string | null {
  const year = findYear(date) ?? defaultYear;
  return year ? `${year}-${String(findMonthNumber(date) ?? defaultMonth).padStart(2, '0')}` : null;
}

/** Finds the first date or date range in `text`, such as "Jan. 2019 till date" or "2014/2015". */
export function findPeriod(text: string): PeriodMatch | null {
  const match = PERIOD.exec(text);
  if (!match?.groups) return null;
  const { prefix, date = '', shortEndYear } = match.groups;
  const isSince = prefix?.toLowerCase() === 'since';
  const startText = match.groups.start ?? date;
  let endText = match.groups.end ?? (isSince ? '' : date);
  if (shortEndYear) endText = `'${shortEndYear}`;

  const start = parseMonth(startText, 1, findYear(endText));
  const end = parseMonth(endText, 12);
  const isReversed = start !== null && end !== null && end < start;
  return {
    start: isReversed ? parseMonth(endText, 1) : start,
    end: isReversed ? parseMonth(startText, 12, findYear(endText)) : end,
    isRange: endText !== date,
    textBefore: text.slice(0, match.index),
    textAfter: text.slice(match.index + match[0].length).replace(DURATION, ''),
  };
}

/** Returns the line without its period. The text on the two sides becomes separate cells. */
export function removePeriod({ textBefore, textAfter }: PeriodMatch): string {
  const isInParentheses = /\([^)]*$/.test(textBefore);
  return isInParentheses
    ? textBefore + textAfter.replace(')', ')\t')
    : `${textBefore}\t${textAfter}`;
}

/** True if `text` has a date or a date range and no other word. */
export function isPeriodOnly(text: string): boolean {
  const period = findPeriod(text);
  return period !== null && !/[\p{L}\d]/u.test(removePeriod(period));
}
