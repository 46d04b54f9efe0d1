import type { Line } from '../read/document';
import { cleanHeading, findKeywordKind, getHeadingKind, type SectionKind } from './headings';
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
  /^(?:.*\bpage \d+(?: ?(?:\/|of) ?\d+)?|\d{1,2}(?: ?(?:\/|of) ?\d{1,2})?|\d+ \| p ?a ?g ?e)$/i;
/** Headings that are never a label, a skill or a subheading inside another section. */
const UNAMBIGUOUS_HEADING =
  /refere|hobbies|experience|employment|education|objective|personal|attended|certifications|^skills|declaration/i;
const REFEREE_DETAIL = /contact|training|information/i;
const TITLE_AND_CONTENT = /^(refere\w+(?= [–—-] )|[^:\t]*)[:\t –—-]*(.*)$/i;
const MAX_HEADING_WORD_COUNT = 7;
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
function findStyledHeadingKind(title: Line, { kind, heading, lines }: Section): SectionKind | null {
  const text = cleanHeading(title.text);
  if (!heading || !hasSameStyle(title, heading)) return null;
  if (countWords(text) > MAX_HEADING_WORD_COUNT || /[\d,.]/.test(text)) return null;
  if (ROLE_WORD.test(text) || ORGANIZATION_WORD.test(text)) return null;
  const isDistinctStyle = lines.length > 0 && !lines.some((line) => hasSameStyle(line, heading));
  const isSkillsHeading = kind !== 'skills' && text.endsWith('SKILLS');
  return isDistinctStyle || isSkillsHeading ? findKeywordKind(text) : null;
}

/** True if `title` labels a value of the current section, as "Qualification" does under Education. */
function isFieldOfSection(title: Line, content: string, { kind }: Section): boolean {
  if (kind === 'experience')
    return NYSC.test(title.text) || /^(?:siwes|internship|industrial training)\b/i.test(title.text);
  if (content === '') return false;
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

/** A referee's own lines, such as "Contact: …" or a department, may read like headings. */
function endsReferees(title: Line, content: string, { heading, lines }: Section): boolean {
  const isHeadingStyle = heading !== null && hasSameStyle(title, heading);
  if (UNAMBIGUOUS_HEADING.test(title.text)) return isHeadingStyle || content === '';
  const isBodyStyle = lines.some((line) => hasSameStyle(line, title));
  if (content !== '') return isHeadingStyle && !isBodyStyle && !getLabelField(title.text);
  return (
    isUpperCase(title.text) || (isHeadingStyle && !(isBodyStyle && REFEREE_DETAIL.test(title.text)))
  );
}

function findSectionKind(title: Line, content: string, current: Section): SectionKind | null {
  const kind = getHeadingKind(title.text);
  if (!kind) return content === '' ? findStyledHeadingKind(title, current) : null;
  const isHeadingStyle = current.heading ? hasSameStyle(title, current.heading) : true;
  if (current.kind === 'referees') return endsReferees(title, content, current) ? kind : null;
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
    const [, titleText = '', content = ''] = TITLE_AND_CONTENT.exec(line.text) ?? [];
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
