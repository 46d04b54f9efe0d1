import { normalizePhoneNumber } from '@portal/domain/phone';
import type { Line } from '../read/document';
import { getRoleScore } from './job-names';
import { parseCell } from './labels';
import { isLocation, STREET_ADDRESS } from './locations';
import { PLACE_WORD } from './vocabulary';
import { countWords, splitCells } from './words';

const PHONE_NUMBER = /(?:\+?234[ ()-]*0?|\b0)(?:[ ().–-]{0,2}\d){10}|\+\d(?:[ ()-]{0,2}\d){8,13}/g;
const MAX_HEADLINE_WORD_COUNT = 14;

export function findPhoneNumber(lines: Line[]): string | null {
  const candidates = lines.flatMap((line) => line.text.match(PHONE_NUMBER) ?? []);
  return candidates.map(normalizePhoneNumber).find(Boolean) ?? null;
}

/** Returns where the seeker lives, as it is written. An address may run over two lines. */
export function findAddress(lines: Line[]): string {
  const cells = lines.flatMap((line) => splitCells(line.text)).map(parseCell);
  const labelledIndex = cells.findIndex(({ field }) => field === 'address');
  const index =
    labelledIndex === -1
      ? cells.findIndex(
          ({ field, value }) =>
            !field &&
            (isLocation(value) ||
              (value.includes(',') && PLACE_WORD.test(value) && getRoleScore(value) === 0)),
        )
      : labelledIndex;
  const address = cells[index]?.value ?? '';
  const next = cells[index + 1];
  const isUnfinished = labelledIndex !== -1 || STREET_ADDRESS.test(address);
  return isUnfinished && next && !next.field && isLocation(next.value)
    ? `${address}, ${next.value}`
    : address;
}

/** Returns the profession that is written near the name, such as "Chartered Accountant". */
export function findHeadline(lines: Line[]): string {
  const headline = lines
    .flatMap((line) => line.text.split('\t'))
    .map((text) =>
      text
        .split(/(?= [|·•] )/)
        .filter((part) => !/[@\d:]|\.com/.test(part))
        .join(''),
    )
    .find(
      (text) =>
        countWords(text) <= MAX_HEADLINE_WORD_COUNT &&
        /^\p{L}.*[^.]$/u.test(text) &&
        getRoleScore(splitCells(text)[0] ?? '') > 0,
    );
  return headline ?? '';
}
