import { ORGANIZATION_WORD, PLACE_WORD, ROLE_WORD } from './vocabulary';
import { countWords, removeParentheses } from './words';

export const STREET_ADDRESS =
  /^(?:no\.? ?|plot |km |block |flat )?\d+\w?,? .*\b(?:street|str?|road|rd|avenue|close|crescent|way|expressway|lane|drive|estate|layout)\b/i;

const CITY_AND_REGION = /^\p{L}+(?: \p{L}+)?, \p{L}+(?: \p{L}+)?$/u;
const ALL_PLACE_WORDS = new RegExp(PLACE_WORD.source, 'giu');

function isPlaceName(text: string): boolean {
  return PLACE_WORD.test(text) && !/\p{L}/u.test(text.replace(ALL_PLACE_WORDS, ''));
}

/** True for "Remote", "Lagos", "Bida, Niger State", "Portland, OR" and street addresses. */
export function isLocation(text: string): boolean {
  if (STREET_ADDRESS.test(text)) return true;
  if (ORGANIZATION_WORD.test(text) || ROLE_WORD.test(text)) return false;
  const parts = removeParentheses(text).split(/, ?/);
  const lastPart = parts.at(-1) ?? '';
  const endsWithPlace = isPlaceName(lastPart) || (parts.length > 1 && /^[A-Z]{2}$/.test(lastPart));
  return endsWithPlace && parts.every((part) => isPlaceName(part) || countWords(part) <= 2);
}

/** Removes a location that follows `name` after a dash or in parentheses. */
export function removeLocationSuffix(name: string): string {
  const [, prefix, afterDash, inParentheses] =
    /^(.+)(?: [–—-] (.+)| \(([^()]+)\))$/.exec(name) ?? [];
  const suffix = afterDash ?? inParentheses ?? '';
  const isCityAndRegion = CITY_AND_REGION.test(suffix) && !ORGANIZATION_WORD.test(suffix);
  return prefix && (isCityAndRegion || isLocation(suffix)) ? prefix : name;
}
