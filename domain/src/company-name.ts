import { foldText } from './fold-text';

// Letters and digits that pass for a Latin letter.
const LOOKALIKES: Record<string, string> = {
  a: 'аα',
  b: 'вβ',
  c: 'с',
  e: 'еε',
  h: 'нη',
  i: 'l1іι',
  j: 'ј',
  k: 'кκ',
  m: 'мμ',
  n: 'ν',
  o: '0оο',
  p: 'рρ',
  s: 'ѕ',
  t: 'тτ',
  x: 'хχ',
  y: 'уυ',
  z: 'ζ',
};

const LATIN_LETTERS = new Map(
  Object.entries(LOOKALIKES).flatMap(([letter, others]) =>
    [...others].map((other) => [other, letter] as const),
  ),
);

const FILLER_WORDS = new Set([
  'the',
  'and',
  'ltd',
  'limited',
  'plc',
  'inc',
  'llc',
  'co',
  'company',
  'ng',
  'nig',
  'nigeria',
]);

/** Reduces `name` to what a reader would take for it, so that "ZENITH Bank Plc." equals "Zenith Bank". */
export function getCompanyNameKey(name: string): string {
  const words = foldText(name)
    .replace(/[\p{Cf}.]/gu, '')
    .split(/[^\p{L}\p{N}]+/u);
  const distinctiveText =
    words.filter((word) => !FILLER_WORDS.has(word)).join('') || words.join('');
  return [...distinctiveText]
    .map((character) => LATIN_LETTERS.get(character) ?? character)
    .join('');
}

/** Removes case, tone marks, hooks, spaces and punctuation, for searching by part of a name. */
export function getCompanySearchText(name: string): string {
  return foldText(name)
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
