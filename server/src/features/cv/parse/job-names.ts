import { resemblesLocation, removeAddress } from './locations';
import { DEPARTMENT_WORD, ORGANIZATION_WORD, ROLE_WORD } from './vocabulary';
import { convertCapitals, removeParentheses, trimPunctuation } from './words';

export interface JobNames {
  role: string;
  employer: string;
}

/** What stands between a role and an employer on one line, the most reliable first. */
const SEPARATORS = [
  / (?:at|@|with|as(?: an?)?) /gi,
  / ?[–—] ?| - |: /g,
  /, | \/ /g,
  / (?=\([^()]+\)$)/g,
];
/** A rank that a department may follow, as in "Lead, Product Design". */
const RANK_ONLY = /^(?:head|(?:team )?lead|director|vp|vice president)$/i;
/** Words that indicate neither a role nor an employer, as in "Governor's Office". */
const NEUTRAL_WORDS = /human resources|\p{L}+['’]s\b/giu;
/** The start of a name such as "Health, Safety and Environment Officer". */
const WORD_SERIES = /^\p{L}+, \p{L}+ (?:and|&) /u;
const ROLE_ACRONYM = /^(?:.{2,3}|NYSC|SIWES|HVAC|HSSE|QHSE|CCTV)$/;
const NYSC_ONLY = /^(?:N\.?Y\.?S\.?C\.?|national youth service(?: corps?)?)$/i;

function scoreWords(text: string): number {
  const words = text.replace(NEUTRAL_WORDS, '');
  return Number(ROLE_WORD.test(words)) - Number(ORGANIZATION_WORD.test(words));
}

/** Positive for a likely role and negative for a likely employer. The last word counts double. */
export function getRoleScore(name: string): number {
  const [firstPart = '', secondPart = ''] = removeParentheses(name).split(/, | [–—-] | at /);
  const mainPart = scoreWords(firstPart) === 0 && WORD_SERIES.test(name) ? secondPart : firstPart;
  if (isDepartment(mainPart)) return 0;
  return scoreWords(mainPart) + scoreWords(mainPart.split(' ').at(-1) ?? '');
}

function isDepartment(name: string): boolean {
  return (name.match(/\p{L}+/gu) ?? []).every((word) => DEPARTMENT_WORD.test(word));
}

function orderNames(first: string, second: string): JobNames {
  return getRoleScore(second) > getRoleScore(first)
    ? { role: second, employer: first }
    : { role: first, employer: second };
}

function isRoleAndEmployer({ role, employer }: JobNames): boolean {
  const employerScore = getRoleScore(employer);
  if (!/\p{Lu}|^\d/u.test(employer) || isDepartment(employer)) return false;
  if (RANK_ONLY.test(role)) return employerScore < 0;
  return getRoleScore(role) > 0 && employerScore <= 0;
}

/** Splits "Cashier, Ojamart Ltd" or "Ojamart Ltd – Cashier". Returns null if `text` is one name. */
export function splitJobNames(text: string): JobNames | null {
  const candidates = SEPARATORS.flatMap((separator) => [...text.matchAll(separator)])
    .filter((match) => !/\([^)]*$/.test(text.slice(0, match.index)))
    .map((match) =>
      orderNames(
        trimPunctuation(text.slice(0, match.index)),
        trimPunctuation(text.slice(match.index + match[0].length)),
      ),
    );
  return candidates.find(isRoleAndEmployer) ?? null;
}

/** A role with no known word is recognised by the employer after it, as in "Usher, Faith Ltd". */
function classifySingleName(name: string): JobNames {
  if (getRoleScore(name) > 0) return { role: name, employer: '' };
  const [, role = '', separator, employer = ''] =
    /^(.+?)(, | [–—-] | at )(.+ .+)$/.exec(name) ?? [];
  const isSplit = getRoleScore(role) === 0 && (separator === ' at ' || getRoleScore(employer) < 0);
  return isSplit ? { role, employer } : { role: '', employer: name };
}

/** Breaks a tie between two names with no known word, such as "Stripe" and "Product Marketing". */
function hasRoleHint(name: string): boolean {
  return isDepartment(name) || /^(?:senior|junior|chief|deputy) | I{1,3}$/i.test(name);
}

function chooseNames(names: string[], isEmployerFirst: boolean): JobNames {
  const [first = '', second] = names;
  if (second === undefined) return splitJobNames(first) ?? classifySingleName(first);
  const splitNames = names
    .map(splitJobNames)
    .find((pair) => pair && getRoleScore(pair.employer) < 0);
  if (splitNames) return splitNames;
  const orderedNames = isEmployerFirst ? [second, first, ...names.slice(2)] : names;
  const [role = ''] = orderedNames.toSorted(
    (one, other) =>
      getRoleScore(other) - getRoleScore(one) ||
      Number(hasRoleHint(other)) - Number(hasRoleHint(one)),
  );
  const [employer = ''] = names
    .toSpliced(names.indexOf(role), 1)
    .toSorted((one, other) => getRoleScore(one) - getRoleScore(other));
  return { role, employer };
}

/** Removes the names that `isRedundant` matches, but only while more than `minCount` remain. */
function removeRedundant(
  names: string[],
  minCount: number,
  isRedundant: (name: string) => boolean,
): string[] {
  const index = names.findLastIndex(isRedundant);
  if (index === -1 || names.length <= minCount) return names;
  return removeRedundant(names.toSpliced(index, 1), minCount, isRedundant);
}

/**
 * Decides which of the `names` above a job's duties is the role and which is the employer.
 * `isEmployerFirst` decides between names that have no known word.
 */
export function resolveJobNames(
  names: string[],
  labelled: Partial<JobNames>,
  isEmployerFirst: boolean,
): JobNames {
  // "Andela, Lagos" has the form of a location, so one is dropped only if enough names remain.
  const minCount = labelled.role || labelled.employer || names.some(splitJobNames) ? 1 : 2;
  const withoutLocations = removeRedundant(names, minCount, resemblesLocation);
  // A corps member's employer is the place of primary assignment.
  const candidates = removeRedundant(withoutLocations, minCount, (name) =>
    NYSC_ONLY.test(removeParentheses(name)),
  );
  const chosen = chooseNames(candidates, isEmployerFirst);
  const role = labelled.role ?? (chosen.role || (labelled.employer ? chosen.employer : ''));
  const employer = labelled.employer ?? (chosen.employer || (labelled.role ? chosen.role : ''));
  return { role, employer: removeAddress(employer.replace(/^the /, '')) };
}

/** Starts `role` with a capital, and converts one that is all capitals to title case. */
export function formatRole(role: string): string {
  return convertCapitals(role.charAt(0).toUpperCase() + role.slice(1), ROLE_ACRONYM);
}
