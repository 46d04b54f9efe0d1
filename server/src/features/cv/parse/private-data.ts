import type { Line } from '../read/document';
import { getLabelField, parseCell } from './labels';

// The same facts where they have no label of their own, as in a summary or after a comma.
const PRIVATE_PHRASE =
  /\b(?:date of birth|d\.o\.b|marital status|(?:state|lga) of origin|next of kin|religion ?:|born (?:on |in |\d)|(?:hail|hails) from|(?:native|indigene) of|i am (?:a |an )?(?:happily |devout )?(?:married|single|christian|muslim)\b|married with|\d\d[ -]years?[ -]old\b(?!s)|(?:referees?|references?) (?:are |will be )?(?:available|provided))/i;

const PRIVATE_VALUES =
  /^\W*(?:(?:(?:fe)?male|single|married|divorced|widowed|christian(?:ity)?|muslim|islam|catholic|nigerian)\W*)+$/i;

function isPrivate(cell: string, previousCell = ''): boolean {
  if (PRIVATE_VALUES.test(cell)) return true;
  return [parseCell(cell).field, getLabelField(cell), getLabelField(previousCell)].includes(
    'private',
  );
}

function removePrivateSentences(text: string): string {
  return text
    .split(/(?<=\p{L}{3}\.|\d\.) /u)
    .filter((sentence) => !PRIVATE_PHRASE.test(sentence))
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
