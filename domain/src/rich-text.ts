export interface TextSpan {
  text: string;
  isBold: boolean;
}

export type TextBlock =
  | { type: 'heading' | 'paragraph'; spans: TextSpan[] }
  | { type: 'listItem'; marker: string; spans: TextSpan[] };

// U+F000 to U+F0FF are the Symbol and Wingdings bullets that Word leaves in pasted text.
const SYMBOL_FONT_BULLET = /[\uf000-\uf0ff]/g;
const BULLET = /^(?:[•·●○◦▪■□‣➢➤►❖]\s*|\\?[-*+–—>](?:\s+|$)|\\?-(?=\p{L})|o\t)/u;
const NUMBER = /^(\d{1,3})\\?([.)])\s+/;
const HEADING = /^#{1,6}(?:\s+(?!\d[\d,]{3})|$)/;
const RULE = /^(?:[-=_*]\s?){3,}$/;
const ESCAPE = /\\([!-/:-@[-`{-~])/g;
// Markdown's **bold**, closed or not, or WhatsApp's *bold*, whose asterisks are at word boundaries.
const BOLD =
  /\*{2,}([^*]*)(?:\*+|$)|(?<![\p{L}\p{N}*\\])\*([^*\s](?:[^*]*[^*\s\\])?)\*(?![\p{L}\p{N}*])/gu;

function parseSpans(line: string): TextSpan[] {
  const spans: TextSpan[] = [];
  const addSpan = (text: string, isBold: boolean): void => {
    if (text !== '') spans.push({ text: text.replace(ESCAPE, '$1'), isBold });
  };
  // Four asterisks end one bold span and start the next.
  const text = line.replace(/(?<=[^*\s])\*{4}(?=[^*])/g, (run) =>
    line.startsWith('**') ? '' : run,
  );
  let offset = 0;
  for (const match of text.matchAll(BOLD)) {
    addSpan(text.slice(offset, match.index), false);
    addSpan(match[1] ?? match[2] ?? '', true);
    offset = match.index + match[0].length;
  }
  addSpan(text.slice(offset), false);
  return spans;
}

function parseLine(line: string): TextBlock {
  if (HEADING.test(line)) return { type: 'heading', spans: parseSpans(line.replace(HEADING, '')) };
  if (BULLET.test(line)) {
    return {
      type: 'listItem',
      marker: '•',
      spans: parseSpans(line.replace(BULLET, '').replace(BULLET, '')),
    };
  }
  const numbered = NUMBER.exec(line);
  if (numbered && parseSpans(line.replace(NUMBER, '')).length > 0) {
    return {
      type: 'listItem',
      marker: numbered.slice(1).join(''),
      spans: parseSpans(line.replace(NUMBER, '')),
    };
  }
  return { type: 'paragraph', spans: parseSpans(line) };
}

/**
 * Parses text pasted from Word, WhatsApp or Markdown into headings, list items and paragraphs.
 * Line breaks and list numbers are preserved. HTML and links remain literal text.
 */
export function parseRichText(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let openParagraph: TextBlock | null = null;
  for (const rawLine of text.split('\n')) {
    const line = rawLine.replace(SYMBOL_FONT_BULLET, '•').trim();
    const block = parseLine(RULE.test(line) ? '' : line);
    if (block.spans.length === 0) {
      openParagraph = null;
    } else if (block.type === 'paragraph' && openParagraph) {
      openParagraph.spans.push({ text: '\n', isBold: false }, ...block.spans);
    } else {
      blocks.push(block);
      openParagraph = block.type === 'paragraph' ? block : null;
    }
  }
  return blocks;
}
