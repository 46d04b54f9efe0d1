import type { Cv } from '@portal/domain/cv';
import type { Line } from '../read/document';
import { formatLine } from '../read/lines';
import { removeBirthDate } from './birth-date';
import { findAddress, findHeadline, findPhoneNumber } from './contact';
import { isCertificationLine, parseEducation } from './education';
import { parseExperience } from './experience';
import type { SectionKind } from './headings';
import { formatRole } from './job-names';
import { attachLabels, parseCell } from './labels';
import { parseCertifications, parseSkills } from './lists';
import { isPeriodOnly } from './periods';
import { findPersonName } from './person-name';
import { removePrivateData } from './private-data';
import { getQualificationLevel } from './qualifications';
import { splitSections, type Section } from './sections';
import { splitUntitledSections } from './untitled-sections';
import { countWords, isCapitalized } from './words';

/** What a CV states. A field that it does not state is empty. */
export interface ParsedCv extends Omit<Cv, 'state' | 'city' | 'disciplines'> {
  address: string;
}

const PROGRAMMING_LANGUAGE = /\b(?:python|java|typescript|php|sql|kotlin|c\+\+|c#)/i;
const MIN_UNTITLED_SUMMARY_WORD_COUNT = 15;

function getLines(sections: Section[], kind: SectionKind): Line[] {
  return sections.filter((section) => section.kind === kind).flatMap((section) => section.lines);
}

/** "Qualifications" and "Certificates" are education if they list an academic qualification. */
function classifyQualifications(section: Section): Section {
  if (section.kind !== 'qualifications') return section;
  const isAcademic = section.lines.some((line) => getQualificationLevel(line.text));
  return { ...section, kind: isAcademic ? 'education' : 'certifications' };
}

/** "Languages" are skills if they are programming languages. */
function classifyLanguages(section: Section): Section {
  const isProgramming =
    /language/i.test(section.heading?.text ?? '') &&
    section.lines.some((line) => PROGRAMMING_LANGUAGE.test(line.text));
  return isProgramming ? { ...section, kind: 'skills' } : section;
}

function findSummary(sections: Section[]): string {
  const summaryLines = getLines(sections, 'summary').filter(
    ({ text }) => !parseCell(text).field && !isPeriodOnly(text),
  );
  const untitledLines = getLines(sections, 'personal').filter(
    ({ text }) =>
      countWords(text) >= MIN_UNTITLED_SUMMARY_WORD_COUNT &&
      !isCapitalized(text) &&
      !/[@\t|]/.test(text),
  );
  return (summaryLines.length > 0 ? summaryLines : untitledLines).map(formatLine).join('\n');
}

function buildSections(parts: Line[][]): Section[] {
  const sections = parts
    .flatMap(splitSections)
    .filter((section) => section.kind !== 'referees')
    // "Organization" is a skill in a grid of skills, and a label anywhere else.
    .map((section) =>
      section.kind === 'skills' ? section : { ...section, lines: attachLabels(section.lines) },
    )
    .map((section) => ({ ...section, lines: removePrivateData(section.lines) }))
    .map(classifyQualifications)
    .map(classifyLanguages);
  return removeBirthDate(splitUntitledSections(sections));
}

/** `parts` holds the lines of each independent part of a document: header, text boxes and body. */
export function parseCv(parts: Line[][]): ParsedCv {
  const sections = buildSections(parts);
  // "Personal profile" heads a summary in some CVs and the personal data in others.
  const labelledLines = [...getLines(sections, 'summary'), ...getLines(sections, 'other')].filter(
    (line) => parseCell(line.text).field,
  );
  const personalLines = [...getLines(sections, 'personal'), ...labelledLines];
  const getLinesBySection = (kind: SectionKind): Line[][] =>
    sections.filter((section) => section.kind === kind).map((section) => section.lines);
  return {
    fullName: findPersonName(
      personalLines,
      sections.flatMap((section) => section.lines),
    ),
    headline: formatRole(findHeadline(personalLines)),
    phone: findPhoneNumber(personalLines),
    address: findAddress(personalLines),
    yearsExperience: null,
    title: '',
    summary: findSummary(sections),
    experience: getLinesBySection('experience').flatMap(parseExperience),
    education: parseEducation(getLinesBySection('education')),
    skills: parseSkills(getLines(sections, 'skills')),
    certifications: parseCertifications([
      ...getLines(sections, 'education').filter(isCertificationLine),
      ...getLines(sections, 'certifications'),
    ]),
  };
}
