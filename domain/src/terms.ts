import { foldText } from './fold-text';
import { STATES } from './states';
import {
  COMPLETE_WORDS,
  FILLER_WORDS,
  OCCUPATIONS_BY_FIELD,
  STOP_WORDS,
  SYNONYM_GROUPS,
} from './terms-vocabulary';

const MAX_TERM_LENGTH = 40;
const MIN_PREFIX_LENGTH = 2;
const MAX_PHRASE_WORD_COUNT = 4;
/** Longer text is prose, in which "it" is a pronoun unless it is in capitals. */
const MAX_LABEL_LENGTH = 60;

// In order: C++, C#, .NET, short forms such as M&E, and any run of letters and digits.
const WORD = /c\+\+|[cf]#|(?<=^|[^\p{L}\p{N}]|asp|vb)\.net\b|[a-z]{1,2}&[a-z]\b|[\p{L}\p{N}]+/gu;
const YEAR = /^20[23]\d$/;
const DOTTED_INITIALS = /\b[a-z](?:\.[a-z]\b)+/g;
const JOINING_CHARACTER = /^[-‐.]$/;

interface Token {
  word: string;
  /** True when only a hyphen or a dot separates the word from the previous one. */
  isJoined: boolean;
}

/** One requirement of a keyword: a word, a hyphenated compound or a phrase that has synonyms. */
export interface KeywordPart {
  /** The words as typed, without case, accents and punctuation. */
  words: string[];
  /** A document meets the requirement when it has every term of any one alternative. */
  alternatives: string[][];
  /** Set on a last word that may be half-typed. Any term that starts with it also matches. */
  prefix?: string;
}

function splitTokens(text: string): Token[] {
  const foldedText = foldText(text)
    .replace(DOTTED_INITIALS, (initials) => initials.replaceAll('.', ''))
    .replace(/\b([a-z]) ?& ?([a-z])\b/g, '$1&$2');
  let previousEnd = 0;
  return [...foldedText.matchAll(WORD)].map(({ 0: word, index }) => {
    const isJoined =
      previousEnd > 0 && JOINING_CHARACTER.test(foldedText.slice(previousEnd, index));
    previousEnd = index + word.length;
    return { word, isJoined };
  });
}

/** A stop word stays when it is part of a compound, as in "live-in". */
function extractTokens(text: string): Token[] {
  return splitTokens(text).filter(
    ({ word, isJoined }, index, tokens) =>
      !STOP_WORDS.has(word) || isJoined || tokens[index + 1]?.isJoined,
  );
}

/** Returns the folded words of `text` in order, without stop words. */
export function extractWords(text: string): string[] {
  return splitTokens(text)
    .map(({ word }) => word)
    .filter((word) => !STOP_WORDS.has(word));
}

/** Removes a plural ending only. A full stemmer would make "accountant" equal "account". */
export function getStem(word: string): string {
  // Truncated by code point, because PostgreSQL rejects half of a surrogate pair.
  const truncatedWord =
    word.length > MAX_TERM_LENGTH ? [...word].slice(0, MAX_TERM_LENGTH).join('') : word;
  if (word.length <= 3 || !/(s|men)$/.test(truncatedWord)) return truncatedWord;
  return truncatedWord
    .replace(/(?<=..)ies$/, 'y')
    .replace(/wives$/, 'wife')
    .replace(/(?<=..)men$/, 'man')
    .replace(/(?<=ss|x|ch|sh)es$|(?<![sui])s$/, '');
}

/** Maps the space-joined `getKey` of each synonym's words to one term that stands for its group. */
function buildSynonymMap(getKey: (word: string) => string): Map<string, string> {
  return new Map(
    SYNONYM_GROUPS.flatMap((group) => {
      const forms = group.map(extractWords);
      const groupTerm = (forms[0] ?? []).map(getStem).join('');
      return forms.map((words) => [words.map(getKey).join(' '), groupTerm] as const);
    }),
  );
}

const TERMS_BY_STEM = buildSynonymMap(getStem);
const TERMS_BY_PHRASE = buildSynonymMap(getTerm);

/** Returns the term that a folded word shares with its plural and its synonyms. */
export function getTerm(word: string): string {
  const stem = getStem(word);
  return TERMS_BY_STEM.get(stem) ?? stem;
}

