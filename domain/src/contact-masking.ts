import type { ResumeContent } from './resumes';
import { defineStrings } from './strings';

const t = defineStrings('contactMasking', { placeholder: '[hidden]' });

const LOCAL_PART_CHARACTER = String.raw`[\p{L}\p{M}\p{N}._%+'*-]`;
const AT_SIGN = String.raw` ?(?:[@＠]|[[(]at[\])]) ?`;
const DOT = String.raw`(?:\.| dot | ?[[(]dot[\])] ?)`;
const DOMAIN_LABEL = String.raw`[\p{L}\p{N}-]+`;
const MAIL_PROVIDER = '(?:gmail|yahoo|ymail|hotmail|outlook|icloud)';

// The word "at" counts only before a mail provider, so that "worked at konga.com" is kept.
const EMAIL_DOMAIN = [
  `${AT_SIGN}${DOMAIN_LABEL}(?:${DOT}${DOMAIN_LABEL})+`,
  `${AT_SIGN}${MAIL_PROVIDER}`,
  ` at ${MAIL_PROVIDER}(?:${DOT}${DOMAIN_LABEL})+`,
].join('|');

// The lookbehind allows one attempt for each word, which keeps matching linear in the text length.
const EMAIL_ADDRESS = new RegExp(
  `(?<!${LOCAL_PART_CHARACTER})${LOCAL_PART_CHARACTER}+(?:${EMAIL_DOMAIN})`,
  'giu',
);

const SEPARATOR = String.raw`[\s\p{Pd}().*_/]{0,3}`;

// The letter O is accepted for zero.
const NIGERIAN_MOBILE_NUMBER = new RegExp(
  String.raw`(?<!\d)(?:\+?234${SEPARATOR}|\((?=\d{2,4}\)))?(?:[0O]${SEPARATOR})?[789]${SEPARATOR}[01O](?:${SEPARATOR}[\dO]){8}(?!\d)`,
  'gu',
);

const DIGIT_SEQUENCE = /(?:\+|\((?=\d{2,4}\)))?\p{Nd}(?:[ \p{Pd}().]{0,3}\p{Nd})+/gu;
const YEAR = /\b(?:19|20)\d\d\b/g;
const MIN_PHONE_DIGIT_COUNT = 9;

/** Recognizes landlines and foreign numbers. Years do not count, unless a "+" leads the sequence. */
function isPhoneNumber(digitSequence: string): boolean {
  const text = digitSequence.startsWith('+') ? digitSequence : digitSequence.replace(YEAR, '');
  return (text.match(/\p{Nd}/gu) ?? []).length >= MIN_PHONE_DIGIT_COUNT;
}

/** Replaces each e-mail address and phone number in `text` with `placeholder`. */
export function maskContactDetails(text: string, placeholder = t('placeholder')): string {
  return text
    .replace(EMAIL_ADDRESS, placeholder)
    .replace(NIGERIAN_MOBILE_NUMBER, placeholder)
    .replace(DIGIT_SEQUENCE, (sequence) => (isPhoneNumber(sequence) ? placeholder : sequence));
}

/** Masks every text field of `resume` and removes its uploaded PDF. */
export function maskResume(resume: ResumeContent): ResumeContent {
  return {
    title: maskContactDetails(resume.title),
    summary: maskContactDetails(resume.summary),
    experience: resume.experience.map(({ employer, role, details, start, end }) => ({
      employer: maskContactDetails(employer),
      role: maskContactDetails(role),
      details: maskContactDetails(details),
      start,
      end,
    })),
    education: resume.education.map(({ school, qualification, year }) => ({
      school: maskContactDetails(school),
      qualification: maskContactDetails(qualification),
      year,
    })),
    skills: resume.skills.map((skill) => maskContactDetails(skill)),
    certifications: resume.certifications.map((name) => maskContactDetails(name)),
    pdfKey: null,
  };
}
