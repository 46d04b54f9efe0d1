import type { Line } from '../read/document';
import { getLabelField, parseCell } from './labels';

const MARITAL_STATUS = 'single|married|divorced|separated|widow(?:ed|er)?';
const RELIGION = 'christian(?:ity)?|m[ou]sl[ei]m|islam|catholic';
const PRIVATE_VALUE = `(?:${MARITAL_STATUS}|${RELIGION}|(?:fe)?male|nigerian)`;
const CHILD_COUNT = String.raw`\w+ (?:child|children|kids?)`;
export const FULL_DATE = String.raw`(?:\d\d?\w{0,2}\W+\w+|\w+ \d\d?\w{0,2})\W+(?:19|20)\d\d`;

/** The same facts where they have no label of their own, as in a summary or after a comma. */
const PRIVATE_PHRASES = [
  /\b(?:date of birth|birth ?date|d\.o\.b|dob\b|born (?:on |in |\d|\w+ \d)|\d\d[ -]years?[ -]old\b)/i,
  /\b(?:(?:state|lga) of origin|hails? from|(?:native|indigene) of|i (?:am|come) from [\w ]+ state)/i,
  /\b(?:marital status|married (?:with|to|(?:\w+ )?(?:wo)?man)\b)/i,
  new RegExp(String.raw`\breligion(?: ?:|\W+(?:is )?(?:${RELIGION}))`, 'i'),
  /\bi am (?:an? )?(?:happily |devout )?(?:married|single|christian|muslim)\b/i,
  /\b(?:next of kin|(?:referees?|references?) (?:are |will be )?(?:available|provided))/i,
];

/** A list such as "Male, 4 June 1990, Married (2 children)". */
const PRIVATE_VALUES = new RegExp(
  String.raw`^\W*(?:${FULL_DATE}\W+)?${PRIVATE_VALUE}(?:\W+(?:${PRIVATE_VALUE}|${CHILD_COUNT}|${FULL_DATE}))*\W*$`,
  'i',
);

function isPrivate(cell: string, previousCell = ''): boolean {
  if (PRIVATE_VALUES.test(cell)) return true;
  return [parseCell(cell).field, getLabelField(cell), getLabelField(previousCell)].includes(
    'private',
  );
}

function removePrivateSentences(text: string): string {
  return text
    .split(/(?<=\p{L}{3}\.|\d\.) /u)
    .filter((sentence) => !PRIVATE_PHRASES.some((phrase) => phrase.test(sentence)))
    .join(' ');
}

/** Removes date of birth, religion, marital status, origin and similar facts, in any section. */
export function removePrivateData(lines: Line[]): Line[] {
  return lines.flatMap((line, index) => {
    // A sidebar puts a value on the line under its label.
    if (getLabelField(lines[index - 1]?.text ?? '') === 'private') return [];
    const text = line.text
      .split(/(?=\t| [|·•] )/)
      .filter((cell, cellIndex, cells) => !isPrivate(cell, cells[cellIndex - 1]))
      .map(removePrivateSentences)
      .join('')
      .trim();
    return text === '' ? [] : { ...line, text };
  });
}
