import { normalizePhoneNumber } from '@portal/domain/phone';
import type { ValueOf } from '@portal/domain/strings';
import {
  ITEM_SEPARATOR,
  LINE_HEIGHT,
  LIST_BULLET,
  PARAGRAPH_GAP,
  SECTION_HEADINGS,
  TEXT_STYLES,
  type TextStyleName,
} from '../export/layout';
import type { PdfPage, TextRun } from '../read/document';
import type { ParsedCv } from './parse-cv';
import { findPeriod } from './periods';

/** Consecutive text in one style. A line feed stands for each typed line break. */
interface Block {
  style: TextStyleName;
  text: string;
  /** True if more than a paragraph's gap lies above it. */
  isSpaced: boolean;
}

type Entry = Partial<Record<TextStyleName, string>>;

const STYLE_NAMES = Object.keys(TEXT_STYLES) as TextStyleName[];

function findStyle(run: TextRun): TextStyleName | undefined {
  return STYLE_NAMES.find((name) => Math.abs(TEXT_STYLES[name].fontSize - run.fontSize) < 0.02);
}

/** Counts the paragraph gaps between two lines. A wrapped line has none. */
function countGaps(previous: TextRun | undefined, run: TextRun): number {
  if (!previous) return 1;
  const previousBottom = previous.baseline + previous.fontSize * (LINE_HEIGHT - 1);
  return Math.max(0, Math.round((run.baseline - run.fontSize - previousBottom) / PARAGRAPH_GAP));
}

function buildBlocks(pages: TextRun[][]): Block[] {
  const blocks: Block[] = [];
  for (const runs of pages) {
    for (const [index, run] of runs.entries()) {
      const style = findStyle(run) ?? 'body';
      const block = blocks.at(-1);
      // A date is drawn after its title, but beside the title's first line.
      const gapCount = countGaps(runs[index - (block?.style === 'entryDate' ? 2 : 1)], run);
      if (block?.style === style && (gapCount === 0 || style === 'body'))
        block.text += ('\n'.repeat(gapCount) || ' ') + run.text;
      else blocks.push({ style, text: run.text, isSpaced: index === 0 || gapCount > 1 });
    }
  }
  return blocks;
}

function getSection(blocks: Block[], name: ValueOf<typeof SECTION_HEADINGS>): Block[] {
  const start = blocks.findIndex(
    ({ style, text }) => style === 'heading' && text === SECTION_HEADINGS.getLabel(name),
  );
  if (start === -1) return [];
  const end = blocks.findIndex(({ style }, index) => index > start && style === 'heading');
  return blocks.slice(start + 1, end === -1 ? undefined : end);
}

function groupEntries(blocks: Block[]): Entry[] {
  const entries: Entry[] = [];
  for (const { style, text, isSpaced } of blocks) {
    const entry = entries.at(-1);
    if (entry && (style === 'body' || !isSpaced)) entry[style] = text;
    else entries.push({ [style]: text });
  }
  return entries;
}

function getText(blocks: Block[], style: TextStyleName): string {
  return blocks.find((block) => block.style === style)?.text ?? '';
}

function parseContactLine(text: string): Pick<ParsedCv, 'phone' | 'address' | 'yearsExperience'> {
  const items = text.split(ITEM_SEPARATOR).filter((item) => !item.includes('@'));
  const phone = items.find((item) => /^\+?[\d ]+$/.test(item) && normalizePhoneNumber(item));
  const years = items.find((item) => /^\d+ years? of/.test(item));
  return {
    phone: phone ? normalizePhoneNumber(phone) : null,
    address: items.find((item) => item !== phone && item !== years) ?? '',
    yearsExperience: years ? parseInt(years) : null,
  };
}

/**
 * Reads a PDF that `renderResumePdf` made, or returns null for any other. The size of the visible
 * text identifies each field, so the result does not depend on the words that the seeker chose.
 */
export function parseExportedCv(pages: PdfPage[]): ParsedCv | null {
  const styles = pages.flatMap((page) => page.runs).map(findStyle);
  if (styles.at(-1) !== 'pageNumber' || styles.includes(undefined)) return null;

  const isFooter = (run: TextRun): boolean =>
    findStyle(run) === 'resumeTitle' || findStyle(run) === 'pageNumber';
  const blocks = buildBlocks(pages.map(({ runs }) => runs.filter((run) => !isFooter(run))));
  const footer = buildBlocks(pages.slice(0, 1).map(({ runs }) => runs.filter(isFooter)));
  return {
    fullName: getText(blocks, 'name'),
    headline: getText(blocks, 'headline'),
    ...parseContactLine(getText(blocks, 'contact')),
    title: getText(footer, 'resumeTitle'),
    summary: getText(getSection(blocks, 'summary'), 'body'),
    experience: groupEntries(getSection(blocks, 'experience')).map((entry) => {
      const period = findPeriod(entry.entryDate ?? '');
      return {
        role: entry.entryTitle ?? '',
        employer: entry.entrySubtitle ?? '',
        start: period?.isRange ? period.start : null,
        end: period?.end ?? null,
        details: entry.body ?? '',
      };
    }),
    education: groupEntries(getSection(blocks, 'education')).map((entry) => ({
      qualification: entry.entryTitle ?? '',
      school: entry.entrySubtitle ?? '',
      year: Number(entry.entryDate) || null,
    })),
    skills: getText(getSection(blocks, 'skills'), 'body').split(ITEM_SEPARATOR).filter(Boolean),
    certifications: getText(getSection(blocks, 'certifications'), 'body')
      .split('\n')
      .map((line) => line.replace(`${LIST_BULLET} `, ''))
      .filter(Boolean),
  };
}
