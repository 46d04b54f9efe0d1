import type { Line } from '../read/document';
import { LIST_MARKER } from '../read/lines';
import { parseCell } from './labels';
import { findPeriod, isPeriodOnly } from './periods';
import { splitCells, splitOutsideParentheses } from './words';

const CATEGORY_LABEL = /^[^:,]{2,40}: /;
const CATEGORY_CELL = /^[^,\t]+\t(?=\p{L}[^\t(]*(?:,| [/·|] )[^\t]*$)/u;
const LIST_INTRODUCTION =
  /^(?:proficien(?:t|cy)|skilled|experienced) (?:in|with) (?:the use of )?(?=.*,)/i;
/** A sentence of five words or more after a skill's name. */
const EXPLANATION = /(?::| [–—-]) \p{L}+(?: [\p{Ll}\d]+){3},? .*/u;
const NOT_SKILLS =
  /^(?:interests?|hobbies|mother tongue|driving licence(?=\t))\b|^(?:spoken )?languages?\b.*\b(?:english|fluent|native|hausa|igbo|yoruba|french)\b/i;
/** The commas in "Ability to plan, organise and lead" do not separate skills. */
const PHRASE_START = /^(?:ability|able|good|excellent|strong|sound|effective|highly|very|I)\b/i;

const COMPOUND_SKILL =
  / and (?:safety|evaluation|gas|development|beverage|marketing|loss|control|benefits|supply)\b/i;

/** A name, an issuer and a town. More parts between commas are several certifications. */
const MAX_CERTIFICATION_PART_COUNT = 3;

function splitSkillList(text: string): string[] {
  const items = splitOutsideParentheses(text, /[,;](?!\d{3})| \/ /);
  const isPhrase =
    PHRASE_START.test(text) &&
    / (?:and|with) /.test(text) &&
    items.slice(1).every((item) => /^\p{Ll}/u.test(item));
  if (isPhrase || items.length < 2) return [text];
  const lastItem = (items.pop() ?? '').replace(/^(?:and|&) /, '');
  return [
    ...items,
    ...(COMPOUND_SKILL.test(lastItem)
      ? [lastItem]
      : splitOutsideParentheses(lastItem, / and (?=\p{Lu})/u)),
  ];
}

/** Finds titles such as "Tools" above list items. A single one is more likely the first skill. */
function findGroupTitles(lines: Line[]): Line[] {
  const titles = lines.filter(
    (line, index) => !line.isListItem && lines[index + 1]?.isListItem && !/[,\t|]/.test(line.text),
  );
  return titles.length > 1 ? titles : [];
}

export function parseSkills(lines: Line[]): string[] {
  const groupTitles = findGroupTitles(lines);
  return lines
    .filter((line) => !groupTitles.includes(line))
    .filter((line) => !NOT_SKILLS.test(line.text) && !line.text.endsWith(':'))
    .flatMap((line) =>
      splitCells(line.isListItem ? line.text : line.text.replace(CATEGORY_CELL, '')),
    )
    .map((cell) => cell.replace(LIST_MARKER, '').replace(EXPLANATION, ''))
    .flatMap((cell) =>
      splitSkillList(cell.replace(CATEGORY_LABEL, '').replace(LIST_INTRODUCTION, '')),
    )
    .filter(
      (skill) => /\p{L}/u.test(skill) && !isPeriodOnly(skill) && !/^e\.?t\.?c\.?$/i.test(skill),
    );
}

/** Each line is one certification, with its issuer and date. */
export function parseCertifications(lines: Line[]): string[] {
  const certifications: string[] = [];
  for (const line of lines) {
    const text = splitCells(line.text)
      .map((cell) => parseCell(cell).value)
      .join(', ');
    const isCommaList = !findPeriod(text) && text.split(', ').length > MAX_CERTIFICATION_PART_COUNT;
    if (isPeriodOnly(text) && certifications.length > 0)
      certifications.push(`${certifications.pop()}, ${text}`);
    else certifications.push(...splitOutsideParentheses(text, isCommaList ? /[,;]/ : /;/));
  }
  return certifications;
}
