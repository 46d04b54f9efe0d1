import { foldText } from '@portal/domain/fold-text';
import { isVocabularyWord, parseKeyword } from '@portal/domain/terms';
import type { Context } from '../../context';
import { countJobs } from './conditions';
import { getEditDistance } from './edit-distance';
import { CORRECTABLE_WORD, findSimilarWords } from './known-words';
import { isOccupation } from './occupations';
import { hasTerms, hasTermsAnywhere, isQuoted } from './tiers';

/** Employers make typos too, so a word in this many jobs or fewer can still be one. */
export const MAX_TYPO_JOB_COUNT = 2;

/** A word that some job uses is corrected only to a word in this many titles or places. */
const COMMON_WORD_JOB_COUNT = 20;
const SHORT_WORD_LENGTH = 5;
const LONG_WORD_LENGTH = 8;
const MAX_CHECKED_WORD_COUNT = 4;
const MAX_CANDIDATE_COUNT = 5;

/** Returns the number of edits from `word` to `candidate`, or Infinity if it is no likely typo. */
function getTypoDistance(word: string, candidate: string, isWordInUse: boolean): number {
  const distance = word.replace('f', 'ph') === candidate ? 1 : getEditDistance(word, candidate);
  const isLong = word.length >= LONG_WORD_LENGTH;
  if (isWordInUse) return distance === 1 && !word.startsWith(candidate) ? 1 : Infinity;
  if (candidate.startsWith(word)) return 1;
  const isClose = isLong ? distance <= 2 : distance === 1 && word[0] === candidate[0];
  return isClose ? distance : Infinity;
}

/** `jobCount` is the number of jobs that use `word`. */
async function findCorrection(
  ctx: Context,
  word: string,
  jobCount: number,
): Promise<string | undefined> {
  if (jobCount > (word.length > SHORT_WORD_LENGTH ? MAX_TYPO_JOB_COUNT : 0)) return undefined;
  const similarWords = await findSimilarWords(ctx, word);
  const distances = similarWords.map((candidate) => getTypoDistance(word, candidate, jobCount > 0));
  const minDistance = Math.min(...distances);
  if (minDistance === Infinity) return undefined;
  const candidates = similarWords
    .filter((_, index) => distances[index] === minDistance)
    .slice(0, MAX_CANDIDATE_COUNT);
  const occupation = candidates.find((candidate) => parseKeyword(candidate).some(isOccupation));
  if (jobCount === 0 && (occupation || candidates.length === 1)) return occupation ?? candidates[0];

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
  if (isQuoted(keyword)) return undefined;
  const checkedWords = parseKeyword(keyword)
    .filter((part) => part.words.length === 1 && !isOccupation(part))
    .flatMap((part) => part.words.map((word) => ({ word, part })))
    .filter(({ word }) => CORRECTABLE_WORD.test(word) && !isVocabularyWord(word))
    .filter(({ word }) => ctx.geocoder.getPlacesByName(word).length === 0)
    .slice(0, MAX_CHECKED_WORD_COUNT);
  if (checkedWords.length === 0) return undefined;

  const jobCounts = await countJobs(
    ctx,
    checkedWords.map(({ part }) => hasTermsAnywhere([part])),
    MAX_TYPO_JOB_COUNT + 1,
  );
  const corrections = new Map<string, string | undefined>();
  for (const [index, { word }] of checkedWords.entries())
    corrections.set(word, await findCorrection(ctx, word, jobCounts[index] ?? 0));
  const correctedKeyword = keyword.replace(
    /[\p{L}\p{M}\p{N}'’]+/gu,
    (typedWord) => corrections.get(foldText(typedWord)) ?? typedWord,
  );
  return correctedKeyword === keyword ? undefined : correctedKeyword;
}
