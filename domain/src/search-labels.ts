import { DISCIPLINES } from './disciplines';
import { EXPERIENCE_LEVELS, JOB_TYPES, QUALIFICATIONS, WORK_MODES } from './jobs';
import { formatInteger } from './numbers';
import { formatNaira } from './salary';
import {
  DEFAULT_RADIUS_KM,
  FILTER_NAMES,
  getActiveFilterNames,
  MAX_EXACT_COUNT,
  type FilterName,
  type SearchFilter,
} from './search';
import { STATES } from './states';
import { defineStrings } from './strings';

const t = defineStrings('searchLabels', {
  keyword: '“{{keyword}}”',
  nearPlace: 'Within {{radiusKm}} km of {{place}}',
  nearPosition: 'Within {{radiusKm}} km of you',
  minSalary: '{{amount}} or more',
  postedWithin_one: 'Last 24 hours',
  postedWithin_other: 'Last {{count}} days',
  allJobs: 'All jobs',
  jobCount_one: '1 job',
  jobCount_other: '{{total}} jobs',
  manyJobs: '{{total}}+ jobs',
  outage: 'Search is not working just now, so these are the newest jobs.',
  outageWithFilters:
    'Search is not working just now, so these are the newest jobs. Not applied: {{filters}}.',
});

export function formatPostedWithin(dayCount: number): string {
  return t('postedWithin', { count: dayCount });
}

/** Returns each active filter with a label of its value, such as "₦150,000 or more". */
export function describeFilters(filter: SearchFilter): { name: FilterName; label: string }[] {
  const { keyword, state, jobType, workMode, minSalaryNgn, experienceLevel } = filter;
  const { postedWithinDays, qualification, nearLabel, radiusKm = DEFAULT_RADIUS_KM } = filter;
  const labels: Partial<Record<FilterName, string | null>> = {
    keyword: keyword && t('keyword', { keyword }),
    state: state && STATES.getLabel(state),
    city: filter.city,
    near: t(nearLabel ? 'nearPlace' : 'nearPosition', { radiusKm, place: nearLabel ?? '' }),
    disciplines: filter.disciplines?.map(DISCIPLINES.getLabel).join(', '),
    jobType: jobType && JOB_TYPES.getLabel(jobType),
    workMode: workMode && WORK_MODES.getLabel(workMode),
    minSalaryNgn: minSalaryNgn ? t('minSalary', { amount: formatNaira(minSalaryNgn) }) : null,
    experienceLevel: experienceLevel && EXPERIENCE_LEVELS.getLabel(experienceLevel),
    postedWithinDays: postedWithinDays ? formatPostedWithin(postedWithinDays) : null,
    qualification: qualification && QUALIFICATIONS.getLabel(qualification),
  };
  return getActiveFilterNames(filter).map((name) => ({
    name,
    label: labels[name] ?? FILTER_NAMES.getLabel(name),
  }));
}

/** Returns the whole filter as one line: "“driver” · Lagos · Full-time". */
export function formatFilter(filter: SearchFilter): string {
  const labels = describeFilters(filter).map(({ label }) => label);
  return labels.join(' · ') || t('allJobs');
}

export function formatResultCount(count: number): string {
  const total = formatInteger(Math.min(count, MAX_EXACT_COUNT));
  return t(count > MAX_EXACT_COUNT ? 'manyJobs' : 'jobCount', { count, total });
}

export function formatOutageNotice(droppedFilters: FilterName[]): string {
  const filters = droppedFilters.map(FILTER_NAMES.getLabel).join(', ');
  return t(filters ? 'outageWithFilters' : 'outage', { filters });
}
