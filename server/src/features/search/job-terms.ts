import type { Discipline } from '@portal/domain/disciplines';
import { EXPERIENCE_LEVELS, QUALIFICATIONS } from '@portal/domain/jobs';
import { STATES } from '@portal/domain/states';
import { extractTerms } from '@portal/domain/terms';
import { formatTerms } from '../../db/text-search';
import type { Geocoder } from '../../services/geocoder';
import type { JobRow } from '../jobs/queries';
import { extractRoleTerms } from './occupations';

/** A job's texts, grouped by how strongly a match shows that it is the job that a seeker means. */
export type JobTexts = Record<'title' | 'city' | 'facts' | 'context' | 'details', string[]>;

export type TermColumn = `${'title' | 'city' | 'primary' | 'summary' | 'all'}_terms`;

const DISCIPLINE_TEXTS: Partial<Record<Discipline, string>> = {
  education: 'education, teaching',
  energy: 'energy, oil and gas',
  hospitality: 'hospitality, hotel',
  medical: 'medical, healthcare',
  software: 'software, IT, tech',
  other: '',
};

/** Not the label: "Accounting and audit" would make "audit" find every accountant. */
function getDisciplineText(discipline: Discipline): string {
  return DISCIPLINE_TEXTS[discipline] ?? discipline;
}

export function getJobTexts(geocoder: Geocoder, job: JobRow, companyName: string): JobTexts {
  const { state, city, address } = job;
  const cityNames = [city, ...(state ? geocoder.getAreaNames({ state, city, address }) : [])];
  const states = state ? [state, ...job.otherStates] : job.otherStates;
  const placeNames = [...cityNames, ...states.map(STATES.getLabel)];
  // A seeker who names a place wants work there, so a remote job's place counts for less.
  const isRemote = job.workMode === 'remote';
  return {
    title: [job.title],
    city: cityNames,
    facts: [
      ...(isRemote ? [] : placeNames),
      // As one word each. "On-site" would make every engineer a "site engineer".
      job.jobType.replace('_', ''),
      job.workMode,
      job.isOpenToNysc ? 'NYSC' : '',
    ],
    context: [
      ...(isRemote ? placeNames : []),
      companyName,
      getDisciplineText(job.discipline ?? 'other'),
    ],
    details: [
      ...(job.isNationwide ? ['nationwide', ...STATES.values.map(STATES.getLabel)] : []),
      EXPERIENCE_LEVELS.getLabel(job.experienceLevel).replace(' ', ''),
      job.minQualification ? QUALIFICATIONS.getLabel(job.minQualification) : '',
      address,
      job.description,
      job.requirements,
    ],
  };
}

export function formatJobVectors(texts: JobTexts): Record<TermColumn, string> {
  const getTerms = (group: keyof JobTexts): string[] => texts[group].flatMap(extractTerms);
  const titleTerms = getTerms('title');
  const roleTerms = texts.title.flatMap(extractRoleTerms);
  const primaryTerms = [...titleTerms, ...roleTerms, ...getTerms('facts')];
  const summaryTerms = [...primaryTerms, ...getTerms('context')];
  return {
    title_terms: formatTerms(titleTerms),
    city_terms: formatTerms(getTerms('city')),
    primary_terms: formatTerms(primaryTerms),
    summary_terms: formatTerms(summaryTerms),
    all_terms: formatTerms([...summaryTerms, ...getTerms('details')]),
  };
}
