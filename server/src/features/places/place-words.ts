import { foldText } from '@portal/domain/fold-text';

const NUMERALS = new Map(
  [
    ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii'],
    ['one', 'two', 'three', 'four', 'five', 'six', 'seven'],
  ].flatMap((numerals) => numerals.map((numeral, index) => [numeral, String(index + 1)] as const)),
);

/** A numeral is a number only after one of these words: alone, "VI" is Victoria Island. */
const NUMBERED_WORDS = new Set(['area', 'garki', 'mile', 'phase', 'wuse', 'zone']);

/** Splits `text` into lower-case words without tone marks, hooks or punctuation. */
export function splitPlaceWords(text: string): string[] {
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word, index) =>
    NUMBERED_WORDS.has(words[index - 1] ?? '') ? (NUMERALS.get(word) ?? word) : word,
  );
}

/** Returns a key that is equal for "Port Harcourt", "port-harcourt" and "Portharcourt". */
export function createPlaceKey(text: string): string {
  return splitPlaceWords(text).join('');
}
