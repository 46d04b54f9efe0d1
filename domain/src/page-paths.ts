import { DISCIPLINES, type Discipline } from './disciplines';
import { foldText } from './fold-text';
import { STATES, type StateCode } from './states';

export const PAGES_ROOT = '/vacancies';

const MAX_SLUG_LENGTH = 60;
// Any text may follow an id, so a stale slug or a link that was cut short still finds its page.
const JOB_PATH = /^\/([1-9]\d{0,17})(?!\d)/;
const COMPANY_PATH = /^\/companies\/([1-9]\d{0,17})(?!\d)/;
const LIST_PATH = /^(?:\/(?:([a-z-]+)-)?jobs(?:-in-([a-z-]+))?)?\/?$/;

export interface ListFilter {
  state?: StateCode;
  discipline?: Discipline;
}

export type PageAddress =
  { type: 'job' | 'company'; id: string } | { type: 'list'; filter: ListFilter };

/** Joins the ASCII letters and digits of `text` with hyphens. */
function createSlug(text: string): string {
  const words = foldText(text).match(/[a-z\d]+/g) ?? [];
  return words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
}

function getStateSlug(state: StateCode): string {
  return createSlug(STATES.getLabel(state));
}

/** Returns a path such as "/vacancies/12-junior-accountant". */
export function getJobPagePath(job: { id: string; title: string }): string {
  return `${PAGES_ROOT}/${createSlug(`${job.id} ${job.title}`)}`;
}

export function getCompanyPagePath(company: { id: string; name: string }): string {
  return `${PAGES_ROOT}/companies/${createSlug(`${company.id} ${company.name}`)}`;
}

/** Returns a path such as "/vacancies/sales-jobs-in-lagos". */
export function getListPagePath({ state, discipline }: ListFilter): string {
  if (!state && !discipline) return PAGES_ROOT;
  const prefix = discipline ? `${createSlug(discipline)}-` : '';
  const suffix = state ? `-in-${getStateSlug(state)}` : '';
  return `${PAGES_ROOT}/${prefix}jobs${suffix}`;
}

function parseListPath(subpath: string): PageAddress | null {
  const match = LIST_PATH.exec(subpath);
  if (!match) return null;
  const [, disciplineSlug, stateSlug] = match;
  const discipline = DISCIPLINES.values.find((value) => createSlug(value) === disciplineSlug);
  const state = STATES.values.find((value) => getStateSlug(value) === stateSlug);
  if ((disciplineSlug && !discipline) || (stateSlug && !state)) return null;
  return { type: 'list', filter: { state, discipline } };
}

/** Returns the light page under PAGES_ROOT that `pathname` names, or null if it names none. */
export function parsePagePath(pathname: string): PageAddress | null {
  if (!pathname.startsWith(PAGES_ROOT)) return null;
  const subpath = pathname.slice(PAGES_ROOT.length);
  const jobId = JOB_PATH.exec(subpath)?.[1];
  if (jobId) return { type: 'job', id: jobId };
  const companyId = COMPANY_PATH.exec(subpath)?.[1];
  if (companyId) return { type: 'company', id: companyId };
  return parseListPath(subpath);
}

/** Appends the `parameters` that have a value to the query string of `path`. */
export function appendQuery(
  path: string,
  parameters: Record<string, string | null | undefined>,
): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  if (pairs.length === 0) return path;
  return path + (path.includes('?') ? '&' : '?') + pairs.join('&');
}

/** Returns a field's name in the URL of an app screen. React Navigation reserves "state". */
export function getScreenParameterName(field: string): string {
  return field === 'state' ? 'stateCode' : field;
}
