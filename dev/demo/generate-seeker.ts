import type { ProfileInput } from '@portal/domain/profiles';
import type { ExperienceEntry, ResumeContent } from '@portal/domain/resumes';
import { STATES, type StateCode } from '@portal/domain/states';
import { CITIES } from './cities';
import { COMPANIES } from './companies';
import type { Random } from './random';
import type { DemoRole } from './roles';

const NAME_GROUPS = [
  [
    'Adébáyọ̀ Funmilayo Tunde Yetunde Segun Bukola Ọláyínká Damilola Kehinde Morenike Femi Titilayo',
    'Adeyemi Ogunleye Balogun Oyelaran Akinola Fashola Olatunji Ajayi Salami Odukoya',
  ],
  [
    'Chinedu Ngozi Emeka Adanna Ifeanyi Amarachi Obinna Nneka Uchenna Kelechi Somto Ijeoma',
    'Okafor Nwosu Eze Okeke Umeh Anyanwu Obiora Nnadi Chukwu Onuoha',
  ],
  [
    'Aisha Musa Hauwa Ibrahim Zainab Sani Fatima Abubakar Hadiza Yusuf Maryam Nasiru',
    'Bello Ɗanjuma Garba Abdullahi Lawal Usman Shehu Yakubu Aliyu Tanko',
  ],
  [
    'Ekaette Tamuno Osas Efe Terver Ini Boma Ejiro Doose Itoro Preye Ene',
    'Etim Briggs Igbinedion Akpan Oghene Udoh Iorliam Amadi Ochai Pam',
  ],
].map(([givenNames = '', surnames = '']) => ({
  givenNames: givenNames.split(' '),
  surnames: surnames.split(' '),
}));

const UNIVERSITIES = [
  'University of Lagos',
  'Ahmadu Bello University',
  'University of Nigeria, Nsukka',
  'University of Ibadan',
  'Bayero University Kano',
  'University of Benin',
  'University of Jos',
];
const POLYTECHNICS = [
  'Yaba College of Technology',
  'Kaduna Polytechnic',
  'Auchi Polytechnic',
  'Federal Polytechnic Nekede',
];

const SUMMARY_ENDINGS = [
  'I am looking for a team where careful work is noticed.',
  'I meet my deadlines and need little supervision.',
  'I want a role with more responsibility and room to grow.',
  'I am known for staying calm when the work is heavy.',
];

function generateExperience(
  random: Random,
  role: DemoRole,
  yearCount: number,
  now: Date,
): ExperienceEntry[] {
  const employers = COMPANIES.slice(1).filter(
    ({ industry }) => role.industries.length === 0 || role.industries.includes(industry),
  );
  const startYearOffsets =
    yearCount > 2 ? [Math.floor(yearCount / 2), yearCount] : [yearCount].filter(Boolean);
  const starts = startYearOffsets.map(
    (offset) => `${now.getFullYear() - offset}-0${random.nextInteger(1, 9)}`,
  );
  return starts.map((start, index) => ({
    employer: random.pickOne(employers).name,
    role: random.pickOne(role.titles),
    start,
    end: starts[index - 1] ?? null,
    details: role.duties
      .filter((_, dutyIndex) => dutyIndex % starts.length === index)
      .map((duty) => `• ${duty}`)
      .join('\n'),
  }));
}

function generateEducation(
  random: Random,
  role: DemoRole,
  city: string,
): { school: string; qualification: string } {
  if (!role.course)
    return { school: `Government Secondary School, ${city}`, qualification: 'SSCE' };
  if (role.qualification === 'ond_nce')
    return { school: random.pickOne(POLYTECHNICS), qualification: `OND ${role.course}` };
  return {
    school: random.pickOne(UNIVERSITIES),
    qualification: `Bachelor’s degree in ${role.course}`,
  };
}

function pickState(random: Random): StateCode {
  return random.nextBoolean(0.6)
    ? random.pickOne(['LA', 'LA', 'FC'] as const)
    : random.pickOne(STATES.values);
}

export function generateSeeker(
  random: Random,
  role: DemoRole,
  now: Date,
  { state = pickState(random), yearsExperience = random.nextInteger(0, 9) } = {},
): { profile: ProfileInput; resume: ResumeContent } {
  const { givenNames, surnames } = random.pickOne(NAME_GROUPS);
  const city = random.pickOne(CITIES[state]);
  const title = random.pickOne(role.titles);
  const skills = random.pickMany(role.skills, random.nextInteger(3, 5));
  const introduction =
    yearsExperience > 1
      ? `${title} with ${yearsExperience} years of experience`
      : `Early-career ${title}`;

  return {
    profile: {
      fullName: `${random.pickOne(givenNames)} ${random.pickOne(surnames)}`,
      headline: random.pickOne([
        title,
        title,
        `${title} | ${skills.at(-1)}`,
        `${title}, strong in ${skills[0]}`,
      ]),
      state,
      city,
      disciplines: [role.discipline],
      yearsExperience,
      openToWork: random.nextBoolean(0.8),
    },
    resume: {
      title,
      summary: `${introduction}, based in ${city}. My strongest skills are ${skills.slice(0, 2).join(' and ')}. ${random.pickOne(SUMMARY_ENDINGS)}`,
      experience: generateExperience(random, role, yearsExperience, now),
      education: [
        { ...generateEducation(random, role, city), year: now.getFullYear() - yearsExperience - 1 },
      ],
      skills,
      certifications:
        role.qualification === 'hnd_degree' && yearsExperience > 0
          ? ['NYSC discharge certificate']
          : [],
      pdfKey: null,
    },
  };
}
