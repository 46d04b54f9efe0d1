import { createWordPattern, isUpperCase } from './words';

/** The word that decides a heading's kind. The first kind that matches wins. */
const KEYWORDS = {
  // Misspellings such as "refrees" count, because a missed heading would import the referees.
  referees: 'ref+e?r+ee?s? ref+e?r+ences? guarantors? kin',
  education: 'education educational academics? institutions? schools',
  experience: 'experiences? employment internships? nysc siwes youth positions posts',
  skills: `skills? skillset competenc(?:e|es|y|ies) expertise proficienc(?:y|ies) strengths abilities
    attributes qualities capabilities tools technologies`,
  summary:
    'summary profile objectives? statement overview about highlights goals? aim vision mission',
  certifications: `certifications? licen[cs]es? licensure trainings? courses memberships? affiliations?
    bodies workshops seminars`,
  qualifications: 'qualifications? certificates?',
  personal: 'bio biodata contacts? data details information particulars',
  other: `hobbies hobby interests? languages? awards? honou?rs achievements accomplishments projects
    publications activities declaration attestation volunteering conferences signature`,
};

export type SectionKind = keyof typeof KEYWORDS;

const MODIFIERS = `
  acquired additional and areas? attained attainments? attended awarded background career cognate
  community computer core corps curricular dates? development digital executive extra
  extracurricular field gained hard held history ict industrial info institutional it job key
  leadership me my national next notable obtained of other others personal practical previous
  professional qualifications records? relevant research responsibility s selected service soft
  software special spoken tech technical top voluntary volunteer with work working years?
`;

/** Whole headings with a word that is not a heading word elsewhere, such as "address". */
const FIXED_HEADINGS: [RegExp, SectionKind][] = [
  [/^(?:names?|list)\b.* of (?:\w+ )?(?:referees?|references?)$/, 'referees'],
  [/^(?:character|two|three) (?:referees?|references?)$|^(?:referee|reference) \d$/, 'referees'],
  [/^(?:places?|organi[sz]ations?|companies) worked(?: with dates?)?$/, 'experience'],
  [/^tech(?:nical|nology)? stack$/, 'skills'],
  [/^open source(?: contributions| projects)?$/, 'other'],
];

/** Headings whose kind differs from that of their keyword, or that have no keyword. */
const PHRASES: [RegExp, SectionKind][] = [
  [
    /^(?:work|working|career|job|professional) (?:history|background|records?)|^national service$/,
    'experience',
  ],
  [/^industrial training|^volunt(?:eer|ary) (?:work|service)|^volunteering$/, 'experience'],
  [/^personal(?: info)?$/, 'personal'],
  [
    /^(?:professional|other|additional) (?:qualifications?|certificates?|development)/,
    'certifications',
  ],
  [
    /^(?:additional|other) information|^languages? (?:skills|proficiency)|^leadership positions|of responsibility|^courses taught/,
    'other',
  ],
];

const NUMBERING = /^(?:\d+(?:\.\d)?|[A-Z]|[IVX]+)[.)]? (?=\S{3})/;
const NOTE = / ?\((?:with|in|including|starting|most) [^()]*\)$/i;
/** "CLINICAL EXPERIENCE" is a heading, but "CUSTOMER EXPERIENCE" is a department or a skill. */
const EXPERIENCE_HEADING = /^(?:\p{L}+ ){1,4}(?<!(?:customer|client|user) )experiences?$/u;

const KIND_PATTERNS = Object.entries(KEYWORDS).map(([kind, words]): [RegExp, SectionKind] => [
  createWordPattern(words),
  kind as SectionKind,
]);
const HEADING_WORDS = [...Object.values(KEYWORDS), MODIFIERS].join(' ');
const HEADING_WORD = createWordPattern(HEADING_WORDS);
const MAX_HEADING_LENGTH = 70;

// Longest first, so that "educational" is not read as "education" and a remainder.
const UNSPACED_WORD = new RegExp(
  HEADING_WORDS.trim()
    .split(/\s+/)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

/** Removes the number and the note from a heading such as "2.0 Education (with dates)". */
export function cleanHeading(text: string): string {
  return text.replace(NUMBERING, '').replace(NOTE, '');
}

function splitWords(text: string): string[] {
  const words: string[] =
    cleanHeading(text)
      .toLowerCase()
      .match(/[\p{L}\d]+/gu) ?? [];
  // Letter-spaced text, such as "E D U C AT I O N", has lost its word boundaries.
  const letters = words.join('');
  if (words.length < 4 || letters.length > 2 * words.length) return words;
  const knownWords = letters.match(UNSPACED_WORD) ?? [];
  return knownWords.join('') === letters ? knownWords : words;
}

/** Returns the kind of section that a keyword in `text` names, whatever its other words are. */
export function findKeywordKind(text: string): SectionKind | null {
  const phrase = splitWords(text).join(' ');
  return [...PHRASES, ...KIND_PATTERNS].find(([pattern]) => pattern.test(phrase))?.[1] ?? null;
}

/** Returns the kind of section that `text` names, if its words alone identify a heading. */
export function getHeadingKind(text: string): SectionKind | null {
  if (text.length > MAX_HEADING_LENGTH || /^\p{Ll}.*[.,]$/u.test(text)) return null;
  const words = splitWords(text);
  const phrase = words.join(' ');
  const [, fixedKind] = FIXED_HEADINGS.find(([pattern]) => pattern.test(phrase)) ?? [];
  if (fixedKind) return fixedKind;
  if (isUpperCase(text) && EXPERIENCE_HEADING.test(phrase)) return 'experience';
  return words.every((word) => HEADING_WORD.test(word)) ? findKeywordKind(text) : null;
}
