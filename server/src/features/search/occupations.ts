import { parseKeyword, type KeywordPart } from '@portal/domain/terms';
import { OCCUPATIONS_BY_FIELD } from '@portal/domain/terms-vocabulary';

const OCCUPATIONS = `barber, bartender, bookkeeper, caregiver, carpenter, cashier, ceo, cfo, coo,
  copywriter, counsellor, dentist, developer, dispatch rider, doctor, facilitator, foreman, gardener,
  gateman, guard, hairstylist, househelp, housekeeper, instructor, lawyer, lecturer, mechanic,
  merchandiser, midwife, nanny, nutritionist, optometrist, pa, painter, realtor, receptionist, rider,
  salesperson, scientist, secretary, security guard, software developer, storekeeper, translator,
  sales attendant, veterinarian, waiter, bde, bdm, bdo, chew, cto, dsa, gm, qs, rn, ea, va, csr, smm`;

const FIELDS_AND_ARRANGEMENTS = `admin, business development, customer service, data entry,
  finance, hr, hse, legal, logistics, procurement, qa, qc, sales, security, social media, telesales,
  ui ux, call centre, contract, fulltime, hybrid, intern, nysc, parttime, remote, trainee, volunteer`;

const RANKS = `agent, analyst, assistant, attendant, clerk, consultant, coordinator, director,
  executive, manager, officer, operator, principal, representative, specialist, supervisor,
  technician, worker`;

const MIN_OCCUPATION_PREFIX_LENGTH = 3;
const MAX_ROLE_WORD_COUNT = 8;
const OCCUPATION_SUFFIX = /(ologist|ician|therapist|grapher)$/;

function getMainTerm(part: KeywordPart | undefined): string {
  return part?.alternatives[0]?.[0] ?? '';
}

function createTermSet(names: string[]): Set<string> {
  return new Set(names.flatMap(parseKeyword).map(getMainTerm));
}

const SENIORITY_TERMS = createTermSet(['senior', 'junior', 'experienced', 'professional']);
const OCCUPATION_TERMS = createTermSet([
  ...OCCUPATIONS.split(','),
  ...RANKS.split(','),
  ...OCCUPATIONS_BY_FIELD.values(),
]);
const FIELD_TERMS = createTermSet([
  ...FIELDS_AND_ARRANGEMENTS.split(','),
  ...OCCUPATIONS_BY_FIELD.keys(),
]);

/** True for a part that names a kind of worker, such as "nurse" or "officer". */
export function isOccupation(part: KeywordPart): boolean {
  const term = getMainTerm(part);
  return OCCUPATION_TERMS.has(term) || OCCUPATION_SUFFIX.test(term);
}

export function isWorkWord(part: KeywordPart): boolean {
  return isOccupation(part) || FIELD_TERMS.has(getMainTerm(part));
}

/** True for the last word of "lab tech". */
function startsOccupation(prefix = ''): boolean {
  return (
    prefix.length >= MIN_OCCUPATION_PREFIX_LENGTH &&
    [...OCCUPATION_TERMS].some((term) => term.startsWith(prefix))
  );
}

/** The word before an occupation is part of its name ("truck driver"), or a developer's skill. */
function takesQualifier(part: KeywordPart | undefined): boolean {
  return part !== undefined && isOccupation(part) && !getMainTerm(part).endsWith('developer');
}

/**
 * Returns the parts that say what kind of work a seeker wants. A description cannot satisfy them:
 * one that mentions Excel is about Excel, but one that mentions nurses is rarely for a nurse.
 */
export function getWorkParts(parts: KeywordPart[]): KeywordPart[] {
  const hasShortOccupation = parts.length > 1 && startsOccupation(parts.at(-1)?.prefix);
  return parts.filter(
    (part, index) =>
      isWorkWord(part) ||
      takesQualifier(parts[index + 1]) ||
      (hasShortOccupation && index >= parts.length - 2),
  );
}

/** Returns one term for a whole role. Word order and seniority do not change it. */
export function getRoleTerm(parts: KeywordPart[]): string {
  const terms = parts.map(getMainTerm).filter((term) => !SENIORITY_TERMS.has(term));
  return `=${terms.sort().slice(0, MAX_ROLE_WORD_COUNT).join('=')}`;
}

/** Returns the term of each role in a title such as "Cook/Chef (Lekki)". */
export function extractRoleTerms(title: string): string[] {
  const [roles = ''] = title.split(/[(,|–]| - | at /);
  return roles.split('/').map((role) => getRoleTerm(parseKeyword(role)));
}
