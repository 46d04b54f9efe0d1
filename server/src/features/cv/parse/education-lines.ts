import type { EducationEntry } from '@portal/domain/resumes';
import { getLabelField, parseCell } from './labels';
import { isLocation, removeAddress } from './locations';
import { findPeriod, removePeriod } from './periods';
import { getQualificationLevel } from './qualifications';
import { SCHOOL_WORD } from './vocabulary';
import { countWords, isCapitalized, removeParentheses, splitCells, trimPunctuation } from './words';

type NameField = 'school' | 'qualification';

/** What one line of an education section says. */
export interface EducationLine extends Partial<EducationEntry> {
  course?: string;
  /** Text that is written like a name but has no known word. */
  unknownName?: string;
}

// The separator stays at the start of the next part, so that parts can be joined again.
const PART_BOUNDARY =
  /(?=(?:[,:;] | ?[–—] | - | (?:at|from) | (?:[BM]\.\w+|[HO]ND|NCE|SSCE)\b)(?![^()]*\)))|(?= \([^()]*\)$)/;
const NOTE =
  /^(?:[\w ]*(?:course ?work|courses|project|thesis|dissertation|gpa|subjects|activities)\b[\w ]*:|(?:first|second|third) class|(?:upper|lower) credit|distinction|best |president|member|graduated|dean|.*cum laude)/i;
const MAX_NAME_WORD_COUNT = 14;

function classifyName(text: string): NameField | null {
  const name = removeParentheses(text);
  if (countWords(name) > MAX_NAME_WORD_COUNT) return null;
  if (getQualificationLevel(name) || /\b(?:certificate|trade test)\b/i.test(name))
    return 'qualification';
  if (SCHOOL_WORD.test(name) && (isCapitalized(name) || countWords(name) <= 5)) return 'school';
  return getQualificationLevel(text) ? 'qualification' : null;
}

/** Splits "B.Sc. Physics, Bayero University, Kano" where the kind of name changes. */
function splitNames(text: string): Partial<Record<NameField, string>> {
  const names: Partial<Record<NameField, string>> = {};
  let field: NameField | null = null;
  let unassignedText = '';
  for (const part of text.split(PART_BOUNDARY)) {
    field = classifyName(trimPunctuation(part)) ?? field;
    unassignedText += part;
    if (!field) continue;
    names[field] = (names[field] ?? '') + unassignedText;
    unassignedText = '';
  }
  return names;
}

function cleanName(text: string): string {
  return trimPunctuation(text.replace(/^ (?:at|from) /, ''));
}

export function parseEducationLine(text: string): EducationLine {
  const period = findPeriod(text);
  const cells = splitCells(period ? removePeriod(period) : text).map(parseCell);
  const line: EducationLine = {};
  for (const { field, value } of cells) {
    if (field === 'school' || field === 'qualification' || field === 'course') {
      line[field] = value;
    } else if (!field && !NOTE.test(value) && !getLabelField(value)) {
      const { school, qualification } = splitNames(value);
      line.school ??= school;
      line.qualification ??= qualification;
      if (!school && !qualification && isCapitalized(value) && !isLocation(value))
        line.unknownName ??= value;
    }
  }
  return {
    ...line,
    school: line.school && removeAddress(cleanName(line.school)),
    qualification: line.qualification && cleanName(line.qualification),
    // A course that is still running has a period and no year.
    year: period ? Number(period.end?.slice(0, 4)) || null : undefined,
  };
}
