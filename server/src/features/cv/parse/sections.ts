import type { Line } from '../read/document';
import { findKeywordKind, getHeadingKind, type SectionKind } from './headings';
import { getLabelField, isTableHeader } from './labels';
import { JOB_SUBHEADING, NYSC, ORGANIZATION_WORD, ROLE_WORD } from './vocabulary';
import { countWords, isUpperCase } from './words';

export interface Section {
  /** The text before the first heading is "personal". */
  kind: SectionKind;
  heading: Line | null;
  lines: Line[];
}

const PAGE_NUMBER =
  /^(?:.*\bpage \d+(?: of \d+)?|\d{1,2}(?: ?(?:\/|of) ?\d{1,2})?|\d+ \| p ?a ?g ?e)$/i;
/** Headings that are never a label, a skill or a subheading inside another section. */
const UNAMBIGUOUS_HEADING =
  /refere|hobbies|experience|employment|education|objective|personal|attended|certifications|^skills|declaration/i;
const MAX_HEADING_WORD_COUNT = 5;
const MIN_NAME_FONT_SIZE = 16;

function hasSameStyle(first: Line, second: Line): boolean {
  return (
    first.fontKey === second.fontKey &&
    first.fontSize === second.fontSize &&
    first.isListItem === second.isListItem &&
    isUpperCase(first.text) === isUpperCase(second.text)
  );
}

/** Finds a heading with words of its own, such as "Clinical Experience", by its style. */
function findStyledHeadingKind(title: Line, { heading, lines }: Section): SectionKind | null {
  const isShortPhrase =
    countWords(title.text) <= MAX_HEADING_WORD_COUNT && !/[\d,.]/.test(title.text);
  if (!isShortPhrase || ROLE_WORD.test(title.text) || ORGANIZATION_WORD.test(title.text))
    return null;
  if (!heading)
    return isUpperCase(title.text) && /EXPERIENCE$/.test(title.text) ? 'experience' : null;
  const isHeadingStyle =
    hasSameStyle(title, heading) &&
    lines.length > 0 &&
    !lines.some((line) => hasSameStyle(line, heading));
  const isCapitalHeading =
    hasSameStyle(title, heading) && /(?:EXPERIENCE|SKILLS)$/.test(title.text);
  return isHeadingStyle || isCapitalHeading ? findKeywordKind(title.text) : null;
}

/** True if `title` labels a value of the current section, as "Qualification" does under Education. */
function isFieldOfSection(title: Line, content: string, { kind }: Section): boolean {
  if (kind === 'experience')
    return NYSC.test(title.text) || /^(?:siwes|internship|industrial training)\b/i.test(title.text);
  if (content === '') return false;
  if (kind === 'referees') return true;
  return (
    (kind === 'education' || kind === 'qualifications') &&
    /^(?:institution|qualification|certificate)(?: obtained| attended)?$/i.test(title.text)
  );
}

/** "Key achievements" belongs to a job unless its style differs from that of the job's lines. */
function isJobSubheading(title: Line, { kind, lines }: Section): boolean {
  return (
    kind === 'experience' &&
    JOB_SUBHEADING.test(title.text) &&
    !isUpperCase(title.text) &&
    lines.some((line) => hasSameStyle(line, title))
  );
}

function findSectionKind(title: Line, content: string, current: Section): SectionKind | null {
  const kind = getHeadingKind(title.text);
  if (!kind) return content === '' ? findStyledHeadingKind(title, current) : null;
  const isHeadingStyle = current.heading ? hasSameStyle(title, current.heading) : true;
  if (current.kind === 'referees' && isHeadingStyle && !getLabelField(title.text)) return kind;
  if (isFieldOfSection(title, content, current) || isJobSubheading(title, current)) return null;
  if (isHeadingStyle || kind === 'referees') return kind;
  if (title.isListItem) return null;
  if (current.kind === 'personal') return content === '' || kind !== 'other' ? kind : null;
  return content === '' && (UNAMBIGUOUS_HEADING.test(title.text) || isUpperCase(title.text))
    ? kind
    : null;
}

/** Beside a sidebar, the name comes after the sidebar's sections. It has the largest type. */
function findNameLine(lines: Line[]): Line | undefined {
  const [largest] = lines.toSorted((first, second) => second.fontSize - first.fontSize);
  return largest && largest.fontSize >= MIN_NAME_FONT_SIZE ? largest : undefined;
}

/** Splits lines at their headings. A heading may share its line with content, as in "Skills: Excel". */
export function splitSections(lines: Line[]): Section[] {
  let current: Section = { kind: 'personal', heading: null, lines: [] };
  const sections = [current];
  const nameLine = findNameLine(lines);
  for (const line of lines.filter(({ text }) => !PAGE_NUMBER.test(text))) {
    const [, titleText = '', content = ''] = /^([^:\t]*)[:\t -]*(.*)$/.exec(line.text) ?? [];
    const title = { ...line, text: titleText.trim() };
    const kind = findSectionKind(title, content, current);
    if (!kind) {
      if ((line === nameLine || line.startsColumn) && current.heading) {
        current = { kind: 'personal', heading: null, lines: [] };
        sections.push(current);
      }
      current.lines.push(line);
      continue;
    }
    current = { kind, heading: title, lines: [] };
    sections.push(current);
    if (isTableHeader(line.text)) current.lines.push(line);
    else if (content !== '')
      current.lines.push({ text: content, isListItem: false, fontSize: 0, fontKey: '' });
  }
  return sections;
}
