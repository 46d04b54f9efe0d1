import { object, type InferType } from 'yup';
import { createChoiceSchema, flagSchema, lineSchema, tokenSchema, transformString } from './fields';
import { STATES } from './states';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';
import { cleanLine } from './text';

const t = defineStrings('companies', {
  nameRequired: 'Enter the company name',
  imitatesBadge: 'Remove the tick. We add one when a company is verified',
  industryRequired: 'Choose an industry',
  sizeRequired: 'Choose the number of staff',
  stateRequired: 'Choose a state',
  cityRequired: 'Enter a city or town',
  notWebsite: 'Enter a web address such as example.com.ng',
});

export const INDUSTRIES = defineEnumeration('industries', {
  agriculture: 'Agriculture',
  banking: 'Banking, finance and insurance',
  construction: 'Construction',
  consulting: 'Consulting and professional services',
  education: 'Education',
  energy: 'Oil, gas and power',
  government: 'Government',
  healthcare: 'Healthcare',
  hospitality: 'Hotels and restaurants',
  legal: 'Law',
  logistics: 'Logistics and transport',
  manufacturing: 'Manufacturing',
  media: 'Media and advertising',
  ngo: 'NGO and charity',
  real_estate: 'Real estate',
  recruitment: 'Recruitment',
  retail: 'Retail and consumer goods',
  security: 'Security and facilities',
  technology: 'Technology',
  telecoms: 'Telecoms',
  other: 'Other',
});
export type Industry = ValueOf<typeof INDUSTRIES>;

export const SIZE_BANDS = defineEnumeration('sizeBands', {
  '1-10': '1–10 staff',
  '11-50': '11–50 staff',
  '51-200': '51–200 staff',
  '201+': 'Over 200 staff',
});
export type SizeBand = ValueOf<typeof SIZE_BANDS>;

const WEBSITE_PATTERN =
  /^https?:\/\/(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,63}(?::\d{1,5})?(?:[/?#]\S*)?$/i;

function normalizeWebsite(text: string): string | null {
  const website = cleanLine(text);
  if (website === '') return null;
  const url = /^https?:\/\//i.test(website) ? website : `https://${website}`;
  return url.replace(/^https?:\/\/[^/?#]*/i, (origin) => origin.toLowerCase());
}

export const companySchema = object({
  name: lineSchema
    .required(() => t('nameRequired'))
    .matches(/^[^✅✓✔☑🗸]*$/u, { message: () => t('imitatesBadge') }),
  logoKey: tokenSchema.nullable(),
  industry: createChoiceSchema(INDUSTRIES).required(() => t('industryRequired')),
  sizeBand: createChoiceSchema(SIZE_BANDS).required(() => t('sizeRequired')),
  state: createChoiceSchema(STATES).required(() => t('stateRequired')),
  city: lineSchema.required(() => t('cityRequired')),
  address: lineSchema,
  website: lineSchema
    .transform(transformString(normalizeWebsite))
    .nullable()
    .matches(WEBSITE_PATTERN, { message: () => t('notWebsite') }),
});

export const companyFilterSchema = object({ name: lineSchema, isVerified: flagSchema });

export type CompanyInput = InferType<typeof companySchema>;
