import { STATES } from '@portal/domain/states';
import { COMPANIES } from '../companies';
import type { Demo } from '../demo';
import { generateJob, pickRole } from '../generate-job';

const JOBS_PER_COMPANY = 10;
const BRANCH_JOBS_PER_COMPANY = 3;

export default async function seedJobs(demo: Demo): Promise<void> {
  const { random } = demo;
  let branchJobCount = 0;
  for (const [companyIndex, employer] of demo.employers.entries()) {
    const company = COMPANIES[companyIndex];
    if (!company) continue;
    for (let index = 0; index < JOBS_PER_COMPANY; index++) {
      // Branch jobs cycle through the states, so that every state has some.
      const branchState =
        index < BRANCH_JOBS_PER_COMPANY
          ? STATES.values[branchJobCount++ % STATES.values.length]
          : undefined;
      const role = pickRole(random, company);
      const ageDays = 0.02 + 40 * random.nextFraction() ** 1.5;
      demo.setAge(ageDays);
      const { id } = await employer.api.jobs.create(
        generateJob(random, company, role, branchState ?? company.state, demo.today),
      );
      await employer.api.jobs.publish({ id });
      demo.jobs.push({ id, employer, role, ageDays });
    }

    if (companyIndex > 0) continue;
    demo.setAge(50);
    const closedJob = await employer.api.jobs.create(
      generateJob(random, company, pickRole(random, company), company.state, demo.today),
    );
    await employer.api.jobs.publish({ id: closedJob.id });
    await employer.api.jobs.close({ id: closedJob.id });
    await employer.api.jobs.create({ title: 'Depot Manager', state: 'KN', city: 'Kano' });
  }
}
