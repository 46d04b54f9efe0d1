/** Builds a case-insensitive pattern for any of the whitespace-separated `words`, as a whole word. */
export function createWordPattern(words: string): RegExp {
  return new RegExp(
    `(?<![\\p{L}\\p{M}])(?:${words.trim().split(/\s+/).join('|')})(?![\\p{L}\\p{M}])`,
    'iu',
  );
}

const MINOR_WORD = /^(?:a|an|and|as|at|for|in|of|on|the|to|with)$/i;

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

export function removeParentheses(text: string): string {
  return text.replace(/ ?\([^()]*\)/g, '').trim();
}

/** True if most words start with a capital, as in a name and not in a sentence. */
export function isCapitalized(text: string): boolean {
  const words = (removeParentheses(text).match(/(?<!\S)\p{L}\S*/gu) ?? []).filter(
    (word) => !MINOR_WORD.test(word),
  );
  return words.filter((word) => /\p{Lu}/u.test(word)).length > 0.6 * words.length;
}

/** Converts text in capitals to title case, except the words that `acronym` matches. */
export function convertCapitals(text: string, acronym?: RegExp): string {
  if (!isUpperCase(text)) return text;
  return text.replace(/[\p{L}\p{M}]{2,}/gu, (word) => {
    if (MINOR_WORD.test(word)) return word.toLowerCase();
    return acronym?.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** Removes the separators, icons and empty brackets that remain around text cut from a line. */
export function trimPunctuation(text: string): string {
  return text
    .replace(/[([][\s,–—-]*[)\]]/g, '')
    .replace(/[ ,;–—-]+\)/g, ')')
    .replace(/ {2,}/g, ' ')
    .replace(/^(?:[\s\p{So},;:|·•)–—-]|\.(?!\p{L}))+|[\s,;:|·•(–—-]+$/gu, '')
    .replace(/^\(([^()]*)\)$/, '$1')
    .replace(/(?<!\b(?:Ltd|Inc|Co|Nig|Sc|Ed|Eng|\p{L}))\.$/u, '');
}

/** Splits `text` at each match of `separator` that is outside parentheses. */
export function splitOutsideParentheses(text: string, separator: RegExp): string[] {
  return text
    .split(new RegExp(`(?:${separator.source})(?![^()]*\\))`, separator.flags))
    .map(trimPunctuation)
    .filter(Boolean);
}

/** Splits a line at tabs, and at the bars and dots that separate its items. */
export function splitCells(text: string): string[] {
  return text
    .split(/\t|\|| [·•●▪] /)
    .map(trimPunctuation)
    .filter(Boolean);
}
