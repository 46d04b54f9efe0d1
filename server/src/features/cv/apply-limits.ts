import { LIMITS } from '@portal/domain/limits';
import { EDUCATION_YEARS } from '@portal/domain/resumes';
import { cleanLine, cleanText, deduplicateLines } from '@portal/domain/text';
import type { ParsedCv } from './parse/parse-cv';

function limitLine(text: string): string {
  return cleanLine(cleanLine(text).slice(0, LIMITS.lineLength));
}

function limitParagraph(text: string): string {
  return cleanText(cleanText(text).slice(0, LIMITS.paragraphLength));
}

function limitList<Item>(items: Item[]): Item[] {
  return items.slice(0, LIMITS.resumeEntryCount);
}

function limitYear(year: number | null): number | null {
  return year !== null && year >= EDUCATION_YEARS.min && year <= EDUCATION_YEARS.max ? year : null;
}

/** Cleans and shortens every field, so that the result passes `cvSchema`. */
export function applyLimits(cv: ParsedCv): ParsedCv {
  return {
    ...cv,
    fullName: limitLine(cv.fullName),
    headline: limitLine(cv.headline),
    address: limitLine(cv.address),
    title: limitLine(cv.title),
    summary: limitParagraph(cv.summary),
    experience: limitList(cv.experience).map((entry) => ({
      ...entry,
      role: limitLine(entry.role),
      employer: limitLine(entry.employer),
      details: limitParagraph(entry.details),
    })),
    education: limitList(cv.education).map((entry) => ({
      school: limitLine(entry.school),
      qualification: limitLine(entry.qualification),
      year: limitYear(entry.year),
    })),
    skills: limitList(deduplicateLines(cv.skills.map(limitLine))),
    certifications: limitList(deduplicateLines(cv.certifications.map(limitLine))),
  };
}
