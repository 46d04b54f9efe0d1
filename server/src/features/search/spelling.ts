import { foldText } from '@portal/domain/fold-text';
import { isVocabularyWord, parseKeyword, type KeywordPart } from '@portal/domain/terms';
import type { Context } from '../../context';
import { countJobs, hasTerms, matchesParts } from './conditions';
import { getEditDistance } from './edit-distance';
import { CORRECTABLE_WORD, findSimilarWords } from './known-words';

/** Employers make typos too, so a long word in this many jobs or fewer can still be one. */
export const MAX_TYPO_JOB_COUNT = 2;

/** A word that some job uses is corrected only to a word in this many titles or places. */
const COMMON_WORD_JOB_COUNT = 20;
const LONG_WORD_LENGTH = 8;
const MAX_CHECKED_WORD_COUNT = 4;
const MAX_CANDIDATE_COUNT = 5;

/** Returns the number of edits from `word` to `candidate`, or Infinity if it is no likely typo. */
function getTypoDistance(word: string, candidate: string, isWordInUse: boolean): number {
  const distance = word.replace('f', 'ph') === candidate ? 1 : getEditDistance(word, candidate);
  const isLong = word.length >= LONG_WORD_LENGTH;
  if (isWordInUse) return isLong && distance === 1 && !word.startsWith(candidate) ? 1 : Infinity;
  if (isLong ? distance <= 2 : distance === 1 && word[0] === candidate[0]) return distance;
  return candidate.startsWith(word) ? 2 : Infinity;
}

async function findCorrection(
  ctx: Context,
  word: string,
  part: KeywordPart,
): Promise<string | undefined> {
  const [[jobCount = 0], similarWords] = await Promise.all([
    countJobs(ctx, [matchesParts([part])], COMMON_WORD_JOB_COUNT),
    findSimilarWords(ctx, word),
  ]);
  if (jobCount > MAX_TYPO_JOB_COUNT) return undefined;

  const distances = similarWords.map((candidate) => getTypoDistance(word, candidate, jobCount > 0));
  const minDistance = Math.min(...distances);
  if (minDistance === Infinity) return undefined;
  const candidates = similarWords
    .filter((_, index) => distances[index] === minDistance)
    .slice(0, MAX_CANDIDATE_COUNT);
  if (jobCount === 0 && candidates.length === 1) return candidates[0];

  const counts = await countJobs(
    ctx,
    candidates.map((candidate) => hasTerms('primary_terms', parseKeyword(candidate))),
    COMMON_WORD_JOB_COUNT,
  );
  const maxCount = Math.max(...counts);
  if (jobCount > 0 && maxCount < COMMON_WORD_JOB_COUNT) return undefined;
  return candidates[counts.indexOf(maxCount)];
}

/** Returns `keyword` without its typos, or undefined if it has none or is in quotation marks. */
export async function correctKeyword(ctx: Context, keyword = ''): Promise<string | undefined> {
  if (/["“]/.test(keyword)) return undefined;
  const checkedWords = parseKeyword(keyword)
    .flatMap((part) => part.words.map((word) => ({ word, part })))
    .filter(({ word }) => CORRECTABLE_WORD.test(word) && !isVocabularyWord(word))
    .filter(({ word }) => ctx.geocoder.getPlacesByName(word).length === 0)
    .slice(0, MAX_CHECKED_WORD_COUNT);
  const corrections = new Map(
    await Promise.all(
      checkedWords.map(
        async ({ word, part }) => [word, await findCorrection(ctx, word, part)] as const,
      ),
    ),
  );
  const correctedKeyword = keyword.replace(
    /[\p{L}\p{M}\p{N}'’]+/gu,
    (typedWord) => corrections.get(foldText(typedWord)) ?? typedWord,
  );
  return correctedKeyword === keyword ? undefined : correctedKeyword;
}
