// Control characters except tab and line feed, zero-width spaces, bidirectional controls,
// non-characters and unpaired surrogates. PostgreSQL and XML reject several of these.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffe\uffff\ud800-\udfff]/gu;
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

/** Normalizes typed or pasted text: line feeds only, no unprintable characters, NFC, trimmed. */
export function cleanText(text: string): string {
  return text.replace(LINE_BREAK, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

/** Applies `cleanText` and collapses each run of whitespace to one space. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** Removes empty items, and items that differ from an earlier one only in case or spaces. */
export function deduplicateLines(lines: string[]): string[] {
  const linesByKey = new Map<string, string>();
  for (const line of lines) {
    const key = line.toLowerCase().replace(/\s/g, '');
    if (key !== '' && !linesByKey.has(key)) linesByKey.set(key, line);
  }
  return [...linesByKey.values()];
}

/** Appends `suffix`, shortening `line` so that the result has at most `maxLength` characters. */
export function appendSuffix(line: string, suffix: string, maxLength: number): string {
  return cleanLine(`${line.slice(0, maxLength - suffix.length - 1)} ${suffix}`);
}

export function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
