/** Builds a pattern that matches any of the comma-separated expressions as whole words. */
function buildWordPattern(expressions: string): string {
  return `\\b(?:${expressions.trim().split(/,\s+/).join('|')})\\b`;
}

/** "#" is the usual substitute for "₦". It counts before a round number only, unlike in "Ref #6102". */
export const AMOUNT = `(?:[₦$£] ?\\d[\\d,.]*[\\dk]|#\\d[\\d,.]*(?:[05]0|k)\\b|${buildWordPattern(String.raw`
  (?:ngn|n) ?\d[\d,.]*[\dk], \d{1,3}(?:\.\d)?k, \d[\d,]{0,8} ?(?:naira|ngn|usdt?|dollars),
  thousand, hundred naira, \d{1,2},?\d[05]0(?= (?:for|only|cash))`)})`;

/** Money only after a verb of paying. Years and phone numbers are not round. */
export const ROUND_NUMBER = String.raw`(?<!\d[ -])\b\d{0,3},?\d[05]0\b`;

export const FEE = buildWordPattern(`
  fee(?!-), fees (?:apply|must|of|is), levy, dues, a (?:\\w+ )?token, refundable, (?:proof|evidence|receipt) of (?:payment|transfer),
  (?:registration|application|processing|form|agent|agency|caution|security|training|medical|admin\\w*) (?:fees|charges?|deposit|money)`);

/** Things that scammers sell to applicants. */
export const GOODS = buildWordPattern(`
  forms?, registration, training, medicals?, tests?, uniforms?, kits?, boots?, pack(?:age)?,
  materials?, handbook, past questions, cards?, certificate, slot, visa, money, cash, fees,
  small (?:sum|amount|something)`);

export const PAY = buildWordPattern(`
  pay, paying, send, transfer, deposit, lodge, remit, wire, drop, buy, purchase, fund, load,
  recharge, top up, invest, contribute, settle, bear the cost, costs?, goes for, form (?:is|na), bring, (?:register|come) with`);

export const DISCLOSE = buildWordPattern(`
  send, text, sms, whatsapp, dm, e-?mail, forward, provide, supply, submit, share, give, drop,
  include, add, attach, enter, input, type, write, fill, state, confirm, upload, snap, read, tell,
  bring, (?:reply|respond|apply|come|come along) with`);

export const AIRTIME = buildWordPattern(`
  airtime, recharge (?:cards?|pins?|vouchers?), (?:call|small|phone) credit, data bundle, \\d+ ?gb,
  (?:mtn|glo|airtel|9mobile) (?:cards?|credit|recharge|vouchers?|data), gift cards?,
  (?:recharge|load|credit) (?:this|my|our) (?:\\w+ )?(?:line|number|phone)`);

/** No advert has a reason to mention these, except as a duty or in a warning. */
export const SECRET = buildWordPattern(`
  bvn, bank verification n\\w+, (?<!-)pin, otp, one.time (?:password|code), cvv, atm card,
  (?:11|16|eleven|sixteen).digits?, code\\b.{0,30}(?:sent to your?|your bank)`);

export const BANK_DETAILS = buildWordPattern(`
  debit card, card (?:number|details), (?:bank|banking)(?: account| app)? (?:details|information|log-?in|username|password),
  (?:account|acct) (?:number|no|details)`);

/** Words that direct the verb after them at the reader. */
export const READER = `(?:${buildWordPattern('kindly, please, pls, abeg, just, simply, you, u')}|${buildWordPattern(
  'you, applicants?, candidates?, trainees?, persons?, hires',
)}.{0,40}?(?:${buildWordPattern('must, should, shall, will, go, (?:are|is|have|need|required|expected|advised) to')}|.ll))(?: \\w+)? `;

/** Marks money that the employer pays. */
export const EARNINGS = buildWordPattern(`
  (?<!first )salary, wages?, remuneration, compensation, earn\\w*, income, take.home, allowances?,
  stipend, bonus, commission, incentives?, benefits?, gross, net, budget, targets?, expect(?:ing|ation)?,
  (?:we|dem|they|role|job|company|employer) (?:will |can |dey |go )?(?:pay|cover|provide|offer|give|refund your transport)s?,
  pay(?= ?[:–-]| is| range| rate), (?:is|are) reimbursed, \\d+% of, transport costs?, you (?:will )?(?:get|receive),
  (?:paid|covered|borne) (?:for )?by (?:us|the (?:company|employer|firm|hospital|school)), negotiable, my fee,
  (?:(?:per|a|every) |(?<=/))(?:month|week|day|hour|annum|year|trip|shift|session|delivery|sale), monthly, weekly, daily`);

/** Marks money, data or numbers that concern the people whom the job serves. */
export const DUTY = buildWordPattern(`
  customers?, borrowers?, clients, vendors?, suppliers?, tenants?, patients?, parents?, students,
  merchants?, users, people, employees, farmers, businesses, collect(?:ion|ing)?, reconcil\\w+,
  over, more than, [bm]illion, discount, sell(?:s|ing)?, account opening, pin resets?, integrations?`);
