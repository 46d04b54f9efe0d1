import { cleanText } from '@portal/domain/text';
import { getHeadingKind } from '../parse/headings';
import type { Line } from './document';

// U+E000 to U+F8FF hold the Symbol and Wingdings bullets of Word, and the glyphs of icon fonts.
const BULLET = /[•·∙●○◦▪▫■□◆◇♦‣⁃➢➣➤➔→►▶▸❖✓✔★\ue000-\uf8ff]/u;
const NUMBERING = /(?:\d{1,2}[.)]|\((?:\d{1,2}|[a-z]|[ivx]+)\)|(?:[a-z]|[ivx]+)[.)]|o)(?=\s|$)/u;
const DASH = /[-–—*>](?=[\s\p{L}]|$)/u;

export const LIST_MARKER = new RegExp(
  `^(?:${BULLET.source}|${NUMBERING.source}|${DASH.source})\\s*`,
  'u',
);

// Typists align columns with tabs, runs of spaces and dot leaders.
const CELL_SEPARATOR = /\t|[ \u00a0]{3,}|[._-]{4,}|…{2,}|[\ue000-\uf8ff]/;

/** Kerning joins some pairs of letters, as in "E D U C AT I O N". */
export function isLetterSpaced(text: string): boolean {
  const words = text.trim().split(/ +/);
  const letterCount = words.filter((word) => /^\p{L}\p{M}*$/u.test(word)).length;
  return words.every((word) => word.length <= 3) && letterCount > Math.max(1, words.length / 2);
}

/** Converts "A D A  O B I" to "ADA OBI". A heading stays spaced, for `getHeadingKind`. */
function removeLetterSpacing(text: string): string {
  if (!isLetterSpaced(text)) return text;
  const letterGap = getHeadingKind(text) ? ' ' : '';
  return text.replace(/ +/g, (gap) => (gap === ' ' ? letterGap : ' '));
}

/** Converts raw text to one `Line` for each of its lines that has a letter or a digit. */
export function createLines(rawText: string, style: Partial<Omit<Line, 'text'>> = {}): Line[] {
  return cleanText(rawText)
    .split('\n')
    .map((rawLine) => rawLine.split('\t').map(removeLetterSpacing).join('\t').trim())
    .map((rawLine) => ({
      fontSize: 0,
      fontKey: '',
      ...style,
      isListItem: Boolean(style.isListItem) || LIST_MARKER.test(rawLine),
      text: rawLine
        .replace(LIST_MARKER, '')
        .split(CELL_SEPARATOR)
        .map((cell) => cell.replace(/\s+/g, ' ').trim())
        .filter(Boolean)
        .join('\t'),
    }))
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text));
}

/** Returns `line` as it is written in a summary or in a job's details. */
export function formatLine({ isListItem, text }: Line): string {
  return (isListItem ? '• ' : '') + text.replaceAll('\t', ' ');
}
