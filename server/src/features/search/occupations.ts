import { parseKeyword, type KeywordPart } from '@portal/domain/terms';
import { OCCUPATIONS_BY_FIELD } from '@portal/domain/terms-vocabulary';

const OCCUPATIONS = `barber, bartender, bookkeeper, caregiver, carpenter, cashier, ceo, cfo, coo,
  copywriter, counsellor, dentist, developer, dispatch rider, doctor, facilitator, foreman, gardener,
  gateman, guard, hairstylist, househelp, housekeeper, instructor, lawyer, lecturer, mechanic,
  merchandiser, midwife, nanny, nutritionist, optometrist, pa, painter, realtor, receptionist, rider,
  salesperson, scientist, secretary, storekeeper, translator, veterinarian, waiter`;

const FIELDS_AND_ARRANGEMENTS = `admin, customer service, data entry, finance, hr, hse, legal,
  logistics, procurement, qa, qc, sales, security, social media, telesales, contract, fulltime,
  hybrid, intern, nysc, parttime, remote, trainee, volunteer`;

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
const WORK_TERMS = createTermSet([
  ...[OCCUPATIONS, FIELDS_AND_ARRANGEMENTS, RANKS].flatMap((list) => list.split(',')),
  ...[...OCCUPATIONS_BY_FIELD].flat(),
]);

/**
 * Returns the parts that say what kind of work a seeker wants. A description cannot satisfy them:
 * one that mentions Excel is about Excel, but one that mentions nurses is rarely for a nurse.
 */
export function getOccupationParts(parts: KeywordPart[]): KeywordPart[] {
  return parts.filter((part, index) => {
    const term = getMainTerm(part);
    return (
      WORK_TERMS.has(term) ||
      OCCUPATION_SUFFIX.test(term) ||
      RANK_TERMS.has(getMainTerm(parts[index + 1]))
    );
  });
}
