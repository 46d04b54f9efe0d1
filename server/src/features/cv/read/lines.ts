import { cleanText } from '@portal/domain/text';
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

/** Converts raw text to one `Line` for each of its lines that has a letter or a digit. */
export function createLines(rawText: string, style: Partial<Omit<Line, 'text'>> = {}): Line[] {
  return cleanText(rawText)
    .split('\n')
    .map((rawLine) => ({
      fontSize: 0,
      fontKey: '',
      ...style,
      isListItem: Boolean(style.isListItem) || LIST_MARKER.test(rawLine.trim()),
      text: rawLine
        .trim()
        .replace(LIST_MARKER, '')
        .split(CELL_SEPARATOR)
        .map((cell) => cell.replace(/\s+/g, ' ').trim())
        .filter(Boolean)
        .join('\t'),
    }))
    .filter((line) => /[\p{L}\p{N}]/u.test(line.text));
}
