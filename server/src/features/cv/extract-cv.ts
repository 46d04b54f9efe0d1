import { LIMITS } from '@portal/domain/limits';
import { applyLimits } from './apply-limits';
import { parseExportedCv } from './parse/exported-cv';
import { parseCv, type ParsedCv } from './parse/parse-cv';
import { detectFormat } from './read/file-format';
import { buildPdfLines } from './read/pdf-lines';
import { readPdfPages } from './read/pdf-runs';
import { readDoc, readDocx } from './read/word';
import { CvRefusalError } from './refusals';

// In characters. A scanner app's watermark is under this minimum.
const MIN_PAGE_TEXT_LENGTH = 40;

function refuseUnreadableFile(error: unknown): never {
  throw error instanceof CvRefusalError ? error : new CvRefusalError('damaged');
}

function countCharacters(items: { text: string }[]): number {
  return items.reduce((count, { text }) => count + text.length, 0);
}

async function extractFromPdf(content: Buffer): Promise<ParsedCv> {
  const pages = await readPdfPages(content).catch(refuseUnreadableFile);
  const exportedCv = parseExportedCv(pages);
  if (exportedCv) return exportedCv;
  if (pages.every(({ runs }) => countCharacters(runs) < MIN_PAGE_TEXT_LENGTH))
    throw new CvRefusalError('scanned');
  if (countCharacters(pages.flatMap(({ runs }) => runs)) > LIMITS.cvTextLength)
    throw new CvRefusalError('tooLarge');
  return parseCv([buildPdfLines(pages)]);
}

async function extractFromWord(content: Buffer, readParts: typeof readDocx): Promise<ParsedCv> {
  const parts = await readParts(content).catch(refuseUnreadableFile);
  const textLength = countCharacters(parts.flat());
  if (textLength === 0) throw new CvRefusalError('noText');
  if (textLength > LIMITS.cvTextLength) throw new CvRefusalError('tooLarge');
  return parseCv(parts);
}

/** Reads a CV file, or throws a `CvRefusalError`. The server calls it only in a child process. */
export async function extractCv(content: Buffer): Promise<ParsedCv> {
  const format = await detectFormat(content).catch(refuseUnreadableFile);
  const cv = await (format === 'pdf'
    ? extractFromPdf(content)
    : extractFromWord(content, format === 'docx' ? readDocx : readDoc));
  const sections = [cv.title, cv.summary, cv.experience, cv.education, cv.skills];
  if (sections.every((section) => section.length === 0)) throw new CvRefusalError('notCv');
  return applyLimits(cv);
}
