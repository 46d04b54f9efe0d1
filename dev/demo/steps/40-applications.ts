import type { Stage } from '@portal/domain/applications';
import { addMilliseconds, DAY_MS, getLagosDate } from '@portal/domain/dates';
import { sendDueRejectionsTask } from '@portal/server/features/applications/rejections';
import type { Demo, DemoEvent, DemoJob, DemoSeeker } from '../demo';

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
/** Dates every answer before the demo's first message. */
const MIN_JOB_AGE_DAYS = 4;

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

async function moveToStage(
  demo: Demo,
  seeker: DemoSeeker,
  job: DemoJob,
  id: string,
  stage: Stage,
): Promise<void> {
  if (stage === 'submitted') return;
  await job.employer.api.desk.markViewed({ id });
  if (stage === 'withdrawn') await seeker.api.applications.withdraw({ id });
  else if (stage === 'interview') await sendInvitation(demo, job, id);
  else await job.employer.api.applications.setStage({ id, stage });
}

/** Returns the events of an application that ends at `stage`. */
function planApplication(demo: Demo, seeker: DemoSeeker, job: DemoJob, stage: Stage): DemoEvent[] {
  let applicationId: string;
  async function submitApplication(): Promise<void> {
    await seeker.api.jobs.get({ id: job.id });
    const application = await seeker.api['applications.apply']({
      jobId: job.id,
      resumeId: seeker.resumeId,
      coverNote: demo.random.pickOne(COVER_NOTES),
    });
    applicationId = application.id;
  }

  const answerAgeDays = job.ageDays * 0.5;
  const events: DemoEvent[] = [
    { ageDays: job.ageDays * 0.9, run: submitApplication },
    { ageDays: answerAgeDays, run: () => moveToStage(demo, seeker, job, applicationId, stage) },
  ];
  if (stage === 'rejected')
    events.push({
      ageDays: answerAgeDays - 0.01,
      run: () => sendDueRejectionsTask.run(demo.ctx, ''),
    });
  return events;
}

export default async function seedApplications(demo: Demo): Promise<void> {
  const events: DemoEvent[] = [];
  let applicationCount = 0;
  for (const seeker of demo.seekers) {
    const matchingJobs = demo.jobs.filter(
      (job) => job.role.discipline === seeker.role.discipline && job.ageDays > MIN_JOB_AGE_DAYS,
    );
    const jobCount = seeker === demo.seekers[0] ? FINAL_STAGES.length : APPLICATIONS_PER_SEEKER;
    for (const job of demo.random.pickMany(matchingJobs, jobCount)) {
      const stage = FINAL_STAGES[applicationCount++ % FINAL_STAGES.length] ?? 'submitted';
      events.push(...planApplication(demo, seeker, job, stage));
    }
  }
  await demo.replayEvents(events);
}
