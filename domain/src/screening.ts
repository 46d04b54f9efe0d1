import { parseNaira } from './salary';
import {
  AIRTIME,
  AMOUNT,
  BANK_DETAILS,
  DISCLOSE,
  DUTY,
  EARNINGS,
  FEE,
  GOODS,
  PAY,
  READER,
  ROUND_NUMBER,
  SECRET,
} from './screening-vocabulary';
import { defineStrings } from './strings';

const t = defineStrings('screening', {
  sum: 'It names a sum of money that does not read as the job’s pay: “{{excerpt}}”',
  money: 'It asks the applicant for money: “{{excerpt}}”',
  airtime: 'It asks the applicant for airtime: “{{excerpt}}”',
  secret: 'It asks the applicant for a BVN, a PIN or bank details: “{{excerpt}}”',
});

const MAX_EXCERPT_LENGTH = 160;
const CONTEXT_LENGTH = 30;
/** An unexplained sum of this size or more is usually a salary. */
const LARGE_SUM_NGN = 70_000;

/** The start of a clause, where a bare verb is a command, or words that address the reader. */
const COMMAND = `(?:^\\W*|[,:] |\\b(?:then|and|so|to apply) |${READER})`;
const EARNINGS_OR_DUTY = `${EARNINGS}|${DUTY}`;
const RANGE_OR_RATE = '[\\dk] ?(?:[-–—]|to) ?(?:[₦#$n]|ngn)? ?\\d|[\\dk] ?[/+]';

interface Rule {
  kind: 'sum' | 'money' | 'airtime' | 'secret';
  pattern: RegExp;
  /** A match is innocent if this occurs in it or within CONTEXT_LENGTH characters of it. */
  exception: RegExp;
}

function createRule(kind: Rule['kind'], pattern: string, exception: string): Rule {
  return { kind, pattern: new RegExp(pattern, 'g'), exception: new RegExp(exception) };
}

const RULES = [
  // "Applicants must pay N150,000", "you will buy the uniform"
  createRule(
    'money',
    `${PAY}.{0,30}?(?:${AMOUNT}|${ROUND_NUMBER})|${READER}${PAY}.{0,30}?${GOODS}`,
    `${EARNINGS_OR_DUTY}|${RANGE_OR_RATE}`,
  ),
  // "A processing fee applies", "come with your proof of payment"
  createRule('money', FEE, EARNINGS_OR_DUTY),
  // "Requirements: SSCE and N4,500 for accreditation"
  createRule('sum', AMOUNT, `${EARNINGS_OR_DUTY}|${RANGE_OR_RATE}|^\\W*${AMOUNT}\\W*$`),
  // "Send a recharge card to this number"
  createRule(
    'airtime',
    `(?:${PAY}|${DISCLOSE}).{0,50}?${AIRTIME}|(?=${AIRTIME}).{0,50}?(?:${PAY}|${DISCLOSE})`,
    EARNINGS_OR_DUTY,
  ),
  // "BVN is compulsory", "reply with your name and account number"
  createRule(
    'secret',
    `${SECRET}|(?:${COMMAND}${DISCLOSE}.{0,110}?|\\byour .{0,20}?)${BANK_DETAILS}`,
    DUTY,
  ),
];

/** A warning such as "we never charge a fee", from its negation to the end of its clause. */
const DISCLAIMER = new RegExp(
  [
    /(?:\bnever|\bnot|n['’]t|\bno one|\bnobody|\bno staff)(?: \w+){0,3} (?:ask|request|charge|collect|demand|require|solicit|need).*/,
    /(?:^\W*|, |\b(?:please|and|so|should|must|you will) )(?:never|do not|not|don['’]t) (?:pay|send|share|give|include|provide|disclose).*/,
    /\b(?:no|without) (?:[\w-]+,? ){0,4}(?:fees?|charges?|deposits?)\b[^,]*/,
    /\bno (?:bvn|bank details)[^,]*(?:needed|required)/,
    /\b(?:beware|(?:anyone|anybody) (?:who )?(?:ask|request|demand)).*/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const CLAUSE_BOUNDARY = /[.!?;](?:\s|$)|\n|\b(?:but|however|except)\b/i;

/** Returns the offset in `statement` at which `rule` is broken, or undefined. */
function findViolation({ kind, pattern, exception }: Rule, statement: string): number | undefined {
  for (const { index, 0: matchedText } of statement.matchAll(pattern)) {
    if (kind === 'sum' && parseNaira(matchedText) >= LARGE_SUM_NGN) continue;
    const context = statement.slice(
      Math.max(0, index - CONTEXT_LENGTH),
      index + matchedText.length + CONTEXT_LENGTH,
    );
    if (!exception.test(context)) return index;
  }
  return undefined;
}

/** Returns the first demand for money or secrets that `text` makes of its reader, or null. */
export function findDemand(text: string): { explanation: string } | null {
  const plainText = text
    .normalize('NFKC')
    .replace(/[*_\\\p{Cf}]/gu, '')
    .replace(/\bb\W?v\W?n\b/gi, 'BVN');
  for (const rawClause of plainText.split(CLAUSE_BOUNDARY)) {
    const clause = rawClause.replace(/\s+/g, ' ').trim();
    const statement = clause
      .toLowerCase()
      .replace(DISCLAIMER, (disclaimer) => '~'.repeat(disclaimer.length));
    // `search` is a cheap filter: `matchAll` compiles a copy of its pattern on every call.
    for (const rule of RULES.filter(({ pattern }) => statement.search(pattern) >= 0)) {
      const offset = findViolation(rule, statement);
      if (offset === undefined) continue;
      const excerpt =
        clause.length > MAX_EXCERPT_LENGTH
          ? [...clause.slice(offset)].slice(0, MAX_EXCERPT_LENGTH).join('')
          : clause;
      return { explanation: t(rule.kind, { excerpt }) };
    }
  }
  return null;
}
