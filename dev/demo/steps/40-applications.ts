import type { Stage } from '@portal/domain/applications';
import { addMilliseconds, DAY_MS, getLagosDate } from '@portal/domain/dates';
import { sendDueRejectionsTask } from '@portal/server/features/applications/rejections';
import type { Demo, DemoJob } from '../demo';

const FINAL_STAGES: Stage[] = [
  'rejected',
  'withdrawn',
  'offered',
  'reviewed',
  'interview',
  'shortlisted',
  'submitted',
];
const APPLICATIONS_PER_SEEKER = 3;

const COVER_NOTES = [
  null,
  'I have done this work before and can start within two weeks. Thank you for reading my resume.',
  'Your advert matches what I do every day. I would be glad to come in for an interview at any time.',
];

function sendInvitation(demo: Demo, job: DemoJob, id: string): Promise<void> {
  return job.employer.api.applications.invite({
    id,
    date: getLagosDate(addMilliseconds(demo.today, 7 * DAY_MS)),
    time: '10:30',
    durationMinutes: 30,
    address: 'Second floor, 14 Commercial Avenue, opposite the post office',
    message: 'Ask for Mrs Bello at the front desk. Please bring your certificates.',
  });
}

export default async function seedApplications(demo: Demo): Promise<void> {
  const { random } = demo;
  let applicationCount = 0;
  for (const seeker of demo.seekers) {
    const matchingJobs = demo.jobs.filter((job) => job.role.discipline === seeker.role.discipline);
    const jobCount = seeker === demo.seekers[0] ? FINAL_STAGES.length : APPLICATIONS_PER_SEEKER;
    for (const job of random.pickMany(matchingJobs, jobCount)) {
      demo.setAge(job.ageDays * 0.9);
      await seeker.api.jobs.get({ id: job.id });
      const { id } = await seeker.api['applications.apply']({
        jobId: job.id,
        resumeId: seeker.resumeId,
        coverNote: random.pickOne(COVER_NOTES),
      });

      const stage = FINAL_STAGES[applicationCount++ % FINAL_STAGES.length] ?? 'submitted';
      demo.setAge(job.ageDays * 0.7);
      if (stage !== 'submitted') await job.employer.api.desk.markViewed({ id });
      if (stage === 'withdrawn') await seeker.api.applications.withdraw({ id });
      else if (stage === 'interview') await sendInvitation(demo, job, id);
      else await job.employer.api.applications.setStage({ id, stage });

      if (stage !== 'rejected') continue;
      demo.setAge(job.ageDays * 0.6);
      await sendDueRejectionsTask.run(demo.ctx, '');
    }
  }
}
