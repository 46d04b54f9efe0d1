import type { EducationEntry } from '@portal/domain/resumes';
import type { Line } from '../read/document';
import { parseEducationLine, type EducationLine } from './education-lines';
import { getQualificationLevel, getSchoolLevel } from './qualifications';
import { NYSC } from './vocabulary';

const FIELDS = ['school', 'qualification', 'year'] as const;
const PROFESSIONAL_CREDENTIAL =
  /\b(?:certified|chartered|licen[cs]e|ICAN|ACCA|CIPM|COREN|TRCN|HSE|PMP)\b/i;

/** True for the NYSC certificate and professional credentials, which CVs list among degrees. */
export function isCertificationLine({ text }: Line): boolean {
  return (NYSC.test(text) || PROFESSIONAL_CREDENTIAL.test(text)) && !getQualificationLevel(text);
}

/** Where schools precede their qualifications, a name directly above a qualification is a school. */
function inferSchools(lines: EducationLine[]): EducationLine[] {
  return lines.map((line, index) => {
    const next = lines[index + 1];
    const hasSchool = [lines[index - 1], line, next].some((other) => other?.school);
    const isSchool = next?.qualification && !line.qualification && !hasSchool;
    return isSchool ? { ...line, school: line.unknownName } : line;
  });
}

/** A line starts a new entry when it repeats a field of the current one. */
function groupLines(lines: EducationLine[]): EducationLine[] {
  const groups: EducationLine[] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (!group || FIELDS.some((field) => group[field] !== undefined && line[field] !== undefined)) {
      groups.push(line);
      continue;
    }
    group.school ??= line.school;
    group.qualification ??= line.qualification;
    group.course ??= line.course;
    group.unknownName ??= line.unknownName;
    if (group.year === undefined) group.year = line.year;
  }
  return groups.filter((group) => group.school || group.qualification);
}

function createEntry({
  school,
  qualification,
  course,
  unknownName = '',
  year,
}: EducationLine): EducationEntry {
  return {
    school: school ?? unknownName,
    qualification: [qualification, course].filter(Boolean).join(' ') || unknownName,
    year: year ?? null,
  };
}

/** A degree that names no school belongs to the school of the degree above it. */
function inheritSchool(
  entry: EducationEntry,
  index: number,
  entries: EducationEntry[],
): EducationEntry {
  const previous = entries[index - 1];
  const isDegree = ({ qualification }: EducationEntry): boolean =>
    getQualificationLevel(qualification) === 'tertiary';
  return entry.school === '' && previous && isDegree(previous) && isDegree(entry)
    ? { ...entry, school: previous.school }
    : entry;
}

/** Joins the lists "Institutions attended" and "Qualifications obtained", by year and by level. */
function pairSchoolsWithQualifications(entries: EducationEntry[]): EducationEntry[] {
  const hasSameYear = (school: EducationEntry, award: EducationEntry): boolean =>
    school.year !== null && school.year === award.year;
  const hasSameLevel = (school: EducationEntry, award: EducationEntry): boolean =>
    getSchoolLevel(school.school) === getQualificationLevel(award.qualification);

  const pairedAwards = new Set<EducationEntry>();
  for (const conditions of [[hasSameYear, hasSameLevel], [hasSameYear], [hasSameLevel]]) {
    for (const school of entries.filter((entry) => entry.qualification === '')) {
      const award = entries.find(
        (entry) =>
          entry.school === '' &&
          !pairedAwards.has(entry) &&
          conditions.every((isMet) => isMet(school, entry)),
      );
      if (!award) continue;
      school.qualification = award.qualification;
      school.year = award.year ?? school.year;
      pairedAwards.add(award);
    }
  }
  return entries.filter((entry) => !pairedAwards.has(entry));
}

function parseSection(sectionLines: Line[]): EducationEntry[] {
  const lines = sectionLines
    .filter((line) => !isCertificationLine(line))
    .map((line) => parseEducationLine(line.text));
  const isSchoolFirst = !lines.find((line) => line.school || line.qualification)?.qualification;
  return isSchoolFirst
    ? groupLines(inferSchools(lines)).map(createEntry).map(inheritSchool)
    : groupLines(lines).map(createEntry);
}

/** `sections` holds the lines of each section about education. */
export function parseEducation(sections: Line[][]): EducationEntry[] {
  return pairSchoolsWithQualifications(sections.flatMap(parseSection));
}
