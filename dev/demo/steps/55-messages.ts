import type { ThreadKey } from '@portal/domain/messages';
import type { Demo, DemoSeeker, DemoUser } from '../demo';

const FIRST_MESSAGE_AGE_DAYS = 1.3;
const MESSAGE_INTERVAL_DAYS = 0.08;

// In each dialogue the employer writes first and the sides alternate.
const APPLICATION_DIALOGUES = [
  [
    'Good day. Thank you for applying. How soon could you start?',
    'Good day. I need to give two weeks’ notice, so the start of next month.',
    'That works for us. Are you free for a short call on Thursday morning?',
  ],
  [
    'We have read your resume. Can you get to our office by 8 am on weekdays?',
    'Yes, I can. It is about thirty minutes from where I live.',
  ],
];

const OUTREACH_DIALOGUE = [
  'Hello. Your experience fits a role that we are filling this month. Would you like the details?',
  'Thank you for writing. Yes please. Where is the office, and what is the pay?',
];

const FEE_DEMAND =
  'Congratulations, you have been shortlisted. Kindly pay a registration fee of ₦5,000 to secure your slot.';

/** Each message but the last is read by its recipient. Returns the conversation's id. */
async function sendDialogue(
  demo: Demo,
  [employer, seeker]: [DemoUser, DemoUser],
  firstKey: ThreadKey,
  bodies: string[],
): Promise<string> {
  // Threads are listed in sending order, so each dialogue is dated after the previous one.
  const earlierMessages = await demo.ctx.db.selectFrom('messages').select('id').execute();
  const startAgeDays = FIRST_MESSAGE_AGE_DAYS - earlierMessages.length * MESSAGE_INTERVAL_DAYS;
  let previous: { id: string; conversationId: string } | undefined;
  for (const [index, body] of bodies.entries()) {
    const { api } = index % 2 === 0 ? employer : seeker;
    demo.setAge(startAgeDays - index * MESSAGE_INTERVAL_DAYS);
    if (previous) await api.messages.markRead({ ...previous, upToId: previous.id });
    const key = previous ? { conversationId: previous.conversationId } : firstKey;
    previous = await api.messages.send({ ...key, body });
  }
  if (!previous) throw new Error('bodies must not be empty');
  return previous.conversationId;
}

async function sendOutreach(
  demo: Demo,
  employer: DemoUser,
  seeker: DemoUser,
  bodies: string[],
): Promise<string> {
  const seekerId = seeker.viewer.userId;
  demo.setAge(demo.random.nextInteger(2, 5));
  await employer.api.candidates.get({ id: seekerId });
  return sendDialogue(demo, [employer, seeker], { seekerId }, bodies);
}

/** Adds a dialogue to applications that `user` sent or received and that have none yet. */
async function seedApplicationThreads(demo: Demo, { viewer }: DemoUser): Promise<void> {
  const applications = await demo.ctx.db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .leftJoin('conversations', 'conversations.applicationId', 'applications.id')
    .select(['applications.id', 'applications.seekerId', 'jobs.companyId'])
    .where((eb) =>
      eb.or([
        eb('applications.seekerId', '=', viewer.userId),
        eb('jobs.companyId', '=', viewer.companyId),
      ]),
    )
    .where('stage', 'in', ['reviewed', 'shortlisted', 'interview'])
    .where('conversations.id', 'is', null)
    .orderBy('applications.createdAt')
    .execute();
  for (const [index, bodies] of APPLICATION_DIALOGUES.entries()) {
    const application = applications[index];
    const employer = demo.employers.find(
      (user) => user.viewer.companyId === application?.companyId,
    );
    const seeker = demo.seekers.find((user) => user.viewer.userId === application?.seekerId);
    if (employer && seeker)
      await sendDialogue(demo, [employer, seeker], { applicationId: application?.id }, bodies);
  }
}

async function seedDemoEmployer(
  demo: Demo,
  employer: DemoUser,
  otherSeekers: DemoSeeker[],
): Promise<void> {
  demo.setAge(12);
  await employer.api.savedSearches.create({
    name: 'Accountants',
    criteria: { disciplines: ['accounting'], expMin: 2, expMax: 8 },
  });
  await employer.api.savedSearches.create({
    name: 'Lagos sales team',
    criteria: { keyword: 'sales', state: 'LA' },
  });

  const { items } = await employer.api.candidates.search({});
  const [sharingSeeker, silentSeeker] = otherSeekers.filter(({ viewer }) =>
    items.some(({ id }) => id === viewer.userId),
  );
  if (!sharingSeeker || !silentSeeker) throw new Error('demo.seekers must include two candidates');
  await sendOutreach(demo, employer, silentSeeker, OUTREACH_DIALOGUE.slice(0, 1));
  const conversationId = await sendOutreach(demo, employer, sharingSeeker, OUTREACH_DIALOGUE);
  await sharingSeeker.api.messages.setDetailsShared({ conversationId, isShared: true });
}

export default async function seedMessages(demo: Demo): Promise<void> {
  const [employer, otherEmployer] = demo.employers;
  const [seeker, ...otherSeekers] = demo.seekers;
  if (!employer || !otherEmployer || !seeker)
    throw new Error('demo.employers and demo.seekers must be seeded first');

  await seedApplicationThreads(demo, seeker);
  await seedApplicationThreads(demo, employer);
  await seedDemoEmployer(demo, employer, otherSeekers);
  await sendOutreach(demo, otherEmployer, seeker, OUTREACH_DIALOGUE.slice(0, 1));

  const fraudulentEmployer = await demo.createUser('fee-demand@example.com', 'employer');
  const company = await fraudulentEmployer.api.companies.save({
    name: 'Swift Slot Placements',
    industry: 'recruitment',
    sizeBand: '1-10',
    state: 'LA',
    city: 'Ikeja',
  });
  fraudulentEmployer.viewer.companyId = company.id;
  await sendOutreach(demo, fraudulentEmployer, seeker, [FEE_DEMAND]);
}
