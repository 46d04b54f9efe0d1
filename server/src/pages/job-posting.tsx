import { getFilePath } from '@portal/domain/files';
import type { JobType } from '@portal/domain/jobs';
import { getJobPagePath } from '@portal/domain/page-paths';
import { hasSalary } from '@portal/domain/salary';
import { STATES, type StateCode } from '@portal/domain/states';
import { PRODUCT_NAME } from '@portal/domain/strings';
import { renderToStaticMarkup } from 'react-dom/server';
import type { JobPosting, MonetaryAmount, Place, WithContext } from 'schema-dts';
import { JobText, type Job } from './job-sections';

const EMPLOYMENT_TYPES: Record<JobType, string> = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  contract: 'CONTRACTOR',
  internship: 'INTERN',
};

function buildPlace(state: StateCode | null, city?: string, address?: string): Place {
  return {
    '@type': 'Place',
    address: {
      '@type': 'PostalAddress',
      streetAddress: address || undefined,
      addressLocality: city,
      addressRegion: state ? STATES.getLabel(state) : undefined,
      addressCountry: 'NG',
    },
  };
}

function buildLocation(job: Job): Partial<JobPosting> {
  if (job.workMode === 'remote') {
    return {
      jobLocationType: 'TELECOMMUTE',
      applicantLocationRequirements: { '@type': 'Country', name: 'Nigeria' },
    };
  }
  const mainPlace = buildPlace(job.state, job.city, job.address);
  const otherPlaces = job.otherStates
    .filter((state) => state !== job.state)
    .map((state) => buildPlace(state));
  return { jobLocation: otherPlaces.length > 0 ? [mainPlace, ...otherPlaces] : mainPlace };
}

function buildSalary(job: Job): MonetaryAmount {
  const minValue = job.salaryMinNgn ?? undefined;
  const maxValue = job.salaryMaxNgn ?? undefined;
  const amount = minValue === maxValue ? { value: minValue } : { minValue, maxValue };
  return {
    '@type': 'MonetaryAmount',
    currency: 'NGN',
    value: { '@type': 'QuantitativeValue', ...amount, unitText: 'MONTH' },
  };
}

/** Builds the structured data that lists an open job in Google's job search. */
export function buildJobPosting(job: Job, publicUrl: string): WithContext<JobPosting> {
  return {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    title: job.title,
    // Google reads this property as HTML.
    description: renderToStaticMarkup(<JobText job={job} />),
    url: publicUrl + getJobPagePath(job),
    identifier: { '@type': 'PropertyValue', name: PRODUCT_NAME, value: job.id },
    datePosted: job.publishedAt?.toISOString(),
    validThrough: job.deadline ? `${job.deadline}T23:59:59+01:00` : undefined,
    employmentType: EMPLOYMENT_TYPES[job.jobType],
    hiringOrganization: {
      '@type': 'Organization',
      name: job.companyName,
      sameAs: job.website ?? undefined,
      logo: job.logoKey ? publicUrl + getFilePath('logo', job.logoKey) : undefined,
    },
    ...buildLocation(job),
    baseSalary: hasSalary(job) ? buildSalary(job) : undefined,
    directApply: true,
  };
}
