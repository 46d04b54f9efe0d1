import type { Line } from '../read/document';
import type { SectionKind } from './headings';
import { isLocation } from './locations';
import { findPeriod } from './periods';
import { FULL_DATE } from './private-data';
import type { Section } from './sections';
import { splitCells, trimPunctuation } from './words';

const DATED_KINDS: SectionKind[] = ['education', 'experience', 'certifications'];
const DATE_WITH_DAY = new RegExp(`^\\W*${FULL_DATE}\\b`, 'i');
const YEAR = /\b(?:19|20)\d\d\b/g;
/** The age at which nursery school starts. No other year of a CV is closer to the year of birth. */
const MIN_AGE_YEARS = 3;

/** True for "4th June 1990" and "04/06/1990, Enugu". */
function isBareDate({ text }: Line): boolean {
  const period = findPeriod(text);
  if (!period || period.isRange || !DATE_WITH_DAY.test(text)) return false;
  return splitCells(trimPunctuation(period.textAfter)).every(isLocation);
}

function listYears({ text }: Line): number[] {
  return (text.match(YEAR) ?? []).map(Number);
}

/** A section with several bare dates dates its entries that way, so none of them is a birth date. */
function findBirthDateLine({ lines }: Section, datedLines: Line[]): Line | undefined {
  const [line, ...otherBareDates] = lines.filter(isBareDate);
  if (!line || otherBareDates.length > 0) return undefined;
  const year = Math.min(...listYears(line));
  const otherYears = datedLines.filter((other) => other !== line).flatMap(listYears);
  return otherYears.every((otherYear) => otherYear >= year + MIN_AGE_YEARS) ? line : undefined;
}

/** Removes an unlabelled date of birth: a full date on its own line, years before any other date. */
export function removeBirthDate(sections: Section[]): Section[] {
  const datedSections = sections.filter(({ kind }) => DATED_KINDS.includes(kind));
  const datedLines = datedSections.flatMap(({ lines }) => lines);
  const birthDateLines = datedSections.map((section) => findBirthDateLine(section, datedLines));
  return sections.map((section) => ({
    ...section,
    lines: section.lines.filter((line) => !birthDateLines.includes(line)),
  }));
}
