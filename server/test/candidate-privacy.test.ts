import { HOUR_MS } from '@portal/domain/dates';
import { describe, expect, test } from 'vitest';
import { applyToJob, createEmployer, publishJob, RESUME, uploadFile } from '../../test/builders';
import { createCandidate, createOutreach } from '../../test/candidate-builders';
import { consumeRateLimit, setCompanyVerified, suspendUser } from './support/accounts';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const SUMMARY_WITH_PHONE = `${RESUME.summary} Call 0803 123 4567.`;

const server = await startTestServer();

/** An outreach thread with a candidate whose resume has a phone number and an uploaded PDF. */
async function createScenario() {
  const { employer, seeker, conversationId } = await createOutreach(server);
  const pdfKey = await uploadFile(seeker, 'resume');
  await seeker.api.resumes.update.mutate({
    id: seeker.resumeId,
    pdfKey,
    summary: SUMMARY_WITH_PHONE,
  });
  return { employer, seeker, conversationId, pdfKey };
}

function getCandidate({ employer, seeker }) {
  return employer.api.candidates.get.query({ id: seeker.id });
}

async function getPdfStatus({ employer, pdfKey }) {
  return (await employer.fetch(`/api/files/resume/${pdfKey}`)).status;
}

async function getSharedDetails({ employer, conversationId }) {
  return (await employer.api.messages.thread.query({ conversationId })).sharedDetails;
}

async function isInSearch({ employer, seeker }) {
  return (await employer.api.candidates.search.query({})).items.some(({ id }) => id === seeker.id);
}

function setDetailsShared({ seeker, conversationId }, isShared = true) {
  return seeker.api.messages.setDetailsShared.mutate({ conversationId, isShared });
}

function setHidden({ employer, seeker }, isHidden = true) {
  return seeker.api.privacy.setHidden.mutate({ companyId: employer.companyId, isHidden });
}

function setBlocked(user, conversationId, isBlocked = true) {
  return user.api.messages.setBlocked.mutate({ conversationId, isBlocked });
}

function sendMessage(user, key) {
  return user.api.messages.send.mutate({ ...key, body: 'Hello' });
}

const RESTRICTIONS = {
  'hides from the company': setHidden,
  'is suspended': ({ seeker }) => suspendUser(server, seeker),
  'turns off open to work': ({ seeker }) =>
    seeker.api.profiles.save.mutate({ fullName: 'Adaeze Okafor', openToWork: false }),
  'blocks the company': ({ seeker, conversationId }) => setBlocked(seeker, conversationId),
};

describe('contact details', () => {
  const VISIBLE_DETAILS = { phone: '+2348031234567', summary: SUMMARY_WITH_PHONE };

  test('stay hidden after a mere answer to outreach', async () => {
    const scenario = await createScenario();

    await sendMessage(scenario.seeker, { conversationId: scenario.conversationId });

    expect(await getCandidate(scenario)).toMatchObject({
      email: null,
      phone: null,
      pdfKey: null,
      summary: `${RESUME.summary} Call [hidden].`,
    });
    expect(await getSharedDetails(scenario)).toBeNull();
    expect(await getPdfStatus(scenario)).toBe(404);
  });

  test('are visible once the seeker shares them', async () => {
    const scenario = await createScenario();

    await setDetailsShared(scenario);

    expect(await getCandidate(scenario)).toMatchObject(VISIBLE_DETAILS);
    expect(await getSharedDetails(scenario)).toMatchObject({ email: scenario.seeker.email });
    expect(await getPdfStatus(scenario)).toBe(200);
  });

  test('are visible once the seeker has applied to the company', async () => {
    const scenario = await createScenario();

    await applyToJob(scenario.seeker, (await publishJob(scenario.employer)).id);

    expect(await getCandidate(scenario)).toMatchObject(VISIBLE_DETAILS);
  });

  test('that are shared with one company stay hidden from another', async () => {
    const scenario = await createScenario();
    const otherCompanyScenario = { ...scenario, employer: await createEmployer(server) };

    await setDetailsShared(scenario);

    expect((await getCandidate(otherCompanyScenario)).email).toBeNull();
    expect(await getPdfStatus(otherCompanyScenario)).toBe(404);
  });

  test('are hidden again when the seeker stops sharing', async () => {
    const scenario = await createScenario();
    await setDetailsShared(scenario);

    await setDetailsShared(scenario, false);

    expect((await getCandidate(scenario)).email).toBeNull();
    expect(await getPdfStatus(scenario)).toBe(404);
  });

  test('that are shared twice at once send the employer one message', async () => {
    const scenario = await createScenario();

    await Promise.all([setDetailsShared(scenario), setDetailsShared(scenario)]);

    expect(await scenario.employer.api.messages.unreadCount.query()).toBe(1);
  });

  test.each(['hides from the company', 'blocks the company', 'is suspended'])(
    'leave the thread when the seeker %s',
    async (restriction) => {
      const scenario = await createScenario();
      await setDetailsShared(scenario);

      await RESTRICTIONS[restriction](scenario);

      expect(await getSharedDetails(scenario)).toBeNull();
    },
  );
});

