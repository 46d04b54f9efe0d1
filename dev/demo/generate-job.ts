import { addMilliseconds, DAY_MS, getLagosDate } from '@portal/domain/dates';
import { QUALIFICATIONS, type JobInput } from '@portal/domain/jobs';
import { STATES, type StateCode } from '@portal/domain/states';
import { CITIES } from './cities';
import type { DemoCompany } from './companies';
import type { Random } from './random';
import { ROLES, type DemoRole } from './roles';

const LEVELS = [
  {
    experienceLevel: 'entry',
    payFactor: 0.75,
    experience: 'Up to two years of experience. We will train you',
  },
  { experienceLevel: 'entry', payFactor: 0.85, experience: 'At least a year in a similar role' },
  { experienceLevel: 'mid', payFactor: 1, experience: 'Two to four years in a similar role' },
  {
    experienceLevel: 'mid',
    payFactor: 1.2,
    experience: 'At least three years of relevant experience',
  },
  {
    experienceLevel: 'senior',
    payFactor: 1.8,
    experience: 'Six or more years, with some spent leading others',
  },
] as const;

const BENEFITS = [
  'HMO cover for you and your family',
  'Pension, and pay on the 25th of each month',
  'A thirteenth-month salary',
  'Twenty days of paid leave',
  'Free lunch on working days',
  'A transport allowance',
  'A yearly training budget',
  'A monthly data allowance',
];

const REMOTE_DISCIPLINES = ['software', 'data', 'design', 'media', 'marketing', 'customer_service'];

function formatBullets(items: string[]): string {
  return items.map((item) => `• ${item}`).join('\n');
}

function roundPay(amount: number): number {
  return Math.max(70_000, Math.round(amount / 10_000) * 10_000);
}

export function pickRole(random: Random, company: DemoCompany): DemoRole {
  const isSpecialist = random.nextBoolean(0.55);
  return random.pickOne(
    ROLES.filter(({ industries }) =>
      isSpecialist ? industries.includes(company.industry) : industries.length === 0,
    ),
  );
}

export function generateJob(
  random: Random,
  company: DemoCompany,
  role: DemoRole,
  state: StateCode,
  now: Date,
): Omit<JobInput, 'questions'> {
  const isGraduateRole = role.qualification === 'hnd_degree';
  const isInternship =
    isGraduateRole && !/Manager|Doctor/.test(role.titles.join()) && random.nextBoolean(0.12);
  const { experienceLevel, payFactor, experience } = isInternship
    ? LEVELS[0]
    : random.pickOne(LEVELS);
  const baseTitle = random.pickOne(role.titles);
  const seniorTitle =
    isGraduateRole && experienceLevel === 'senior' ? `Senior ${baseTitle}` : baseTitle;
  const city =
    state === company.state && random.nextBoolean(0.6)
      ? company.city
      : random.pickOne(CITIES[state]);
  const pay = role.typicalPayNgn * (isInternship ? 0.3 : payFactor);
  const isPayStated = random.nextBoolean(0.85);

  return {
    title: isInternship ? `Trainee ${baseTitle}` : seniorTitle,
    discipline: role.discipline,
    jobType: isInternship
      ? 'internship'
      : random.nextBoolean(0.8)
        ? 'full_time'
        : random.pickOne(['contract', 'contract', 'part_time'] as const),
    workMode: REMOTE_DISCIPLINES.includes(role.discipline)
      ? random.pickOne(['onsite', 'hybrid', 'remote'] as const)
      : 'onsite',
    state,
    city,
    otherStates:
      role.discipline === 'sales' && random.nextBoolean(0.2)
        ? random.pickMany(STATES.values, 2)
        : [],
    isNationwide: role.discipline === 'sales' && random.nextBoolean(0.06),
    salaryMinNgn: isPayStated ? roundPay(pay) : null,
    salaryMaxNgn:
      isPayStated && random.nextBoolean(0.85)
        ? roundPay(pay * (1.2 + random.nextFraction() * 0.4))
        : null,
    hasCommission: role.discipline === 'sales' && random.nextBoolean(0.7),
    experienceLevel,
    minQualification: role.qualification,
    isOpenToNysc:
      isInternship || (isGraduateRole && experienceLevel === 'entry' && random.nextBoolean(0.4)),
    description: [
      `${company.name} ${company.activity}. We are hiring for our team in ${city}.`,
      `*What you will do*\n${formatBullets(random.pickMany(role.duties, random.nextInteger(3, 4)))}`,
      `*What we offer*\n${formatBullets(random.pickMany(BENEFITS, 3))}`,
    ].join('\n\n'),
    requirements: formatBullets([
      QUALIFICATIONS.getLabel(role.qualification) +
        (role.course ? ` in ${role.course} or a related field` : ' or higher'),
      experience,
      `Skills: ${random.pickMany(role.skills, 3).join(', ')}`,
    ]),
    deadline: random.nextBoolean(0.7)
      ? getLagosDate(addMilliseconds(now, random.nextInteger(5, 60) * DAY_MS))
      : null,
  };
}
