import type { Cv, CvDraft } from '@portal/domain/cv';
import { getLagosDate } from '@portal/domain/dates';
import type { Context } from '../../../context';
import type { Geocoder } from '../../../services/geocoder';
import type { ParsedCv } from '../parse/parse-cv';
import { inferDisciplines } from './disciplines';
import { draftSummary } from './summary';
import { countYearsWorked, findLatestJob } from './work-history';

/** Reads "Ikeja, Lagos" as it is written, and looks a street address up in the gazetteer. */
function findResidence(geocoder: Geocoder, address: string): Pick<Cv, 'state' | 'city'> {
  const parts = address.replace(/,? Nigeria$/i, '').split(/, ?/);
  const [region] = geocoder.getPlacesByName((parts.at(-1) ?? '').replace(/ state$/i, ''));
  const state = region?.kind === 'state' ? region.state : undefined;
  if (state && parts.length <= 2 && !/^(?:no|plot|\d)|street|road/i.test(address))
    return { state, city: parts.at(-2) ?? '' };
  // `findPlaces` would complete a single word, such as "UK" to Ukwa.
  const [place] = address.includes(' ') ? geocoder.findPlaces(address, state) : [region];
  return {
    state: place?.state ?? state ?? null,
    city: place && place.kind !== 'state' ? place.name : '',
  };
}

/** Adds what follows from a CV's facts: title, headline, place, disciplines, years and summary. */
export function buildCvDraft(
  { clock, geocoder }: Pick<Context, 'clock' | 'geocoder'>,
  { address, ...cv }: ParsedCv,
): Omit<CvDraft, 'keptFields'> {
  const latestJob = findLatestJob(cv.experience);
  const [latestEducation] = cv.education.toSorted(
    (first, second) => (second.year ?? 0) - (first.year ?? 0),
  );
  const yearsExperience =
    cv.yearsExperience ?? countYearsWorked(cv.experience, getLagosDate(clock.now()).slice(0, 7));
  const headline = cv.headline || latestJob?.role || latestEducation?.qualification || '';
  const summary =
    cv.summary || draftSummary({ latestJob, latestEducation, skills: cv.skills, yearsExperience });
  return {
    isSummaryDrafted: summary !== cv.summary,
    cv: {
      ...cv,
      ...findResidence(geocoder, address),
      title: cv.title || headline,
      disciplines: inferDisciplines([headline, latestJob?.role ?? '']),
      headline,
      summary,
      yearsExperience,
    },
  };
}
