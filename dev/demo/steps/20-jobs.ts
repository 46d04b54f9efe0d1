import { STATES, type StateCode } from '@portal/domain/states';
import { COMPANIES, type DemoCompany } from '../companies';
import type { Demo, DemoJob, DemoUser } from '../demo';
import { SCREENED_JOB_AGE_DAYS } from '../generate-applicants';
import { generateJob, pickRole } from '../generate-job';

/** Companies take these numbers of jobs in turn. */
const JOB_COUNTS = [10, 6, 14, 8, 12, 4, 16, 9, 11];
const BRANCH_JOBS_PER_COMPANY = 3;
const MAX_JOB_AGE_DAYS = 40;

interface JobPlan extends Omit<DemoJob, 'id'> {
  company: DemoCompany;
  state: StateCode;
}

/** Returns the open jobs to create, oldest first, because dashboards list jobs by id. */
function planJobs({ random, employers }: Demo): JobPlan[] {
  const plans: JobPlan[] = [];
  let branchJobCount = 0;
  for (const [companyIndex, company] of COMPANIES.entries()) {
    const employer = employers[companyIndex] as DemoUser;
    const jobCount = JOB_COUNTS[companyIndex % JOB_COUNTS.length] as number;
    const minAgeDays = companyIndex === 0 ? SCREENED_JOB_AGE_DAYS : 0.02;
    for (let index = 0; index < jobCount; index++) {
      // Branch jobs cycle through the states, so that every state has some.
      const branchState =
        index < BRANCH_JOBS_PER_COMPANY
          ? STATES.values[branchJobCount++ % STATES.values.length]
          : undefined;
      plans.push({
        employer,
        company,
        state: branchState ?? company.state,
        role: pickRole(random, company),
        ageDays: minAgeDays + (MAX_JOB_AGE_DAYS - minAgeDays) * random.nextFraction() ** 1.5,
      });
    }
  }
  return plans.sort((first, second) => second.ageDays - first.ageDays);
}

export default async function seedJobs(demo: Demo): Promise<void> {
  for (const { employer, company, state, role, ageDays } of planJobs(demo)) {
    demo.setAge(ageDays);
    const { id } = await employer.api.jobs.create(
      generateJob(demo.random, company, role, state, demo.today),
    );
    await employer.api.jobs.publish({ id });
    demo.jobs.push({ id, employer, role, ageDays });
  }
  await demo.employers[0]?.api.jobs.create({ title: 'Depot Manager', state: 'KN', city: 'Kano' });
}
