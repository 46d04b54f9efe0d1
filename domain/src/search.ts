import { number, object, type InferType } from 'yup';
import { DISCIPLINES } from './disciplines';
import {
  createChoiceSchema,
  createMultiChoiceSchema,
  flagSchema,
  lineSchema,
  nairaSchema,
} from './fields';
import { EXPERIENCE_LEVELS, JOB_TYPES, QUALIFICATIONS, WORK_MODES } from './jobs';
import { appendQuery, getScreenParameterName } from './page-paths';
import { STATES } from './states';
import { defineEnumeration, type ValueOf } from './strings';

/** A count stops one above this number, and shows as "1,000+". */
export const MAX_EXACT_COUNT = 1_000;
export const POSTED_WITHIN_DAYS = [1, 7, 30];
export const DEFAULT_RADIUS_KM = 10;

export const SORT_ORDERS = defineEnumeration('sortOrders', {
  relevance: 'Best match',
  newest: 'Newest',
});

/** The filters that search, the map and alerts share. It is flat, so that it fits in a URL. */
export const searchFilterSchema = object({
  keyword: lineSchema,
  state: createChoiceSchema(STATES).nullable(),
  city: lineSchema,
  disciplines: createMultiChoiceSchema(DISCIPLINES),
  jobType: createChoiceSchema(JOB_TYPES).nullable(),
  workMode: createChoiceSchema(WORK_MODES).nullable(),
  minSalaryNgn: nairaSchema,
  experienceLevel: createChoiceSchema(EXPERIENCE_LEVELS).nullable(),
  postedWithinDays: number().oneOf(POSTED_WITHIN_DAYS).nullable(),
  /** The seeker's highest qualification. It matches jobs that ask for no more than that. */
  qualification: createChoiceSchema(QUALIFICATIONS).nullable(),
  isOpenToNysc: flagSchema,
  isVerifiedOnly: flagSchema,
  nearLat: number().min(-90).max(90),
  nearLng: number().min(-180).max(180),
  /** The name of the place at `nearLat` and `nearLng`. The seeker's own position has none. */
  nearLabel: lineSchema,
  radiusKm: number().min(1).max(500),
});

export type SearchFilter = InferType<typeof searchFilterSchema>;

export const searchCriteriaSchema = searchFilterSchema.shape({
  sort: createChoiceSchema(SORT_ORDERS),
});

export type SearchCriteria = InferType<typeof searchCriteriaSchema>;

/** The filters as a seeker sees them. "near" stands for a centre, its label and a radius. */
export const FILTER_NAMES = defineEnumeration('filterNames', {
  keyword: 'Keyword',
  state: 'State',
  city: 'City or area',
  near: 'Distance',
  disciplines: 'Disciplines',
  jobType: 'Job type',
  workMode: 'Work mode',
  minSalaryNgn: 'Minimum pay',
  experienceLevel: 'Experience level',
  postedWithinDays: 'Date posted',
  qualification: 'Qualification',
  isOpenToNysc: 'Open to NYSC',
  isVerifiedOnly: 'Verified employers only',
});

export type FilterName = ValueOf<typeof FILTER_NAMES>;

export function getActiveFilterNames(filter: SearchFilter): FilterName[] {
  return FILTER_NAMES.values.filter((name) => {
    if (name === 'near') return filter.nearLat !== undefined && filter.nearLng !== undefined;
    const value = filter[name];
    return Array.isArray(value) ? value.length > 0 : Boolean(value);
  });
}

/** Returns the changes that remove the filters in `names`. */
export function getClearingChanges(names: FilterName[]): SearchFilter {
  const fields = names.flatMap((name) =>
    name === 'near' ? ['nearLat', 'nearLng', 'nearLabel', 'radiusKm'] : name,
  );
  return Object.fromEntries(fields.map((field) => [field, undefined]));
}

/** Removes empty fields and sorts the disciplines, so that equal searches have equal values. */
export function normalizeFilter(filter: SearchFilter): SearchFilter {
  const disciplines = DISCIPLINES.values.filter((value) => filter.disciplines?.includes(value));
  const entries = Object.entries({ ...filter, disciplines: disciplines.length > 0 && disciplines });
  return Object.fromEntries(entries.filter(([, value]) => value || value === 0));
}

/** Returns the path of the app's search screen for `criteria`. */
export function getSearchPath(criteria: SearchCriteria): string {
  const parameters = Object.entries(normalizeFilter(criteria)).map(
    ([name, value]) => [getScreenParameterName(name), String(value)] as const,
  );
  return appendQuery('/search', Object.fromEntries(parameters));
}
