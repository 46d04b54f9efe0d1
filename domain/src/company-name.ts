// Letters and digits that pass for a Latin letter, and Hausa's hooked letters.
const LOOKALIKES: Record<string, string> = {
  a: 'аα',
  b: 'вβɓ',
  c: 'с',
  d: 'ɗ',
  e: 'еε',
  h: 'нη',
  i: 'l1іι',
  j: 'ј',
  k: 'кκƙ',
  m: 'мμ',
  n: 'ν',
  o: '0оο',
  p: 'рρ',
  s: 'ѕ',
  t: 'тτ',
  x: 'хχ',
  y: 'уυƴ',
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
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}.]/gu, '')
    .split(/[^\p{L}\p{N}]+/u);
  const distinctiveText =
    words.filter((word) => !FILLER_WORDS.has(word)).join('') || words.join('');
  return [...distinctiveText]
    .map((character) => LATIN_LETTERS.get(character) ?? character)
    .join('');
}

/** Removes case, tone marks, hooks, spaces and punctuation, for searching by part of a name. */
export function getCompanySearchText(name: string): string {
  const letters = name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
  return letters.replace(/[ɓɗƙƴ]/g, (letter) => LATIN_LETTERS.get(letter) ?? letter);
}