describe('permissions', () => {
  test.each(Object.keys(RESTRICTIONS))(
    'every route to the resume closes when the seeker %s',
    async (restriction) => {
      const scenario = await createScenario();
      await setDetailsShared(scenario);
      expect(await isInSearch(scenario)).toBe(true);

      await RESTRICTIONS[restriction](scenario);

      expect(await isInSearch(scenario)).toBe(false);
      expect((await getRefusal(getCandidate(scenario))).code).toBe('NOT_FOUND');
      expect(await getPdfStatus(scenario)).toBe(404);
    },
  );

  test.each(['hides from the company', 'is suspended', 'turns off open to work'])(
    'outreach cannot start to a seeker who %s',
    async (restriction) => {
      const [employer, seeker] = await Promise.all([
        createEmployer(server),
        createCandidate(server),
      ]);

      await RESTRICTIONS[restriction]({ employer, seeker });

      expect((await getRefusal(sendMessage(employer, { seekerId: seeker.id }))).code).toBe(
        'NOT_FOUND',
      );
    },
  );

  test.each(['hides from the company', 'blocks the company'])(
    'other companies still find a seeker who %s',
    async (restriction) => {
      const scenario = await createOutreach(server);

      await RESTRICTIONS[restriction](scenario);

      expect(await isInSearch({ ...scenario, employer: await createEmployer(server) })).toBe(true);
    },
  );

  test('unhiding restores the candidate', async () => {
    const scenario = await createOutreach(server);
    await setHidden(scenario);

    await setHidden(scenario, false);

    expect(await isInSearch(scenario)).toBe(true);
  });

  test.each([
    ['seeker', 'employer'],
    ['employer', 'seeker'],
  ])('a suspended %s cannot be messaged', async (suspendedRole, senderRole) => {
    const { conversationId, ...users } = await createOutreach(server);

    await suspendUser(server, users[suspendedRole]);

    expect(
      (await getRefusal(sendMessage(users[senderRole], { conversationId }))).message,
    ).toContain('closed');
  });
});

describe('blocking', () => {
  test.each([
    ['seeker', 'employer'],
    ['employer', 'seeker'],
  ])("the %s's block stops messages both ways", async (blockerRole, blockedRole) => {
    const { conversationId, ...users } = await createOutreach(server);

    await setBlocked(users[blockerRole], conversationId);

    expect(
      (await getRefusal(sendMessage(users[blockedRole], { conversationId }))).message,
    ).toContain('closed');
    expect(
      (await getRefusal(sendMessage(users[blockerRole], { conversationId }))).message,
    ).toContain('You blocked');
  });

  test("a block covers the pair's other threads", async () => {
    const { employer, seeker, conversationId } = await createOutreach(server);
    const application = await applyToJob(seeker, (await publishJob(employer)).id);

    await setBlocked(seeker, conversationId);

    expect((await getRefusal(sendMessage(employer, { applicationId: application.id }))).code).toBe(
      'FORBIDDEN',
    );
  });

  test('the blocked side cannot remove the block', async () => {
    const { employer, seeker, conversationId } = await createOutreach(server);
    await setBlocked(employer, conversationId);

    await setBlocked(seeker, conversationId, false);

    expect((await getRefusal(sendMessage(seeker, { conversationId }))).code).toBe('FORBIDDEN');
  });

  test('a blocked seeker cannot reach the employer by sharing details', async () => {
    const scenario = await createOutreach(server);

    await setBlocked(scenario.employer, scenario.conversationId);

    expect((await getRefusal(setDetailsShared(scenario))).code).toBe('FORBIDDEN');
  });

  test('unblocking reopens the thread', async () => {
    const { seeker, conversationId } = await createOutreach(server);
    await setBlocked(seeker, conversationId);

    await setBlocked(seeker, conversationId, false);

    expect(await sendMessage(seeker, { conversationId })).toMatchObject({ body: 'Hello' });
  });
});

describe('opened resumes', () => {
  test('the seeker sees each company once, latest view first', async () => {
    const seeker = await createCandidate(server);
    const bank = await createEmployer(server, { name: 'Kobo Bank' });
    const farm = await createEmployer(server, { name: 'Oko Farms' });

    for (const employer of [bank, farm, bank]) {
      server.clock.advance(HOUR_MS);
      await getCandidate({ employer, seeker });
    }

    expect((await seeker.api.privacy.resumeViews.query({})).items).toMatchObject([
      { name: 'Kobo Bank' },
      { name: 'Oko Farms' },
    ]);
  });

  /** Returns a company that has used its last opening of the day on `seeker`. */
  async function reachOpeningLimit({
    isVerified = false,
    limitName = 'openedResumes',
    limit = 50,
  } = {}) {
    const employer = await createEmployer(server, { name: `Limit ${limit}` });
    const seeker = await createCandidate(server);
    await setCompanyVerified(server, employer, isVerified);
    await consumeRateLimit(server, limitName, employer.companyId, limit - 1);
    await getCandidate({ employer, seeker });
    return { employer, seeker };
  }

  test.each([
    { isVerified: false, limitName: 'openedResumes', limit: 50 },
    { isVerified: true, limitName: 'verifiedOpenedResumes', limit: 500 },
  ])('a company opens $limit a day (verified: $isVerified)', async (options) => {
    const { employer } = await reachOpeningLimit(options);

    const refusal = await getRefusal(
      getCandidate({ employer, seeker: await createCandidate(server) }),
    );

    expect(refusal.message).toContain(`limit of ${options.limit} opened resumes a day`);
  });

  test('opening the same resume again does not count', async () => {
    const scenario = await reachOpeningLimit();

    expect((await getCandidate(scenario)).id).toBe(scenario.seeker.id);
  });

  test('a refused opening is not recorded', async () => {
    const { employer } = await reachOpeningLimit();
    const seeker = await createCandidate(server);

    await getRefusal(getCandidate({ employer, seeker }));

    expect((await seeker.api.privacy.resumeViews.query({})).items).toEqual([]);
  });
});
