import { addMilliseconds } from '@portal/domain/dates';
import type { JobInput } from '@portal/domain/jobs';
import type { Question } from '@portal/domain/questions';
import { splitIntoBatches } from '@portal/server/batches';
import type { Context } from '@portal/server/context';
import { createAnswers } from '@portal/server/features/applications/answers';
import {
  createApplications,
  type NewApplication,
} from '@portal/server/features/applications/create';
import type { JobRow } from '@portal/server/features/jobs/queries';
import { generateSeeker } from './generate-seeker';
import { Random } from './random';
import { ROLES } from './roles';

const BATCH_SIZE = 1_000;

const QUESTIONS: Question[] = [
  {
    id: 'nysc',
    type: 'choice',
    text: 'What is your NYSC status?',
    options: ['Completed', 'Exempted', 'Serving now', 'Not yet served', 'Not a graduate'],
    isMustHave: true,
    expectedAnswers: ['Completed', 'Exempted'],
  },
  {
    id: 'years',
    type: 'number',
    text: 'How many years have you done this kind of work?',
    isMustHave: true,
    minimum: 2,
  },
  {
    id: 'location',
    type: 'yes_no',
    text: 'Do you live in or near Ikeja?',
    isMustHave: true,
    expectedAnswers: ['yes'],
  },
  { id: 'start', type: 'text', text: 'When can you start?' },
];

export const SCREENED_JOB_AGE_DAYS = 10;

/** A job with the questions that generated applicants answer. */
export const SCREENED_JOB = {
  title: 'Accountant',
  discipline: 'accounting',
  state: 'LA',
  city: 'Ikeja',
  experienceLevel: 'mid',
  minQualification: 'hnd_degree',
  salaryMinNgn: 350_000,
  salaryMaxNgn: 450_000,
  description:
    'Our head office needs an accountant to keep the ledgers of three mills, close the books each month and prepare the figures that our managers plan with.',
  requirements:
    '• Two years of bookkeeping, payroll or tax filing\n• Confident with Excel and Sage\n• Careful bank reconciliation\n• NYSC completed or exempted',
  questions: QUESTIONS,
} satisfies JobInput;

function generateApplication(
  random: Random,
  job: JobRow,
  user: { id: string; email: string },
  createdAt: Date,
): NewApplication {
  const relevantRoles = ROLES.filter(({ discipline }) => discipline === job.discipline);
  const role = random.pickOne(random.nextBoolean(0.3) ? relevantRoles : ROLES);
  const { profile, resume } = generateSeeker(random, role, createdAt);
  const { fullName, headline = '', state = null, city = '', yearsExperience = null } = profile;
  const graduateStatus = yearsExperience ? 'Completed' : 'Serving now';
  const answerValues: Record<string, string> = {
    nysc: role.qualification === 'hnd_degree' ? graduateStatus : 'Not a graduate',
    years: String(relevantRoles.includes(role) ? yearsExperience : random.nextInteger(0, 1)),
    location: state === job.state ? 'yes' : 'no',
    start: random.pickOne(['At once', 'In two weeks', 'After one month’s notice']),
  };
  return {
    seekerId: user.id,
    resumeId: null,
    resumeSnapshot: {
      ...resume,
      fullName,
      headline,
      state,
      city,
      yearsExperience,
      email: user.email,
      phone: `+234803000${user.id.padStart(4, '0').slice(-4)}`,
    },
    coverNote: random.nextBoolean(0.3)
      ? 'I learn quickly and would be glad to come in for an interview.'
      : null,
    answers: createAnswers(
      job.questions,
      job.questions.map(({ id }) => ({ questionId: id, value: answerValues[id] ?? '' })),
    ),
    createdAt,
  };
}

/** Creates `count` seekers who applied to the job since it was published. Returns the applications' ids. */
export async function insertApplicants(
  ctx: Context,
  jobId: string,
  count: number,
): Promise<string[]> {
  const random = new Random(7_919 * Number(jobId));
  const job = await ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', jobId)
    .executeTakeFirstOrThrow();
  const publishedAt = job.publishedAt ?? ctx.clock.now();
  const jobAgeMs = ctx.clock.now().getTime() - publishedAt.getTime();
  const emails = Array.from(
    { length: count },
    (_, index) => `applicant${jobId}.${index + 1}@example.com`,
  );

  const applicationIds: string[] = [];
  for (const batch of splitIntoBatches(emails, BATCH_SIZE)) {
    const users = await ctx.db
      .insertInto('users')
      .values(batch.map((email) => ({ email, role: 'seeker', createdAt: publishedAt })))
      .returning(['id', 'email'])
      .execute();
    const newApplications = users.map((user, index) => {
      // Most applications arrive in a job's first days.
      const ageFraction = ((applicationIds.length + index + random.nextFraction()) / count) ** 1.5;
      return generateApplication(
        random,
        job,
        user,
        addMilliseconds(publishedAt, jobAgeMs * ageFraction),
      );
    });
    const profiles = newApplications.map(({ seekerId, resumeSnapshot }) => ({
      userId: seekerId,
      fullName: resumeSnapshot.fullName,
    }));
    await ctx.db.insertInto('seekerProfiles').values(profiles).execute();
    const applications = await createApplications(ctx, job, newApplications);
    applicationIds.push(...applications.map(({ id }) => id));
  }
  return applicationIds;
}
