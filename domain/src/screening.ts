import { defineStrings } from './strings';

const t = defineStrings('screening', {
  money: 'It asks the applicant for money: “{{excerpt}}”',
  airtime: 'It asks the applicant for airtime: “{{excerpt}}”',
  secret: 'It asks the applicant for a BVN, a PIN or bank details: “{{excerpt}}”',
});

const MAX_EXCERPT_LENGTH = 160;

// Vocabulary. Each constant is the source of a regular expression over lower-case text.
const NUMBER_WORD =
  'one|two|three|four|five|six|seven|eight|nine|ten|twelve|\\w+teen|twenty|thirty|forty|fifty';
const AMOUNT = `(?:[₦#$£] ?\\d{2}|[₦#$£] ?\\d[,.k]|\\b(?:ngn|n) ?\\d[\\d,.k]|\\b\\d{1,3}(?:\\.\\d)?k\\b|\\b\\d{1,3},\\d00\\b|\\d ?(?:naira|ngn|usdt?|dollars)\\b|\\b(?:${NUMBER_WORD}) (?:thousand|hundred)\\b)`;
const MONEY = `(?:${AMOUNT}|\\b(?:fee|levy|token|money|small (?:sum|amount|something))\\b)`;
const PRETEXT =
  '\\b(?:registration|reg|application|processing|forms?|interview|screening|test|exam|training|orientation|seminar|medicals?|uniforms?|kits?|starter pack|materials?|handbook|id card|tag|documentation|clearance|acceptance|placement|agency|commitment|caution|gate|verification|onboarding|activation|enrol+ment|membership|administrative|slot|visa|courier|(?:appointment|offer) letter)\\b';
const PAY =
  '(?:pay|send|transfer|deposit|remit|bring|come (?:along )?with|hold|drop|buy|purchase|obtain|fund|top up|invest|contribute|settle|(?:register|start|join) with|make (?:a |the )?(?:\\S+ )?(?:payment|deposit|transfer))\\b';
const DISCLOSE =
  '(?:send|text|sms|forward|provide|supply|submit|share|give|drop|include|attach|enter|fill|state|confirm|upload|read|tell|bring|(?:reply|respond|apply|come|come along) with)\\b';
const AIRTIME =
  '\\b(?:airtime|recharge (?:cards?|pins?|vouchers?)|call credit|data bundle|(?:mtn|glo|airtel|9mobile) (?:card|credit|recharge)|gift cards?)\\b';
const SECRET =
  '\\b(?:bvn|bank verification n\\w+|pin|otp|cvv|(?:atm|debit) card|card (?:number|details)|(?:bank|banking|bank account) (?:details|information|log-?in|password)|(?:account|acct) (?:number|no|details))\\b';

/** Words that direct the verb after them at the reader. */
const ADDRESS =
  '(?:\\b(?:kindly|please|pls|abeg|just|simply|make you)|\\b(?:you|u|applicants?|candidates?|trainees?|interested persons?)\\b.{0,40}?(?:\\b(?:must|should|shall|will|go|(?:are|is|have|need|required|expected|advised) to)|.ll))(?: \\w+)? ';
/** The start of a clause, where a bare verb is a command or a duty. */
const COMMAND = '(?:^\\W*|[,:] |\\b(?:then|and|so) )';