/** True for a word that the vocabulary lists, which is therefore neither a typo nor half-typed. */
export function isVocabularyWord(word: string): boolean {
  return (
    COMPLETE_WORDS.has(word) || OCCUPATIONS_BY_FIELD.has(word) || TERMS_BY_STEM.has(getStem(word))
  );
}

/** Returns the phrases and the compound that start at `tokens[start]`, longest first. */
function findMultiWordTerms(tokens: Token[], start: number): { term: string; length: number }[] {
  const matches = [];
  const terms = tokens.slice(start, start + MAX_PHRASE_WORD_COUNT).map(({ word }) => getTerm(word));
  for (let length = 2; length <= terms.length; length++) {
    const term = TERMS_BY_PHRASE.get(terms.slice(0, length).join(' '));
    if (term) matches.push({ term, length });
  }
  if (!tokens[start]?.isJoined) {
    let length = 1;
    while (tokens[start + length]?.isJoined) length++;
    const words = tokens.slice(start, start + length).map(({ word }) => word);
    if (length > 1) matches.push({ term: getTerm(words.join('')), length });
  }
  return matches.sort((first, second) => second.length - first.length);
}

/** Returns the distinct terms under which `text` is indexed. */
export function extractTerms(text: string): string[] {
  const isProse = text.length > MAX_LABEL_LENGTH;
  const tokens = extractTokens(isProse ? text.replace(/\b[Ii]t\b/g, ' ') : text);
  const terms = new Set<string>();
  for (const [index, { word }] of tokens.entries()) {
    // The stem is indexed beside its group's term so that a prefix of the word finds it.
    if (!STOP_WORDS.has(word)) terms.add(getStem(word)).add(getTerm(word));
    for (const { term } of findMultiWordTerms(tokens, index)) terms.add(term);
    // "Brick Layer" is also "bricklayer". In prose this would double the number of terms.
    const nextWord = tokens[index + 1]?.word;
    if (nextWord && !isProse) terms.add(getTerm(word + nextWord));
  }
  return [...terms];
}

const STATE_NAME_WORDS = new Set(STATES.values.map(STATES.getLabel).flatMap(extractWords));

/** The last words of "Ogun State" and "graduate trainee 2027" say nothing that a job would. */
function isFiller(word: string, previousWord = ''): boolean {
  if (word === 'state') return STATE_NAME_WORDS.has(previousWord);
  return FILLER_WORDS.has(word) || (previousWord !== '' && YEAR.test(word));
}

/** Lets "bricklayer" meet both requirements of "brick layer". */
function allowClosedCompound(previous: KeywordPart | undefined, current: KeywordPart): void {
  if (previous?.words.length !== 1) return;
  const compound = [getTerm([...previous.words, ...current.words].join(''))];
  previous.alternatives.push(compound);
  current.alternatives.push(compound);
}

/** Returns the parts of `keyword`, all of which must match. It has none if it has no real word. */
export function parseKeyword(keyword: string): KeywordPart[] {
  const tokens = extractTokens(keyword);
  const parts: KeywordPart[] = [];
  let nextIndex = 0;
  for (const [index, { word }] of tokens.entries()) {
    if (index < nextIndex) continue;
    const [phrase] = findMultiWordTerms(tokens, index);
    nextIndex = index + (phrase?.length ?? 1);
    if (phrase) {
      const words = tokens.slice(index, nextIndex).map((token) => token.word);
      const terms = words.filter((phraseWord) => !STOP_WORDS.has(phraseWord)).map(getTerm);
      const alternatives = terms.length > 0 ? [[phrase.term], terms] : [[phrase.term]];
      parts.push({ words, alternatives });
    } else if (!isFiller(word, tokens[index - 1]?.word)) {
      const mayBeHalfTyped =
        nextIndex === tokens.length && word.length >= MIN_PREFIX_LENGTH && !isVocabularyWord(word);
      const prefix = mayBeHalfTyped ? getStem(word) : undefined;
      const part = { words: [word], alternatives: [[getTerm(word)]], prefix };
      const occupation = OCCUPATIONS_BY_FIELD.get(word);
      if (occupation) part.alternatives.push([getTerm(occupation)]);
      allowClosedCompound(parts.at(-1), part);
      parts.push(part);
    }
  }
  return parts;
}
