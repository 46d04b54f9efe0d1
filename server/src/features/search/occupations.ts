import { parseKeyword, type KeywordPart } from '@portal/domain/terms';
import { OCCUPATIONS_BY_FIELD } from '@portal/domain/terms-vocabulary';

const OCCUPATIONS = `barber, bartender, bookkeeper, caregiver, carpenter, cashier, ceo, cfo, coo,
  copywriter, counsellor, dentist, developer, dispatch rider, doctor, facilitator, foreman, gardener,
  gateman, guard, hairstylist, househelp, housekeeper, instructor, lawyer, lecturer, mechanic,
  merchandiser, midwife, nanny, nutritionist, optometrist, pa, painter, realtor, receptionist, rider,
  salesperson, scientist, secretary, security guard, software developer, storekeeper, translator,
  veterinarian, waiter, bde, bdm, bdo, chew, cto, dsa, gm, qs`;

const FIELDS_AND_ARRANGEMENTS = `admin, business development, customer service, data entry,
  finance, hr, hse, legal, logistics, procurement, qa, qc, sales, security, social media, telesales, ui ux,
  contract, fulltime, hybrid, intern, nysc, parttime, remote, trainee, volunteer`;

/** These name an occupation together with the word before them, as in "loan officer". */
const RANKS = `agent, analyst, assistant, attendant, clerk, consultant, coordinator, director,
  executive, manager, officer, operator, representative, specialist, supervisor, worker`;

const OCCUPATION_SUFFIX = /(ologist|ician|therapist|grapher)$/;

function getMainTerm(part: KeywordPart | undefined): string {
  return part?.alternatives[0]?.[0] ?? '';
}

function createTermSet(names: string[]): Set<string> {
  return new Set(names.flatMap(parseKeyword).map(getMainTerm));
}

const RANK_TERMS = createTermSet(RANKS.split(','));
const OCCUPATION_TERMS = createTermSet([
  ...OCCUPATIONS.split(','),
  ...OCCUPATIONS_BY_FIELD.values(),
]);
const FIELD_TERMS = createTermSet([
  ...FIELDS_AND_ARRANGEMENTS.split(','),
  ...OCCUPATIONS_BY_FIELD.keys(),
]);

/** True for a part that names a kind of worker, such as "nurse" or "officer". */
export function isOccupation(part: KeywordPart): boolean {
  const term = getMainTerm(part);
  return OCCUPATION_TERMS.has(term) || RANK_TERMS.has(term) || OCCUPATION_SUFFIX.test(term);
}

/**
 * Returns the parts that say what kind of work a seeker wants. A description cannot satisfy them:
 * one that mentions Excel is about Excel, but one that mentions nurses is rarely for a nurse.
 */
export function getWorkParts(parts: KeywordPart[]): KeywordPart[] {
  return parts.filter(
    (part, index) =>
      isOccupation(part) ||
      FIELD_TERMS.has(getMainTerm(part)) ||
      RANK_TERMS.has(getMainTerm(parts[index + 1])),
  );
}