const RULES = [
  // "Applicants must pay a token", "kindly come with ₦2,000"
  ['money', `${ADDRESS}${PAY}.{0,70}${MONEY}`],
  // "Pay N5,000 to secure your slot", but not the heading "Pay: N50,000"
  ['money', `${COMMAND}${PAY}(?! ?:| (?:is|range|rate|from|up to|between)\\b).{0,50}${AMOUNT}`],
  // "Registration fee is 3k", "a processing fee applies"
  [
    'money',
    `${PRETEXT}.{0,20}\\b(?:fees?|charges?|levy|deposit|dues)\\b.{0,40}(?:${AMOUNT}|\\b(?:appl(?:y|ies)|required|payable|compulsory|mandatory|must|before)\\b)`,
  ],
  // "The form costs ₦1,500"
  [
    'money',
    `${PRETEXT}(?:.{0,40}\\b(?:costs?|attracts?|goes for|sold (?:for|at))\\b.{0,25}|(?: is| na|:) (?:just |only )?| \\()${AMOUNT}`,
  ],
  // "₦4,000 for your uniform", "N10,000 caution fee"
  [
    'money',
    `${AMOUNT}.{0,20}\\b(?:(?:for|covers?) (?:\\w+ ){0,2}${PRETEXT}|(?:fee|levy|deposit|payable)\\b)`,
  ],
  // "A refundable sum", "bring your proof of payment"
  [
    'money',
    `\\brefundable\\b.{0,25}(?:${MONEY}|deposit|sum)|\\b(?:token|fee|levy|deposit|contribution) (?:sum )?of .{0,10}${AMOUNT}|\\b(?:your|send|bring|with) (?:proof|evidence|receipt) of payment`,
  ],
  [
    'airtime',
    `(?:${ADDRESS}|${COMMAND})(?:${PAY}|${DISCLOSE}|load\\b|recharge\\b).{0,50}${AIRTIME}|\\b(?:load|recharge|credit) (?:this|my|our|the) (?:\\w+ )?(?:line|number)`,
  ],
  ['secret', `(?:${ADDRESS}|${COMMAND})${DISCLOSE}.{0,110}${SECRET}`],
  // "We need your BVN", "BVN is compulsory"
  [
    'secret',
    `\\b(?:your|ur)\\b.{0,50}${SECRET}|${SECRET}.{0,30}\\b(?:required|compulsory|mandatory|needed|sent to you)|\\brequirements?:.{0,80}\\bbvn\\b`,
  ],
] as const;

const PATTERNS = RULES.map(([kind, source]) => ({ kind, pattern: new RegExp(source) }));

/** A warning such as "we never charge a fee", from its negation to the end of its clause. */
const DISCLAIMER =
  /(?:\bnever|\bnot|n['’]t|\bno one|\bnobody|\bno staff)(?: \w+){0,3} (?:ask|request|charge|collect|demand|require|solicit|need to)\w*.*|(?:^\W*|, |\b(?:please|and|so) )(?:never|do not|don['’]t) (?:pay|send|share|give|include|provide|disclose).*|\b(?:should|must) (?:never|not) .*|\bno (?:[\w-]+,? ){0,4}(?:fees?|charges?|deposits?)\b[^,]*|\b(?:beware|(?:anyone|anybody) (?:who )?(?:ask|request|demand)).*/g;

/** Marks money that the employer pays, or data and money that the job handles for others. */
const INNOCENT_CONTEXT =
  /\b(?:customers?|clients?|vendors?|suppliers?|tenants?|patients?|parents?|merchants?|allowance|stipend|bonus|commission|reimburs\w+|we (?:will )?(?:pay|cover)|(?:paid|covered|borne) by (?:us|the (?:company|employer))|(?:per|a) month|monthly)\b/;
const CONTEXT_LENGTH = 20;

const CLAUSE_BOUNDARY = /[.!?;](?:\s|$)|\n|\b(?:but|however|except)\b/i;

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
    for (const { kind, pattern } of PATTERNS) {
      const match = pattern.exec(statement);
      if (!match) continue;
      const start = Math.max(0, match.index - CONTEXT_LENGTH);
      if (
        INNOCENT_CONTEXT.test(
          statement.slice(start, match.index + match[0].length + CONTEXT_LENGTH),
        )
      )
        continue;
      const excerpt =
        clause.length > MAX_EXCERPT_LENGTH
          ? [...clause.slice(match.index)].slice(0, MAX_EXCERPT_LENGTH).join('')
          : clause;
      return { explanation: t(kind, { excerpt }) };
    }
  }
  return null;
}
