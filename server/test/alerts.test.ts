import { DAY_MS, MINUTE_MS } from '@portal/domain/dates';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createSeeker } from '../../test/builders';
import { runInTransaction } from '../src/context';
import { sendAlertsTask } from '../src/features/alerts/tasks';
import { indexJobs } from '../src/features/search/index-jobs';
import { startSearchServer } from './support/search';

// The clock starts on Monday 1 March 2027 at 10:00 in Lagos.
const { server, employer, insertJobs } = await startSearchServer();

beforeEach(async () => {
  await server.db.deleteFrom('jobAlerts').execute();
});

async function createSubscriber(frequency = 'instant', criteria = { keyword: 'welder' }) {
  const seeker = await createSeeker(server);
  const { id: alertId } = await seeker.api.alerts.save.mutate({ criteria, frequency });
  return { ...seeker, alertId };
}

async function sendAlerts(time?) {
  if (time) server.clock.set(time);
  else server.clock.advance(MINUTE_MS);
  await server.runTask(sendAlertsTask);
}

/** Returns the mail after the sign-in code. */
const getAlertMail = (seeker) => server.smtp.getMessages(seeker.email).slice(1);
const getSubjects = (seeker) => getAlertMail(seeker).map(({ subject }) => subject);

describe('matching', () => {
  test('an alert mails a new job that meets all its criteria, with a link to it', async () => {
    const seeker = await createSubscriber('instant', { keyword: 'welder', state: 'LA' });
    const [job] = await insertJobs('Pipe Welder', 'Cook', { title: 'Welder', state: 'KN' });

    await sendAlerts();

    expect(getAlertMail(seeker)).toMatchObject([
      {
        subject: 'New job: Pipe Welder',
        text: expect.stringContaining(`${server.url}/jobs/${job.id}`),
      },
    ]);
  });

  test("an alert is pushed to the seeker's phone", async () => {
    const sendPush = vi.spyOn(server.context.pushSender, 'sendPushNotificationsAsync');
    const seeker = await createSubscriber();
    const token = 'ExponentPushToken[alert-test]';
    await seeker.api.notices.registerDevice.mutate({ token });
    await insertJobs('Welder');

    await sendAlerts();

    expect(sendPush.mock.calls).toMatchObject([[[{ to: token, title: 'New job: Welder' }]]]);
  });

  test('a job from before the alert is not sent, even after an edit', async () => {
    const [{ id }] = await insertJobs('Welder');
    const seeker = await createSubscriber();
    server.clock.advance(MINUTE_MS);
    await employer.api.jobs.update.mutate({ id, title: 'Pipe Welder' });

    await sendAlerts();

    expect(getSubjects(seeker)).toEqual([]);
  });

  test('a job that closed before the digest is not sent', async () => {
    const seeker = await createSubscriber('daily');
    const [{ id }] = await insertJobs('Welder');
    await employer.api.jobs.close.mutate({ id });

    await sendAlerts('2027-03-02T07:00:00+01:00');

    expect(getSubjects(seeker)).toEqual([]);
  });

  test('a held job is sent once it is released', async () => {
    const seeker = await createSubscriber();
    const [{ id }] = await insertJobs({ title: 'Welder', moderation: 'held_for_review' });
    server.clock.advance(DAY_MS);
    await sendAlerts();
    expect(getSubjects(seeker)).toEqual([]);

    await server.db.updateTable('jobs').set({ moderation: null }).execute();
    await runInTransaction(server.context, (ctx) => indexJobs(ctx, [id]));
    await sendAlerts();

    expect(getSubjects(seeker)).toEqual(['New job: Welder']);
  });

  test('a deleted alert sends nothing', async () => {
    const seeker = await createSubscriber();
    await seeker.api.alerts.delete.mutate({ id: seeker.alertId });
    await insertJobs('Welder');

    await sendAlerts();

    expect(getSubjects(seeker)).toEqual([]);
  });
});

describe('no job is sent twice', () => {
  test('after it is closed and reopened', async () => {
    const seeker = await createSubscriber();
    const [{ id }] = await insertJobs('Welder');
    await sendAlerts();

    await employer.api.jobs.close.mutate({ id });
    await employer.api.jobs.reopen.mutate({ id });
    await sendAlerts();

    expect(getSubjects(seeker)).toEqual(['New job: Welder']);
  });

  test("when it matches two of a seeker's alerts", async () => {
    const seeker = await createSubscriber();
    await seeker.api.alerts.save.mutate({ criteria: { state: 'LA' }, frequency: 'instant' });
    await insertJobs('Welder');

    await sendAlerts();

    expect(getSubjects(seeker)).toEqual(['New job: Welder']);
  });

  test('when two runs overlap', async () => {
    const seeker = await createSubscriber();
    await insertJobs('Welder');

    await Promise.all([1, 2].map(() => sendAlertsTask.run(server.context, '')));
    await server.drainTasks();

    expect(getSubjects(seeker)).toEqual(['New job: Welder']);
  });
});

describe('digests', () => {
  test.each([
    ['daily', '2027-03-02'],
    ['weekly', '2027-03-08'],
  ])('a %s alert waits until 07:00 in Lagos on %s', async (frequency, date) => {
    const seeker = await createSubscriber(frequency);
    await insertJobs('Welder', 'Pipe Welder');

    await sendAlerts(`${date}T06:59:00+01:00`);
    expect(getSubjects(seeker)).toEqual([]);
    await sendAlerts(`${date}T07:00:00+01:00`);
    expect(getSubjects(seeker)).toEqual(['2 new jobs, including Pipe Welder']);
  });

  test('a long digest lists five jobs and links to the search', async () => {
    const seeker = await createSubscriber();
    await insertJobs(...Array(7).fill('Welder'));

    await sendAlerts();

    const [{ text }] = getAlertMail(seeker);
    expect(text.match(/Welder at Ìlera Foods/g)).toHaveLength(5);
    expect(text).toContain('And 2 more.');
    expect(text).toContain(`${server.url}/search?keyword=welder&sort=newest`);
  });

  test('markup in a title stays text in the mail', async () => {
    const title = '<img src=x onerror=alert(1)> Welder';
    const seeker = await createSubscriber();
    await insertJobs(title);

    await sendAlerts();

    const [{ subject, html }] = getAlertMail(seeker);
    expect(subject).toBe(`New job: ${title}`);
    expect(html).not.toContain('<img');
  });
});

test('saving an equal search again changes the frequency of its one alert', async () => {
  const seeker = await createSubscriber('daily', { disciplines: ['sales', 'legal'] });

  await seeker.api.alerts.save.mutate({
    criteria: { disciplines: ['legal', 'sales'], keyword: '', state: null, isOpenToNysc: false },
    frequency: 'weekly',
  });

  expect((await seeker.api.alerts.list.query({})).items).toEqual([
    { id: seeker.alertId, criteria: { disciplines: ['sales', 'legal'] }, frequency: 'weekly' },
  ]);
});

test('"For you" lists the jobs of the disciplines, level and state in the profile', async () => {
  const seeker = await createSeeker(server, {
    disciplines: ['legal'],
    state: 'KN',
    yearsExperience: 4,
  });
  const match = { title: 'Match', discipline: 'legal', state: 'KN', experienceLevel: 'mid' };
  await insertJobs(
    match,
    { ...match, title: 'Other discipline', discipline: 'sales' },
    { ...match, title: 'Other state', state: 'LA' },
    { ...match, title: 'Other level', experienceLevel: 'senior' },
  );

  const { items } = await seeker.api.alerts.forYou.query({});

  expect(items.map(({ title }) => title)).toEqual(['Match']);
});
