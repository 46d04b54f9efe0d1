import { foldText } from '@portal/domain/fold-text';
import type { Line } from '../read/document';
import { getHeadingKind } from './headings';
import { getLabelField, parseCell, type LabelField } from './labels';
import { isLocation } from './locations';
import { ORGANIZATION_WORD, ROLE_WORD } from './vocabulary';
import {
  convertCapitals,
  isCapitalized,
  isUpperCase,
  removeParentheses,
  splitCells,
  trimPunctuation,
} from './words';

const DOCUMENT_TITLE =
  /(?:\bcurr?icull?um vitae?|\bc\.?v\b\.?|\br[eé]sum[eé](?!\p{L}))(?: (?:of|for)\b)?|^of$/giu;
const HONORIFIC =
  /^(?:(?:mr|mrs|miss|ms|dr|engr|barr|arc|pharm|prof|chief|alhaji|hajiya|mallam|pastor)\b\.? ?)+/i;
const POST_NOMINALS = /(?:, ?(?:[A-Z]{2,5}|[BM]\.? ?(?:Sc|Eng|A)\.?|Ph\.?D\.?|Esq\.?))+$/;
const HEADLINE_SUFFIX = new RegExp(`(?: [–—-] |, [^,]*${ROLE_WORD.source}).*`, 'iu');
const NAME = /^[\p{L}\p{M}'’.-]+(?:,? [\p{L}\p{M}'’.-]+){0,4}$/u;

function cleanName(text: string): string {
  const name = trimPunctuation(removeParentheses(text.replace(DOCUMENT_TITLE, ''))).replace(
    HONORIFIC,
    '',
  );
  // In "BELLO, MUSA" the word after the comma is a first name.
  const withoutPostNominals = /^\S+, \S+$/.test(name) ? name : name.replace(POST_NOMINALS, '');
  return withoutPostNominals.replace(HEADLINE_SUFFIX, '');
}

function isPersonName(text: string): boolean {
  return (
    NAME.test(text) &&
    isCapitalized(text) &&
    !ROLE_WORD.test(text) &&
    !ORGANIZATION_WORD.test(text) &&
    !isLocation(text) &&
    !getHeadingKind(text) &&
    !getLabelField(text)
  );
}

function findLabelledName(lines: Line[]): string {
  const cells = lines.flatMap((line) => splitCells(line.text)).map(parseCell);
  const findValue = (field: LabelField): string =>
    cells.find((cell) => cell.field === field)?.value ?? '';
  if (findValue('surname') === '') return findValue('fullName');
  return [
    findValue('firstName') || findValue('fullName'),
    findValue('middleName'),
    findValue('surname'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the name in the largest type, or the first name if sizes are equal or unknown. */
function findProminentName(lines: Line[]): string {
  const candidates = lines
    .map((line, index) => ({
      ...line,
      index,
      text: splitCells(line.text).map(cleanName).find(Boolean) ?? '',
    }))
    .filter((line) => isPersonName(line.text));
  // A paragraph that takes its size from a Word style has the size 0.
  const [first, second] =
    candidates[0]?.fontSize === 0
      ? candidates
      : candidates.toSorted((one, other) => other.fontSize - one.fontSize);
  if (!first) return '';
  const isWrapped =
    second?.index === first.index + 1 &&
    second.fontSize === first.fontSize &&
    [first, second].some(({ text }) => !text.includes(' '));
  return isWrapped ? `${first.text} ${second.text}` : first.text;
}

/** Returns a name that shares a word with the e-mail address. */
function findNameByEmail(lines: Line[]): string {
  const cells = lines.flatMap((line) => splitCells(line.text));
  const mailbox =
    /[\w.]+(?=@)/.exec(cells.find((cell) => cell.includes('@')) ?? '')?.[0].toLowerCase() ?? '';
  const isInMailbox = (word: string): boolean =>
    word.length > 2 && mailbox.includes(foldText(word));
  return (
    cells.find(
      (cell) => cell.includes(' ') && isPersonName(cell) && cell.split(' ').some(isInMailbox),
    ) ?? ''
  );
}

/** A surname is marked by a comma after it, or by being the only word in capitals. */
function putSurnameLast(name: string): string[] {
  const [firstWord = '', ...otherWords] = name.split(' ');
  const isOnlyCapitals =
    isUpperCase(firstWord) && /^\p{L}{3}/u.test(firstWord) && !isUpperCase(otherWords.join(' '));
  return firstWord.endsWith(',') || isOnlyCapitals
    ? [...otherWords, firstWord.replace(',', '')]
    : [firstWord, ...otherWords];
}

/** Finds the seeker's name. Neither list may include the referees. */
export function findPersonName(personalLines: Line[], allLines: Line[]): string {
  const name =
    cleanName(findLabelledName(personalLines)) ||
    findProminentName(personalLines) ||
    findNameByEmail(allLines);
  return putSurnameLast(name)
    .map((word) => convertCapitals(word))
    .join(' ');
}
