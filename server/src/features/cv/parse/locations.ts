import { readGazetteerEntries } from '../../places/gazetteer';
import { createPlaceKey } from '../../places/place-words';
import { ORGANIZATION_WORD, PLACE_WORD, ROLE_WORD } from './vocabulary';
import { countWords, removeParentheses, splitOutsideParentheses } from './words';

export const STREET_ADDRESS =
  /^(?:no\.? ?|plot |km |block |flat )?\d+\w?,? .*\b(?:street|str?|road|rd|avenue|close|crescent|way|expressway|lane|drive|estate|layout)\b/i;

const CITY_AND_REGION = /^\p{L}+(?: \p{L}+)?(?:, \p{L}+(?: \p{L}+)?){1,2}$/u;
const CITY_AND_STATE_CODE = /, [\p{L} ]+, [A-Z]{2}$/u;
const ALL_PLACE_WORDS = new RegExp(PLACE_WORD.source, 'giu');

/** Institutions that exist in many towns, so that the town is part of the name. */
const GENERIC_INSTITUTION =
  /^(?:(?:the|federal|state|general|government|community|medical|centre|hospital|polytechnic|university|college|of|education|technology|agriculture|day|girls|science|technical|primary|secondary|school) ?)+$/i;
const UNIVERSITY_SYSTEM =
  /^(?=.*university).*\b(?:california|colorado|illinois|maryland|massachusetts|nevada|north carolina|texas|wisconsin)(?: state university)?$/i;
const NIGERIAN_PLACE_KEYS = new Set(
  readGazetteerEntries().flatMap(({ name, aliases = [] }) =>
    [name, ...aliases].map(createPlaceKey),
  ),
);

function isPlaceName(text: string): boolean {
  if (NIGERIAN_PLACE_KEYS.has(createPlaceKey(text))) return true;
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

/** Also true for a place abroad, such as "Columbus, Ohio", which only its form identifies. */
export function resemblesLocation(text: string): boolean {
  return (
    isLocation(text) ||
    (CITY_AND_REGION.test(text) && !ORGANIZATION_WORD.test(text) && !ROLE_WORD.test(text))
  );
}

/** Removes a location that follows `name` after a dash or in parentheses. */
function removeLocationSuffix(name: string): string {
  const [, prefix, afterDash, inParentheses] =
    /^(.+)(?: [–—-] (.+)| \(([^()]+)\))$/.exec(name) ?? [];
  return prefix && resemblesLocation(afterDash ?? inParentheses ?? '') ? prefix : name;
}

/** True if the town after `name` tells it from others, as in "University of California, Berkeley". */
function isCampus(name: string, town: string): boolean {
  if (/\d|state$/i.test(town)) return false;
  return GENERIC_INSTITUTION.test(name) || UNIVERSITY_SYSTEM.test(name);
}

/** Removes the address that follows the name of an employer or a school. */
export function removeAddress(text: string): string {
  const [name = '', ...otherParts] = splitOutsideParentheses(
    removeLocationSuffix(text).replace(CITY_AND_STATE_CODE, ''),
    /, /,
  );
  const addressIndex = otherParts.findIndex(
    (part, index) =>
      !ORGANIZATION_WORD.test(part) &&
      !/ (?:and|&) /.test(part) &&
      !(index === 0 && isCampus(name, part)),
  );
  const nameParts = addressIndex === -1 ? otherParts : otherParts.slice(0, addressIndex);
  return [name, ...nameParts].join(', ');
}
