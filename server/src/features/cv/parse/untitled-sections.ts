import type { Line } from '../read/document';
import { parseEducationLine } from './education-lines';
import { parseExperience } from './experience';
import { getHeadingKind, type SectionKind } from './headings';
import { parseJobLines } from './job-lines';
import { getRoleScore, splitJobNames } from './job-names';
import { parseCell } from './labels';
import { findPeriod } from './periods';
import type { Section } from './sections';
import { countWords, isCapitalized, splitCells } from './words';

const MIN_SKILL_COUNT = 4;
const MAX_SKILL_WORD_COUNT = 3;
const LABELLED_LIST = /^(certifications?|(?:\w+ )?skills)(?:: |\t)(.+)$/i;

/** Returns the index of the first job's first line, or -1. */
function findFirstJobIndex(lines: Line[]): number {
  const labelledIndex = lines.findIndex((line) => parseCell(line.text).field === 'employer');
  const periodIndex = lines.findIndex(
    (line) => findPeriod(line.text)?.isRange && parseJobLines([line])[0]?.period,
  );
  const startIndex = [periodIndex, periodIndex - 1, periodIndex - 2]
    .filter((index) => index >= 0)
    .find((index) => {
      const [entry] = parseExperience(lines.slice(index));
      return entry?.role && entry.employer;
    });
  const datedIndex = startIndex ?? periodIndex;
  return labelledIndex === -1 ? datedIndex : Math.min(labelledIndex, datedIndex);
}

/** True if `line` names a qualification or a school, and it or `next` names the other. */
function startsEducation(line: Line, next: Line | undefined): boolean {
  const first = parseEducationLine(line.text);
  const second = parseEducationLine(next?.text ?? '');
  const qualification = first.qualification ?? (first.school && second.qualification);
  if (!qualification || !(first.school ?? second.school)) return false;
  return isCapitalized(qualification) && getRoleScore(qualification) <= 0;
}

function isSkillList({ text, isListItem }: Line): boolean {
  const items = splitCells(text).flatMap((cell) => cell.split(', '));
  return (
    !isListItem &&
    !findPeriod(text) &&
    items.length >= MIN_SKILL_COUNT &&
    items.every((item) => /^\p{Lu}/u.test(item) && countWords(item) <= MAX_SKILL_WORD_COUNT) &&
    items.every((item) => getRoleScore(item) === 0)
  );
}

/** Returns the kind of section that the content of `line` starts, or null if it continues one. */
function inferSectionKind(line: Line, next: Line | undefined): SectionKind | null {
  const cells = splitCells(line.text);
  if (startsEducation(line, next)) return 'education';
  if (isSkillList(line)) return 'skills';
  if (findPeriod(line.text)?.isRange) return cells.some(splitJobNames) ? 'experience' : null;
  const isCertification = cells.some((cell) => /\bCertifi/.test(cell) && isCapitalized(cell));
  return isCertification && !line.isListItem ? 'certifications' : null;
}

/** Splits off the jobs, and what follows them, where they have no headings. */
function splitByContent(section: Section): Section[] {
  if (section.kind !== 'personal' && section.kind !== 'summary') return [section];
  const startIndex = findFirstJobIndex(section.lines);
  if (startIndex === -1) return [section];
  const sections = [{ ...section, lines: section.lines.slice(0, startIndex) }];
  const lines = section.lines.slice(startIndex);
  let kind: SectionKind = 'experience';
  for (const [index, line] of lines.entries()) {
    kind = inferSectionKind(line, lines[index + 1]) ?? kind;
    const current = sections.at(-1);
    if (current?.kind === kind) current.lines.push(line);
    else sections.push({ kind, heading: null, lines: [line] });
  }
  return sections;
}

/** Moves a line such as "Certifications: PMP" under "Additional information" to its own section. */
function splitLabelledLists(section: Section): Section[] {
  if (section.kind !== 'other' && section.kind !== 'skills') return [section];
  return section.lines.map((line) => {
    const [, label = '', text = ''] = LABELLED_LIST.exec(line.text) ?? [];
    const kind = getHeadingKind(label);
    return kind
      ? { kind, heading: null, lines: [{ ...line, text }] }
      : { ...section, lines: [line] };
  });
}

/** Adds the sections that have no heading line. */
export function splitUntitledSections(sections: Section[]): Section[] {
  const hasExperience = sections.some((section) => section.kind === 'experience');
  return (hasExperience ? sections : sections.flatMap(splitByContent)).flatMap(splitLabelledLists);
}
