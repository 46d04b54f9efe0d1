import type { Discipline } from '@portal/domain/disciplines';
import { createWordPattern } from '../parse/words';

/** The first discipline that matches wins, so "Software Engineer" is not engineering. */
const KEYWORDS: Partial<Record<Discipline, string>> = {
  education: 'teacher tutor lecturer instructor education',
  project_management: 'project scrum',
  sales: 'sales cashier merchandiser business\\sdevelop\\w+',
  software: 'software developer programmer devops backend frontend ict it network computer',
  data: 'data statistics statistician research\\w* enumerator',
  accounting: 'accountan\\w+ accounting accounts audit\\w* bookkeeper tax bursar finance financial',
  banking: 'bank\\w* teller credit loan insurance relationship',
  marketing: 'marketing marketer brand',
  customer_service: 'customer call\\scent(?:re|er)',
  human_resources: 'hr human\\sresources? recruiter talent',
  medical: 'nurs(?:e|ing) midwife doctor medical pharmac\\w+ laboratory physio\\w+',
  safety: 'hse safety security guard',
  driving: 'driver rider chauffeur',
  logistics: 'logistics procurement supply warehouse store\\s?keeper inventory',
  legal: 'legal lawyer law counsel solicitor',
  design: 'designer graphics? ux',
  media: 'content journalist writer editor media photographer',
  catering: 'chef cook baker cater\\w+',
  hospitality: 'hotel waiter waitress housekeep\\w+ bartender',
  construction: 'site civil architect surveyor builder',
  trades: 'electrician plumber welder mechanic tailor carpenter technician',
  energy: 'petroleum drilling solar oil',
  manufacturing: 'production factory machine',
  agriculture: 'farm\\w* agri\\w+ agronom\\w+',
  ngo: 'humanitarian programme monitoring',
  real_estate: 'estate property realtor',
  engineering: 'engineer\\w*',
  admin: 'admin\\w* secretary receptionist front\\sdesk office clerk',
  domestic: 'cleaner nanny steward',
  consulting: 'consultant',
  management: 'manager director',
};

const PATTERNS = Object.entries(KEYWORDS).map(([discipline, words]) => ({
  discipline: discipline as Discipline,
  pattern: createWordPattern(words),
}));

/** Returns the discipline of each job title or qualification in `names` that has one. */
export function inferDisciplines(names: string[]): Discipline[] {
  const matches = names.flatMap((name) => PATTERNS.find(({ pattern }) => pattern.test(name)) ?? []);
  return [...new Set(matches.map((match) => match.discipline))];
}
